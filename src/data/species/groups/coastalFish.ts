import type { Species } from '../../../lib/species/species';
import { defineSpecies } from '../defineSpecies';

export const COASTAL_FISH: readonly Species[] = [
  defineSpecies({
    id: 'dicentrarchus-labrax',
    name: { en: 'European seabass', el: 'Λαβράκι' },
    nameCypriot: 'Λαυράκι',
    nameLatin: 'Dicentrarchus labrax',
    minSizeCm: 25,
    lengthWeight: { a: 0.00933, b: 3.02 },
    maxDepthM: 100,
    lookAlikeIds: ['chelon-auratus', 'mugil-cephalus'],
    idNotes: {
      en: 'Long, silver body with a grey back and a clear lateral line. Large mouth, two dorsal fins set close together, and a dark smudge on the spiny gill cover.',
      el: 'Μακρύ, ασημί σώμα με γκρίζα ράχη και καθαρή πλευρική γραμμή. Μεγάλο στόμα, δύο ραχιαία πτερύγια κοντά το ένα στο άλλο και σκούρα κηλίδα στο αγκαθωτό βραγχιακό κάλυμμα.',
    },
    habitat: {
      en: 'Shallow, cloudy water: surf, stream mouths and rocky shores, mostly in winter.',
      el: 'Ρηχά, θολά νερά: στον αφρό, σε εκβολές και σε βραχώδεις ακτές, κυρίως τον χειμώνα.',
    },
    distinguishingMarks: {
      en: 'A large mouth, a visible lateral line and dorsal fins close together.',
      el: 'Μεγάλο στόμα, ορατή πλευρική γραμμή και ραχιαία πτερύγια κοντά μεταξύ τους.',
    },
  }),
  defineSpecies({
    id: 'sciaena-umbra',
    name: { en: 'Brown meagre', el: 'Σκιός' },
    nameCypriot: 'Σιακός',
    nameLatin: 'Sciaena umbra',
    lengthWeight: { a: 0.00891, b: 3.07 },
    maxDepthM: 200,
    idNotes: {
      en: 'Dark bronze body with a high, arched back and a flat belly. The pelvic and anal fins are black with a white front edge. The yellowish dorsal fin and tail are edged in black.',
      el: 'Σκούρο μπρούντζινο σώμα με ψηλή, κυρτή ράχη και ίσια κοιλιά. Τα κοιλιακά και το εδρικό πτερύγιο είναι μαύρα με λευκή μπροστινή ακμή. Το κιτρινωπό ραχιαίο και η ουρά έχουν μαύρη άκρη.',
    },
    habitat: {
      en: 'Hangs almost still in small groups, at cave mouths, under slabs and in seagrass.',
      el: 'Στέκεται σχεδόν ακίνητος σε μικρές ομάδες, σε εισόδους σπηλιών, κάτω από πλάκες και μέσα στην ποσειδωνία.',
    },
  }),
  defineSpecies({
    id: 'sparisoma-cretense',
    name: { en: 'Mediterranean parrotfish', el: 'Σκάρος' },
    nameLatin: 'Sparisoma cretense',
    lengthWeight: { a: 0.0107, b: 3.07 },
    maxDepthM: 50,
    idNotes: {
      en: 'Teeth fused into a beak, and large scales. Females are red, with a grey saddle behind the head and a yellow patch near the tail. Males are grey-brown, with a dark spot behind the gill cover.',
      el: 'Δόντια ενωμένα σαν ράμφος και μεγάλα λέπια. Τα θηλυκά είναι κόκκινα, με γκρίζα σέλα πίσω από το κεφάλι και κίτρινη κηλίδα κοντά στην ουρά. Τα αρσενικά είναι γκριζοκάστανα, με σκούρα κηλίδα πίσω από τα βράγχια.',
    },
    habitat: {
      en: 'Scrapes algae from shallow rocks and seagrass by day.',
      el: 'Ξύνει φύκια από ρηχά βράχια και ποσειδωνίες την ημέρα.',
    },
  }),
  defineSpecies({
    id: 'mullus-surmuletus',
    name: { en: 'Striped red mullet', el: 'Μπαρμπούνι' },
    nameLatin: 'Mullus surmuletus',
    minSizeCm: 11,
    lengthWeight: { a: 0.00891, b: 3.11 },
    maxDepthM: 409,
    lookAlikeIds: ['parupeneus-forsskali'],
    idNotes: {
      en: 'Reddish body with a dark red stripe from eye to tail and yellow stripes below it. Two long barbels under the chin. The first dorsal fin has dark and yellow bands.',
      el: 'Κοκκινωπό σώμα με βαθυκόκκινη ρίγα από το μάτι ως την ουρά και κίτρινες ρίγες από κάτω. Δύο μακριά μουστάκια στο πηγούνι. Το πρώτο ραχιαίο πτερύγιο έχει σκούρες και κίτρινες ταινίες.',
    },
    habitat: {
      en: 'Stirs up sand and gravel beside rocks and seagrass, in small groups.',
      el: 'Σκαλίζει άμμο και χαλίκι δίπλα σε βράχια και ποσειδωνία, σε μικρές ομάδες.',
    },
    distinguishingMarks: {
      en: 'A red stripe, a banded first dorsal fin and no spot near the tail.',
      el: 'Κόκκινη ρίγα, ταινίες στο πρώτο ραχιαίο και καμία βούλα κοντά στην ουρά.',
    },
  }),
  defineSpecies({
    id: 'mugil-cephalus',
    name: { en: 'Flathead grey mullet', el: 'Κέφαλος' },
    nameLatin: 'Mugil cephalus',
    searchAliases: ['Gray mullet'],
    minSizeCm: 16,
    lengthWeight: { a: 0.012, b: 2.94 },
    maxDepthM: 120,
    lookAlikeIds: ['chelon-auratus', 'dicentrarchus-labrax'],
    idNotes: {
      en: 'Thick, grey-silver body with faint stripes and a broad, flat head. A clear fatty lid covers much of the eye. Two widely spaced dorsal fins, and a dark spot at the base of the pectoral fin.',
      el: 'Χοντρό, ασημόγκριζο σώμα με αχνές ρίγες και πλατύ, επίπεδο κεφάλι. Διάφανο λιπώδες βλέφαρο σκεπάζει μεγάλο μέρος του ματιού. Δύο απομακρυσμένα ραχιαία πτερύγια και σκούρα κηλίδα στη βάση του θωρακικού.',
    },
    habitat: {
      en: 'Schools in shallow water over sand and rock, and near stream mouths.',
      el: 'Σε κοπάδια στα ρηχά, πάνω από άμμο και βράχια και κοντά σε εκβολές.',
    },
    distinguishingMarks: {
      en: 'A broad, flat head, a small mouth and a thick, clear lid over the eye.',
      el: 'Πλατύ, επίπεδο κεφάλι, μικρό στόμα και παχύ διάφανο βλέφαρο.',
    },
  }),
  defineSpecies({
    id: 'chelon-auratus',
    name: { en: 'Golden grey mullet', el: 'Μυξινάρι' },
    nameCypriot: 'Κέφαλος',
    nameLatin: 'Chelon auratus',
    searchAliases: ['Liza aurata', 'Gray mullet'],
    minSizeCm: 16,
    isMinSizeUnconfirmed: true,
    lengthWeight: { a: 0.0102, b: 2.97 },
    maxDepthM: 20,
    lookAlikeIds: ['dicentrarchus-labrax', 'mugil-cephalus'],
    idNotes: {
      en: 'Slim, grey-silver mullet with a bright golden spot on the gill cover. Narrow head, thin upper lip and two widely spaced dorsal fins. The long pectoral fin has no dark spot at its base.',
      el: 'Λεπτός, ασημόγκριζος κέφαλος με έντονη χρυσή βούλα στο βραγχιακό κάλυμμα. Στενό κεφάλι, λεπτό πάνω χείλος και δύο απομακρυσμένα ραχιαία πτερύγια. Το μακρύ θωρακικό δεν έχει σκούρα κηλίδα στη βάση.',
    },
    habitat: {
      en: 'Schools close to shore, along beaches and in sheltered bays.',
      el: 'Σε κοπάδια κοντά στην ακτή, σε παραλίες και απάνεμους κόλπους.',
    },
    distinguishingMarks: {
      en: 'A golden spot on the gill cover, a narrow head and a small mouth.',
      el: 'Χρυσή βούλα στο βραγχιακό κάλυμμα, στενό κεφάλι και μικρό στόμα.',
    },
  }),
  defineSpecies({
    id: 'balistes-capriscus',
    name: { en: 'Grey triggerfish', el: 'Γουρουνόψαρο' },
    nameCypriot: 'Χοίρος',
    nameLatin: 'Balistes capriscus',
    lengthWeight: { a: 0.0204, b: 2.9 },
    maxDepthM: 100,
    idNotes: {
      en: 'Deep, flat, olive-grey body with leathery skin and fine blue marks. Small mouth with strong teeth, and an eye set high and far back. The first dorsal spine locks upright; adults have long tail tips.',
      el: 'Ψηλό, πλακέ, γκριζολαδί σώμα με σκληρό δέρμα και ψιλά γαλάζια σημάδια. Μικρό στόμα με δυνατά δόντια και μάτι ψηλά και πίσω. Το πρώτο ραχιαίο αγκάθι κλειδώνει όρθιο, και στα ενήλικα οι μύτες της ουράς μακραίνουν.',
    },
    habitat: {
      en: 'Reefs and wrecks, and under buoys and floating objects. It is curious about divers.',
      el: 'Ξέρες και ναυάγια, και κάτω από σημαδούρες και αντικείμενα που επιπλέουν. Πλησιάζει τους δύτες με περιέργεια.',
    },
  }),
  defineSpecies({
    id: 'trachinus-draco',
    name: { en: 'Greater weever', el: 'Δράκαινα' },
    nameLatin: 'Trachinus draco',
    dangers: ['venomous'],
    lengthWeight: { a: 0.00646, b: 3.01 },
    maxDepthM: 150,
    idNotes: {
      en: 'Long, sandy body with slanting blue and yellow streaks. Eyes on top of the head and a steeply upturned mouth. The short first dorsal fin is black, and the gill cover carries a strong spine.',
      el: 'Μακρύ σώμα στο χρώμα της άμμου, με λοξές γαλάζιες και κίτρινες γραμμές. Μάτια στην κορυφή του κεφαλιού και στόμα στραμμένο προς τα πάνω. Το κοντό πρώτο ραχιαίο είναι μαύρο και το βραγχιακό κάλυμμα έχει δυνατό αγκάθι.',
    },
    habitat: {
      en: 'Lies buried in sand with only its eyes showing, from wading depth down.',
      el: 'Θάβεται στην άμμο αφήνοντας έξω μόνο τα μάτια, ακόμη και σε πολύ ρηχά νερά.',
    },
    dangerNote: {
      en: 'The spines of the black dorsal fin and the gill covers inject a very painful venom, even after the fish is dead. Never take it off the spear by hand.',
      el: 'Τα αγκάθια του μαύρου ραχιαίου και των βραγχιακών καλυμμάτων εγχέουν πολύ επώδυνο δηλητήριο, ακόμη και όταν το ψάρι είναι νεκρό. Μην το βγάζετε ποτέ από τη βέργα με το χέρι.',
    },
  }),
  defineSpecies({
    id: 'scorpaena-scrofa',
    name: { en: 'Red scorpionfish', el: 'Σκορπίνα' },
    nameCypriot: 'Σκορπιός',
    nameLatin: 'Scorpaena scrofa',
    dangers: ['venomous'],
    lengthWeight: { a: 0.0132, b: 3.01 },
    maxDepthM: 500,
    lookAlikeIds: ['pterois-miles'],
    idNotes: {
      en: 'Stout, mottled red to orange body with a huge, spiny head. Small skin flaps hang under the chin. There is often a black blotch in the middle of the dorsal fin.',
      el: 'Γεροδεμένο σώμα με κόκκινα ως πορτοκαλί σχέδια και τεράστιο αγκαθωτό κεφάλι. Μικρά δερμάτινα κρόσσια κρέμονται από το πηγούνι. Συχνά έχει μαύρη κηλίδα στη μέση του ραχιαίου.',
    },
    habitat: {
      en: 'Lies still and camouflaged on rock and rubble, mostly in deeper water.',
      el: 'Μένει ακίνητη και καμουφλαρισμένη σε βράχια και τραγάνες, κυρίως σε βαθύτερα νερά.',
    },
    distinguishingMarks: {
      en: 'Mottled red, with short spines, rounded fins and flaps under the chin.',
      el: 'Κόκκινα σχέδια, κοντά αγκάθια, στρογγυλά πτερύγια και κρόσσια στο πηγούνι.',
    },
    dangerNote: {
      en: 'The dorsal, pelvic and anal spines are venomous and stay so after death. Look before you put a hand on the rock.',
      el: 'Τα αγκάθια της ράχης, της κοιλιάς και του εδρικού έχουν δηλητήριο, ακόμη και στο νεκρό ψάρι. Κοιτάξτε πριν ακουμπήσετε στον βράχο.',
    },
  }),
  defineSpecies({
    id: 'muraena-helena',
    name: { en: 'Mediterranean moray', el: 'Σμέρνα' },
    nameLatin: 'Muraena helena',
    searchAliases: ['Moray eel'],
    dangers: ['biting'],
    lengthWeight: { a: 0.000575, b: 3.26 },
    maxDepthM: 801,
    idNotes: {
      en: 'Snake-like, dark brown body marbled with yellow. No scales and no pectoral fins; the gill opening is a small dark hole. It breathes with its mouth open, showing sharp teeth.',
      el: 'Φιδίσιο, σκούρο καφέ σώμα με κίτρινα μαρμάρινα σχέδια. Χωρίς λέπια και θωρακικά πτερύγια, με μια μικρή σκούρα τρύπα για βραγχιακό άνοιγμα. Αναπνέει με ανοιχτό στόμα, δείχνοντας μυτερά δόντια.',
    },
    habitat: {
      en: 'Holes and cracks in rock, with only its head showing by day.',
      el: 'Τρύπες και σχισμές στα βράχια. Την ημέρα φαίνεται μόνο το κεφάλι της.',
    },
    dangerNote: {
      en: 'Bites when cornered or speared. The wounds are deep and become infected easily, so have every bite seen by a doctor. Keep your hands out of holes.',
      el: 'Δαγκώνει όταν στριμωχτεί ή καμακωθεί. Οι πληγές είναι βαθιές και μολύνονται εύκολα, γι’ αυτό κάθε δάγκωμα θέλει γιατρό. Μη βάζετε τα χέρια σε τρύπες.',
    },
  }),
];
