import type { RuleSection } from '../lib/rules/ruleSection';
import { RULE_PARAMS } from './ruleParams';

export const LICENCE_PORTAL_URL = 'https://licence.dfmr.moa.gov.cy';
export const LICENCE_FEE_EUR = 35;
export const MAX_BUOY_DISTANCE_M = 50;

const MIN_AGE_YEARS = 15;
const BUOY_VISIBILITY_M = 300;
const BOAT_LIMIT_KG = 10;
const FISH_FARM_DISTANCE_M = 100;
const SHELTER_DISTANCE_M = 100;

const { dailyKgLimit, extraFishAllowed } = RULE_PARAMS;

/** In display order. Figures keep the metric units of the law. Sources: docs/species-and-rules.md. */
export const RULE_SECTIONS: readonly RuleSection[] = [
  {
    id: 'licence',
    title: { en: 'Licence', el: 'Άδεια' },
    headline: { en: 'Everyone needs their own', el: 'Ατομική και υποχρεωτική' },
    points: [
      {
        en: `The fisheries department issues it for €${LICENCE_FEE_EUR}, in about two working days. It expires on 31 December, whenever you buy it.`,
        el: `Την εκδίδει το Τμήμα Αλιείας για €${LICENCE_FEE_EUR}, σε περίπου δύο εργάσιμες. Λήγει στις 31 Δεκεμβρίου, όποτε κι αν τη βγάλετε.`,
      },
      {
        en: 'Have the licence and your ID with you.',
        el: 'Να έχετε μαζί σας την άδεια και την ταυτότητά σας.',
      },
      {
        en: `You must be at least ${MIN_AGE_YEARS}. A minor gets it with a guardian present, and fishes with a licensed adult.`,
        el: `Πρέπει να είστε τουλάχιστον ${MIN_AGE_YEARS} ετών. Οι ανήλικοι την παίρνουν παρουσία κηδεμόνα και ψαρεύουν με αδειούχο ενήλικα.`,
      },
      {
        en: 'A competition needs its own written permit.',
        el: 'Οι αγώνες χρειάζονται ξεχωριστή γραπτή άδεια.',
      },
    ],
  },
  {
    id: 'hours',
    title: { en: 'Hours and gear', el: 'Ώρες και εξοπλισμός' },
    headline: { en: 'By day, on one breath', el: 'Μόνο ημέρα και μόνο με άπνοια' },
    points: [
      {
        en: 'Spearfishing is allowed from sunrise to sunset. Each spot shows its exact times.',
        el: 'Το ψαροντούφεκο επιτρέπεται από την ανατολή ως τη δύση του ήλιου. Κάθε σημείο δείχνει τις ακριβείς ώρες του.',
      },
      {
        en: 'No scuba or other breathing gear, and no lights.',
        el: 'Απαγορεύονται οι μπουκάλες, κάθε άλλη αναπνευστική συσκευή και οι φακοί.',
      },
      {
        en: 'A boat may not carry a speargun together with breathing gear, or together with a catch at night.',
        el: 'Στο σκάφος δεν επιτρέπεται ψαροντούφεκο μαζί με αναπνευστική συσκευή, ούτε μαζί με ψάρια τη νύχτα.',
      },
    ],
  },
  {
    id: 'buoy',
    title: { en: 'Buoy', el: 'Σημαδούρα' },
    headline: { en: 'Always tow one', el: 'Πάντα μαζί σας' },
    points: [
      {
        en: `Stay within ${MAX_BUOY_DISTANCE_M} m of your buoy or your boat.`,
        el: `Μην απομακρύνεστε πάνω από ${MAX_BUOY_DISTANCE_M} m από τη σημαδούρα ή το σκάφος σας.`,
      },
      {
        en: `It must be yellow, orange or red, visible from ${BUOY_VISIBILITY_M} m, and fly a red flag with a white diagonal stripe.`,
        el: `Πρέπει να είναι κίτρινη, πορτοκαλί ή κόκκινη, ορατή από ${BUOY_VISIBILITY_M} m, και να έχει κόκκινη σημαία με λευκή διαγώνιο.`,
      },
      { en: 'A group may share one buoy.', el: 'Μια παρέα μπορεί να μοιράζεται μία σημαδούρα.' },
    ],
  },
  {
    id: 'catchLimits',
    title: { en: 'Catch limits', el: 'Όρια ψαριάς' },
    headline: {
      en: `${dailyKgLimit} kg plus ${extraFishAllowed} fish`,
      el: `${dailyKgLimit} kg συν ${extraFishAllowed} ψάρι`,
    },
    points: [
      {
        en: 'The limit is per person, for each trip and for any 24 hours. The extra fish may be of any weight.',
        el: 'Το όριο ισχύει ανά άτομο, για κάθε εξόρμηση και για κάθε 24ωρο. Το επιπλέον ψάρι μπορεί να έχει οποιοδήποτε βάρος.',
      },
      {
        en: `From a boat, a limit for the whole boat also applies: ${BOAT_LIMIT_KG} kg, or ${dailyKgLimit} kg plus ${extraFishAllowed} fish, or ${dailyKgLimit} kg plus the albacore allowance.`,
        el: `Από σκάφος ισχύει και όριο για όλο το σκάφος: ${BOAT_LIMIT_KG} kg, ή ${dailyKgLimit} kg συν ${extraFishAllowed} ψάρι, ή ${dailyKgLimit} kg συν τους επιτρεπόμενους μακρύπτερους τόνους.`,
      },
      {
        en: 'Never take bluefin tuna, swordfish, any shark or ray, turtles, sea mammals, seabirds, fan mussels, date mussels, red coral or any other protected species.',
        el: 'Μην πιάνετε ποτέ ερυθρό τόνο, ξιφία, καρχαρίες, σαλάχια, χελώνες, θαλάσσια θηλαστικά, θαλασσοπούλια, πίννες, πετροσωλήνες, κόκκινο κοράλλι ή άλλο προστατευόμενο είδος.',
      },
      {
        en: 'Cut the upper tail lobe off each fish you keep. On a boat you may gut and scale it, and nothing more.',
        el: 'Κόβετε τον πάνω λοβό της ουράς από κάθε ψάρι που κρατάτε. Στο σκάφος επιτρέπεται μόνο να βγάλετε εντόσθια και λέπια.',
      },
      { en: 'You may not sell your catch.', el: 'Απαγορεύεται να πουλήσετε την ψαριά σας.' },
    ],
  },
  {
    id: 'sizes',
    title: { en: 'Minimum sizes', el: 'Ελάχιστα μεγέθη' },
    headline: { en: 'From snout to tail tip', el: 'Από το ρύγχος ως την άκρη της ουράς' },
    points: [
      {
        en: 'A fish below its minimum may not be kept. Fish look larger underwater, so leave a margin.',
        el: 'Ψάρι κάτω από το ελάχιστο μέγεθος δεν κρατιέται. Στο νερό τα ψάρια φαίνονται μεγαλύτερα, γι’ αυτό αφήνετε περιθώριο.',
      },
      {
        en: 'A species that is not listed here may still be protected or limited.',
        el: 'Ένα είδος που δεν αναφέρεται εδώ μπορεί και πάλι να προστατεύεται ή να έχει όριο.',
      },
    ],
  },
  {
    id: 'closedPlaces',
    title: { en: 'Closed places', el: 'Απαγορευμένες περιοχές' },
    headline: { en: 'Check the map first', el: 'Δείτε πρώτα τον χάρτη' },
    points: [
      {
        en: 'Stay out of closed marine protected areas, wreck reserves, ports and marinas, and keep clear of firing ranges.',
        el: 'Μην μπαίνετε σε κλειστές θαλάσσιες προστατευόμενες περιοχές, τεχνητούς υφάλους, λιμάνια και μαρίνες, και μένετε μακριά από πεδία βολής.',
      },
      {
        en: 'No fishing inside buoyed swimming areas, at any hour, or near nets and other fishing gear.',
        el: 'Απαγορεύεται το ψάρεμα μέσα στις σημαδούρες των λουομένων, οποιαδήποτε ώρα, και κοντά σε δίχτυα ή άλλα αλιευτικά εργαλεία.',
      },
      {
        en: `Keep ${FISH_FARM_DISTANCE_M} m from fish farms and ${SHELTER_DISTANCE_M} m from fishing shelters and their entrances.`,
        el: `Κρατάτε ${FISH_FARM_DISTANCE_M} m από ιχθυοτροφεία και ${SHELTER_DISTANCE_M} m από αλιευτικά καταφύγια και τις εισόδους τους.`,
      },
      {
        en: 'Even without a speargun, you need a permit to enter the protected sea caves at Peyia, Ayia Napa, Alamanos and Chalavro.',
        el: 'Ακόμη και χωρίς ψαροντούφεκο, χρειάζεστε άδεια για να μπείτε στις προστατευόμενες θαλασσινές σπηλιές σε Πέγεια, Αγία Νάπα, Αλαμάνο και Χάλαβρο.',
      },
      {
        en: 'The British bases and the north apply their own rules. Ask locally before you fish there.',
        el: 'Στις Βρετανικές Βάσεις και στον βορρά εφαρμόζονται άλλοι κανόνες. Ρωτήστε πριν ψαρέψετε εκεί.',
      },
    ],
  },
  {
    id: 'reporting',
    title: { en: 'Catch reporting', el: 'Δήλωση ψαριάς' },
    headline: { en: 'Report in the Cy-FIS app', el: 'Δηλώστε τη στην εφαρμογή Cy-FIS' },
    points: [
      {
        en: 'Report the start and end of each trip, and the weight of each species.',
        el: 'Δηλώνετε την αρχή και το τέλος κάθε εξόρμησης και το βάρος ανά είδος.',
      },
      {
        en: 'Reporting is optional for fishing from shore. Ask the department whether swimming out from shore counts as that.',
        el: 'Η δήλωση είναι προαιρετική για ψάρεμα από την ακτή. Ρωτήστε το Τμήμα αν αυτό καλύπτει και το ψαροντούφεκο με είσοδο από την ακτή.',
      },
      {
        en: 'Your log in this app is not the official Cy-FIS report, and is sent to no one.',
        el: 'Οι ψαριές που καταγράφετε εδώ δεν αποτελούν επίσημη δήλωση Cy-FIS και δεν στέλνονται πουθενά.',
      },
    ],
  },
  {
    id: 'fines',
    title: { en: 'Fines', el: 'Πρόστιμα' },
    headline: { en: 'Up to tens of thousands of euros', el: 'Έως δεκάδες χιλιάδες ευρώ' },
    points: [
      {
        en: 'Prison is possible, for example for fishing without a licence, with scuba or in a closed area.',
        el: 'Προβλέπεται και φυλάκιση, για παράδειγμα για ψάρεμα χωρίς άδεια, με μπουκάλες ή σε απαγορευμένη περιοχή.',
      },
      {
        en: 'Your gear and your catch can be seized.',
        el: 'Ο εξοπλισμός και η ψαριά σας μπορούν να κατασχεθούν.',
      },
      {
        en: 'In 2020, two people were fined €8,500 each for spearfishing with scuba. The maximum fines were raised in 2024.',
        el: 'Το 2020 επιβλήθηκε σε δύο άτομα πρόστιμο €8.500 στο καθένα για ψαροντούφεκο με μπουκάλες. Τα ανώτατα πρόστιμα αυξήθηκαν το 2024.',
      },
    ],
  },
];
