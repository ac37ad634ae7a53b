import type { LocalizedText } from '../../../lib/text/localizedText';

export const RULE_TEXTS = {
  noFishing: {
    en: 'All recreational fishing is banned here, spearfishing included.',
    el: 'Εδώ απαγορεύεται κάθε ερασιτεχνική αλιεία, μαζί και το ψαροντούφεκο.',
  },
  noBoats: { en: 'Boats are banned.', el: 'Απαγορεύονται τα σκάφη.' },
  noBoatsOrAnchoring: {
    en: 'Boats and anchoring are banned.',
    el: 'Απαγορεύονται τα σκάφη και η αγκυροβολία.',
  },
  noBoatsInWinter: {
    en: 'Boats are banned from 1 November to 30 April.',
    el: 'Τα σκάφη απαγορεύονται από 1 Νοεμβρίου έως 30 Απριλίου.',
  },
  cavePermit: {
    en: 'To enter the caves you need a written permit from the fisheries department.',
    el: 'Για είσοδο στις σπηλιές χρειάζεστε γραπτή άδεια από το Τμήμα Αλιείας.',
  },
  wreckRadius: {
    en: 'The ban reaches 500 m around the wreck.',
    el: 'Η απαγόρευση ισχύει σε ακτίνα 500 μ. από το ναυάγιο.',
  },
  antiquities: {
    en: 'It is an antiquities site, so diving is restricted too.',
    el: 'Είναι αρχαιολογικός χώρος, γι’ αυτό περιορίζονται και οι καταδύσεις.',
  },
  turtleReserve: {
    en: 'In season, spearguns are banned from the shore out to 20 m depth: only a rod from the shore is allowed. Recreational boats are banned from 1 May to 31 October.',
    el: 'Την περίοδο αυτή το ψαροντούφεκο απαγορεύεται από την ακτή έως βάθος 20 μ.: επιτρέπεται μόνο καλάμι από την ξηρά. Τα σκάφη αναψυχής απαγορεύονται από 1 Μαΐου έως 31 Οκτωβρίου.',
  },
  conflictingSources: {
    en: 'Sources disagree. One lists spearfishing as banned in this whole area, while the fisheries department’s map closes only the inner part. Ask the department first.',
    el: 'Οι πηγές διαφωνούν. Η μία αναφέρει απαγόρευση του ψαροντούφεκου σε όλη την περιοχή, ενώ ο χάρτης του Τμήματος Αλιείας κλείνει μόνο το εσωτερικό τμήμα. Ρωτήστε πρώτα το Τμήμα.',
  },
  naturaSite: {
    en: 'Trawls and coastal fishing methods are banned and anchoring is limited. The decree does not mention recreational fishing, so ask the fisheries department first.',
    el: 'Απαγορεύονται οι τράτες και οι μέθοδοι παράκτιας αλιείας και περιορίζεται η αγκυροβολία. Το διάταγμα δεν αναφέρει την ερασιτεχνική αλιεία, γι’ αυτό ρωτήστε πρώτα το Τμήμα Αλιείας.',
  },
  fishFarm: {
    en: 'Fishing is banned in the farm and within 100 m of it. The outline includes those 100 m.',
    el: 'Το ψάρεμα απαγορεύεται στο ιχθυοτροφείο και σε απόσταση μικρότερη των 100 μ. από αυτό. Το περίγραμμα περιλαμβάνει τα 100 μ.',
  },
  chartedBan: {
    en: 'Mapped as no fishing and no anchoring. The legal basis is unknown, so ask before you dive.',
    el: 'Σημειώνεται στον χάρτη ως περιοχή όπου απαγορεύονται το ψάρεμα και η αγκυροβολία. Η νομική βάση δεν είναι γνωστή, γι’ αυτό ρωτήστε πριν βουτήξετε.',
  },
  harbour: {
    en: 'Keep out. Fishing and diving are understood to be banned in ports and marinas, but the legal text and its exact limit have not been confirmed.',
    el: 'Μείνετε εκτός. Το ψάρεμα και οι καταδύσεις θεωρείται ότι απαγορεύονται σε λιμάνια και μαρίνες, αλλά το νομικό κείμενο και το ακριβές όριο δεν έχουν επιβεβαιωθεί.',
  },
  fishingShelter: {
    en: 'Your licence bans fishing within 100 m of the entrance. The shelter’s own rules cover it and 100 m around it.',
    el: 'Η άδειά σας απαγορεύει το ψάρεμα σε απόσταση μικρότερη των 100 μ. από την είσοδο. Οι κανονισμοί του καταφυγίου ισχύουν μέσα σε αυτό και 100 μ. γύρω του.',
  },
  militaryHarbour: {
    en: 'Military harbour: keep out. Its legal limit has not been confirmed.',
    el: 'Στρατιωτικό λιμάνι: μείνετε εκτός. Το νόμιμο όριό του δεν έχει επιβεβαιωθεί.',
  },
  harbourWithoutRules: {
    en: 'Keep out. The fisheries department does not control this harbour, and local rules have not been checked.',
    el: 'Μείνετε εκτός. Το Τμήμα Αλιείας δεν ασκεί έλεγχο σε αυτό το λιμάνι και οι κανόνες που εφαρμόζονται εκεί δεν έχουν ελεγχθεί.',
  },
  activeRange: {
    en: 'Stay out while the range is active. Check NAVTEX, flags and signs. No permanent fishing ban is known.',
    el: 'Μείνετε εκτός όταν γίνονται βολές. Ελέγξτε NAVTEX, σημαίες και πινακίδες. Δεν είναι γνωστή μόνιμη απαγόρευση αλιείας.',
  },
  redFlags: {
    en: 'Stay out while red flags or red lights are showing.',
    el: 'Μείνετε εκτός όσο υπάρχουν κόκκινες σημαίες ή κόκκινα φώτα.',
  },
  unknownFiringTimes: {
    en: 'The app does not know the firing times, so it always shows this area as closed.',
    el: 'Η εφαρμογή δεν γνωρίζει τις ώρες των βολών, γι’ αυτό δείχνει την περιοχή πάντα κλειστή.',
  },
} satisfies Record<string, LocalizedText>;

export function joinRuleTexts(...texts: LocalizedText[]): LocalizedText {
  return { en: texts.map(({ en }) => en).join(' '), el: texts.map(({ el }) => el).join(' ') };
}
