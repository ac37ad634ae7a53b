import type { LocalizedText } from '../lib/text/localizedText';

export interface DataSource {
  name: string;
  url: string;
  /** What the app takes from the source, and how it changes it. */
  usage: LocalizedText;
  /** Absent where the app restates facts and copies no content. */
  licence?: { name: string; url: string };
}

const CC_BY_4 = { name: 'CC BY 4.0', url: 'https://creativecommons.org/licenses/by/4.0/' };
const CC_BY_NC_3 = { name: 'CC BY-NC 3.0', url: 'https://creativecommons.org/licenses/by-nc/3.0/' };

export const DATA_SOURCES: readonly DataSource[] = [
  {
    name: 'Open-Meteo',
    url: 'https://open-meteo.com/',
    licence: CC_BY_4,
    usage: {
      en: 'Sea and weather forecasts from Copernicus Marine, Météo-France, DWD, ECMWF and NOAA. This app derives the dive score and visibility from them.',
      el: 'Προγνώσεις θάλασσας και καιρού από Copernicus Marine, Météo-France, DWD, ECMWF και NOAA. Από αυτές η εφαρμογή υπολογίζει βαθμό και ορατότητα.',
    },
  },
  {
    name: '© OpenStreetMap contributors',
    url: 'https://www.openstreetmap.org/copyright',
    licence: { name: 'ODbL', url: 'https://opendatacommons.org/licenses/odbl/' },
    usage: {
      en: 'Coastline, capes, bays, beaches, harbours and fish farms.',
      el: 'Ακτογραμμή, ακρωτήρια, κόλποι, παραλίες, λιμάνια και ιχθυοτροφεία.',
    },
  },
  {
    name: 'EMODnet Bathymetry',
    url: 'https://emodnet.ec.europa.eu/en/bathymetry',
    licence: CC_BY_4,
    usage: {
      en: 'Seabed depths, generalised. They show no reefs.',
      el: 'Βάθη, γενικευμένα. Δεν δείχνουν ξέρες.',
    },
  },
  {
    name: 'ProtectedSeas Navigator',
    url: 'https://protectedseas.net/',
    licence: CC_BY_4,
    usage: {
      en: 'Outlines of protected areas, simplified.',
      el: 'Όρια προστατευόμενων περιοχών, απλοποιημένα.',
    },
  },
  {
    name: 'openAIP',
    url: 'https://www.openaip.net/',
    usage: {
      en: 'Approximate outlines of firing ranges. Licensed for non-commercial use only.',
      el: 'Όρια πεδίων βολής κατά προσέγγιση. Άδεια μόνο για μη εμπορική χρήση.',
    },
  },
  {
    name: 'GeoNames',
    url: 'https://www.geonames.org/',
    licence: CC_BY_4,
    usage: { en: 'Town names and positions, edited.', el: 'Ονόματα και θέσεις οικισμών, με διορθώσεις.' },
  },
  {
    name: 'FishBase',
    url: 'https://www.fishbase.org/',
    licence: CC_BY_NC_3,
    usage: { en: 'Names, sizes, weights and depths of fish.', el: 'Ονόματα, μεγέθη, βάρη και βάθη ψαριών.' },
  },
  {
    name: 'SeaLifeBase',
    url: 'https://www.sealifebase.org/',
    licence: CC_BY_NC_3,
    usage: {
      en: 'Names, sizes and depths of other sea life.',
      el: 'Ονόματα, μεγέθη και βάθη άλλων θαλάσσιων ειδών.',
    },
  },
  {
    name: 'FAO ASFIS',
    url: 'https://www.fao.org/fishery/en/collection/asfis',
    usage: {
      en: 'Species codes and families. Facts only.',
      el: 'Κωδικοί και οικογένειες ειδών. Μόνο στοιχεία.',
    },
  },
  {
    name: 'DFMR (ΤΑΘΕ)',
    url: 'https://www.gov.cy/moa-dfmr/',
    usage: {
      en: "The fisheries department's 2026 licence terms, known second-hand and put in this app's words.",
      el: 'Οι όροι άδειας του Τμήματος Αλιείας για το 2026, από δευτερογενείς πηγές και με λόγια της εφαρμογής.',
    },
  },
  {
    name: 'CyLaw',
    url: 'https://www.cylaw.org/',
    usage: {
      en: "The Cyprus Fisheries Law, put in this app's words.",
      el: 'Ο περί Αλιείας Νόμος, με λόγια της εφαρμογής.',
    },
  },
  {
    name: 'EUR-Lex',
    url: 'https://eur-lex.europa.eu/',
    usage: {
      en: 'EU law on minimum sizes and protected species. Facts only.',
      el: 'Δίκαιο της ΕΕ για ελάχιστα μεγέθη και προστατευόμενα είδη. Μόνο στοιχεία.',
    },
  },
  {
    name: 'DAN, NHS, RELIONMED',
    url: 'https://dan.org/',
    usage: {
      en: "First aid from these and other public guides, put in this app's words.",
      el: 'Πρώτες βοήθειες από αυτούς και άλλους δημόσιους οδηγούς, με λόγια της εφαρμογής.',
    },
  },
];
