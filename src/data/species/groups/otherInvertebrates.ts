import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

export const OTHER_INVERTEBRATES: readonly Species[] = [
  defineSpecies({
    id: 'palinurus-elephas',
    name: { en: 'Common spiny lobster', el: 'Αστακός' },
    nameLatin: 'Palinurus elephas',
    lengthMeasure: 'carapace',
    minSizeCm: 9,
    isMinSizeUnconfirmed: true,
    isSpearingUnconfirmed: true,
    lengthWeight: { a: 0.9145, b: 2.882 },
    maxDepthM: 200,
    idNotes: {
      en: 'Red-brown, spiny shell and no large claws. The banded antennae are longer than the body. Each tail segment carries a pair of cream spots.',
      el: 'Καστανοκόκκινο, αγκαθωτό κέλυφος χωρίς μεγάλες δαγκάνες. Οι ριγωτές κεραίες είναι μακρύτερες από το σώμα. Κάθε τμήμα της ουράς έχει ένα ζευγάρι κρεμ κηλίδες.',
    },
    habitat: {
      en: 'Cracks and caves on deep reefs, with only the antennae showing.',
      el: 'Σχισμές και σπηλιές σε βαθιές ξέρες, απ’ όπου προβάλλουν μόνο οι κεραίες.',
    },
    ruleNote: {
      en: 'Females carrying eggs must never be taken, and neither eggs nor size can be checked before a shot.',
      el: 'Τα αυγωμένα θηλυκά απαγορεύονται πάντα, και ούτε τα αυγά ούτε το μέγεθος ελέγχονται πριν από τη βολή.',
    },
  }),
  defineSpecies({
    id: 'scyllarides-latus',
    name: { en: 'Mediterranean slipper lobster', el: 'Κωλοχτύπα' },
    nameLatin: 'Scyllarides latus',
    lengthMeasure: 'carapace',
    isSpearingUnconfirmed: true,
    lengthWeight: { a: 0.3933, b: 3.013 },
    maxDepthM: 100,
    idNotes: {
      en: 'Broad, flattened, red-brown shell covered in small bumps. No claws and no long antennae: two flat plates form the front of the head, with short violet feelers between them.',
      el: 'Πλατύ, πεπλατυσμένο, καστανοκόκκινο κέλυφος γεμάτο μικρά εξογκώματα. Χωρίς δαγκάνες και μακριές κεραίες: δύο επίπεδες πλάκες σχηματίζουν το μπροστινό μέρος, με κοντές μοβ κεραίες ανάμεσά τους.',
    },
    habitat: {
      en: 'Clings to the roofs of caves and overhangs by day.',
      el: 'Την ημέρα γαντζώνεται στις οροφές σπηλιών και κάτω από βράχια.',
    },
    ruleNote: {
      en: 'Taking it is regulated under European nature law, and it has become scarce.',
      el: 'Η συλλογή της ρυθμίζεται από την ευρωπαϊκή νομοθεσία για τη φύση, και έχει γίνει σπάνια.',
    },
  }),
  defineSpecies({
    id: 'diadema-setosum',
    name: { en: 'Long-spined sea urchin', el: 'Μακράκανθος αχινός' },
    nameLatin: 'Diadema setosum',
    isInvasive: true,
    dangers: ['venomous'],
    maxDepthM: 70,
    lookAlikeIds: ['centrostephanus-longispinus'],
    idNotes: {
      en: 'Black urchin with needle-thin spines several times as long as its body. An orange ring sits in the centre of the top, with five white dots around it. Young ones can have banded spines.',
      el: 'Μαύρος αχινός με αγκάθια λεπτά σαν βελόνες, πολλαπλάσια από το σώμα του. Πορτοκαλί δαχτυλίδι στο κέντρο της κορυφής, με πέντε λευκές κουκκίδες γύρω του. Οι νεαροί μπορεί να έχουν ριγωτά αγκάθια.',
    },
    habitat: {
      en: 'Shallow rocks and cracks, often in clusters where divers enter the water.',
      el: 'Ρηχά βράχια και σχισμές, συχνά σε συστάδες εκεί που μπαίνουν οι δύτες στο νερό.',
    },
    distinguishingMarks: {
      en: 'An orange ring and five white dots on top.',
      el: 'Πορτοκαλί δαχτυλίδι και πέντε λευκές κουκκίδες στην κορυφή.',
    },
    dangerNote: {
      en: 'The mildly venomous spines go through wetsuits and gloves and break off in the skin.',
      el: 'Τα αγκάθια έχουν ήπιο δηλητήριο, τρυπούν στολές και γάντια και σπάνε μέσα στο δέρμα.',
    },
    ruleNote: {
      en: 'The protected hatpin urchin looks very similar. Unless you can see the orange ring, leave it alone.',
      el: 'Ο προστατευόμενος μεσογειακός μακράκανθος αχινός τού μοιάζει πολύ. Αν δεν βλέπετε το πορτοκαλί δαχτυλίδι, αφήστε τον.',
    },
  }),
  defineSpecies({
    id: 'centrostephanus-longispinus',
    name: { en: 'Hatpin urchin', el: 'Μεσογειακός μακράκανθος αχινός' },
    nameLatin: 'Centrostephanus longispinus',
    searchAliases: ['Mediterranean long-spined sea urchin'],
    isProtected: true,
    maxDepthM: 363,
    lookAlikeIds: ['diadema-setosum'],
    idNotes: {
      en: 'Small, dark body with long, thin spines, usually banded in violet and cream. Short, club-shaped purple spines keep turning on top. No orange ring.',
      el: 'Μικρό, σκούρο σώμα με μακριά λεπτά αγκάθια, συνήθως με μοβ και κρεμ δακτυλίους. Στην κορυφή στριφογυρίζουν κοντά, ροπαλοειδή μοβ αγκάθια. Δεν έχει πορτοκαλί δαχτυλίδι.',
    },
    habitat: {
      en: 'Deep, shaded reefs. It hides in cracks by day.',
      el: 'Βαθιές, σκιερές ξέρες. Την ημέρα κρύβεται σε σχισμές.',
    },
    distinguishingMarks: {
      en: 'Violet-banded spines, with no orange ring or white dots.',
      el: 'Αγκάθια με μοβ δακτυλίους, χωρίς πορτοκαλί δαχτυλίδι ή λευκές κουκκίδες.',
    },
  }),
  defineSpecies({
    id: 'rhopilema-nomadica',
    name: { en: 'Nomad jellyfish', el: 'Νομαδική μέδουσα' },
    nameLatin: 'Rhopilema nomadica',
    isInvasive: true,
    dangers: ['venomous'],
    idNotes: {
      en: 'Large, icy-blue jellyfish with a rounded, finely grainy bell that has no coloured rim. Eight frilly arms hang below it and end in thin threads.',
      el: 'Μεγάλη, ανοιχτογάλανη μέδουσα με στρογγυλή, λεπτόκοκκη καμπάνα χωρίς χρωματιστό χείλος. Από κάτω κρέμονται οκτώ δαντελωτοί βραχίονες που καταλήγουν σε λεπτά νήματα.',
    },
    habitat: {
      en: 'Drifts near the surface, at times in swarms, mostly in summer and late winter.',
      el: 'Παρασύρεται κοντά στην επιφάνεια, κάποτε σε σμήνη, κυρίως το καλοκαίρι και στο τέλος του χειμώνα.',
    },
    dangerNote: {
      en: 'Its sting burns and can leave marks for weeks. Loose threads and stranded jellyfish still sting, so cover your face and hands.',
      el: 'Το τσίμπημα καίει και μπορεί να αφήσει σημάδια για εβδομάδες. Τσιμπούν και τα κομμένα νήματα και οι ξεβρασμένες μέδουσες, γι’ αυτό καλύψτε πρόσωπο και χέρια.',
    },
  }),
  defineSpecies({
    id: 'hermodice-carunculata',
    name: { en: 'Bearded fireworm', el: 'Σκουλήκι της φωτιάς' },
    nameLatin: 'Hermodice carunculata',
    dangers: ['venomous'],
    maxDepthM: 109,
    idNotes: {
      en: 'Flattened, segmented worm, olive to red-brown, with thin pale lines between the segments. Tufts of white bristles and red gills line both sides.',
      el: 'Πεπλατυσμένο σκουλήκι με δακτυλίους, λαδί ως καστανοκόκκινο, με λεπτές ανοιχτές γραμμές ανάμεσά τους. Τούφες από λευκές τρίχες και κόκκινα βράγχια και στις δύο πλευρές.',
    },
    habitat: {
      en: 'Crawls in the open on shallow rocks. It quickly finds a fish left on the bottom.',
      el: 'Σέρνεται ακάλυπτο σε ρηχά βράχια. Βρίσκει γρήγορα ένα ψάρι αφημένο στον βυθό.',
    },
    dangerNote: {
      en: 'The bristles break off in the skin and burn for hours. Do not rub: lift them out with sticky tape.',
      el: 'Οι τρίχες σπάνε μέσα στο δέρμα και καίνε για ώρες. Μην τρίβετε: αφαιρέστε τις με κολλητική ταινία.',
    },
  }),
  defineSpecies({
    id: 'pinna-nobilis',
    name: { en: 'Fan mussel', el: 'Πίννα' },
    nameLatin: 'Pinna nobilis',
    searchAliases: ['Noble pen shell'],
    isProtected: true,
    idNotes: {
      en: 'Very large, fan-shaped shell that stands upright with its point in the seabed. Amber-brown, with fine scaly ribs, and usually overgrown with algae.',
      el: 'Πολύ μεγάλο όστρακο σαν βεντάλια, που στέκεται όρθιο με τη μύτη στον βυθό. Καστανό κεχριμπαρένιο, με ψιλές φολιδωτές ραβδώσεις, συνήθως σκεπασμένο με φύκια.',
    },
    habitat: {
      en: 'Seagrass meadows and sand. Disease has nearly wiped it out, so tell the fisheries department if you find a live one.',
      el: 'Λιβάδια ποσειδωνίας και άμμος. Μια ασθένεια την έχει σχεδόν εξαφανίσει, γι’ αυτό ενημερώστε το Τμήμα Αλιείας αν βρείτε ζωντανή.',
    },
  }),
  defineSpecies({
    id: 'charonia-variegata',
    name: { en: "Triton's trumpet", el: 'Τρίτωνας' },
    nameLatin: 'Charonia variegata',
    searchAliases: ['Charonia seguenzae'],
    isProtected: true,
    maxDepthM: 384,
    idNotes: {
      en: 'Large sea snail with a tall, pointed spire, patterned with brown and cream crescents. The wide opening is orange inside, and its dark inner lip has white ridges.',
      el: 'Μεγάλο θαλάσσιο σαλιγκάρι με ψηλή, μυτερή σπείρα και καφέ και κρεμ σχέδια σαν μισοφέγγαρα. Το φαρδύ άνοιγμα είναι πορτοκαλί μέσα, και το σκούρο εσωτερικό χείλος έχει λευκές ραβδώσεις.',
    },
    habitat: {
      en: 'Rocky reefs and cave mouths. It hunts starfish at night.',
      el: 'Ξέρες και είσοδοι σπηλιών. Τη νύχτα κυνηγά αστερίες.',
    },
  }),
];
