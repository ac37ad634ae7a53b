import type { FirstAidProcedure, FirstAidTopic } from '../lib/emergency/firstAid';

const CALL_112 = { en: 'Call 112', el: 'Καλέστε το 112' };
const GIVE_OXYGEN = { en: 'Give oxygen if you are trained', el: 'Δώστε οξυγόνο, αν έχετε εκπαιδευτεί' };

const BLACKOUT: readonly FirstAidProcedure[] = [
  {
    title: { en: 'Unconscious diver', el: 'Αναίσθητος δύτης' },
    steps: [
      {
        action: { en: 'Bring them to the surface', el: 'Ανεβάστε τον στην επιφάνεια' },
        detail: {
          en: 'Keep mouth and nose out of the water.',
          el: 'Κρατήστε στόμα και μύτη έξω από το νερό.',
        },
      },
      { action: { en: 'Drop their weights, take off the mask', el: 'Ρίξτε τα βάρη του, βγάλτε τη μάσκα' } },
      {
        action: {
          en: 'Blow on the face, tap, talk',
          el: 'Φυσήξτε στο πρόσωπο, χτυπήστε ελαφρά, μιλήστε του',
        },
      },
      {
        action: {
          en: 'No breath after 10 seconds? Start rescue breaths',
          el: 'Δεν αναπνέει σε 10 δευτερόλεπτα; Αρχίστε εμφυσήσεις',
        },
        detail: { en: 'Follow the CPR steps below.', el: 'Ακολουθήστε τα βήματα ΚΑΡΠΑ πιο κάτω.' },
      },
      { action: CALL_112, detail: { en: 'Even if they wake up.', el: 'Ακόμη κι αν συνέλθει.' } },
    ],
    caution: { en: 'No diving for at least 24 hours.', el: 'Καμία κατάδυση για τουλάχιστον 24 ώρες.' },
  },
  {
    title: { en: 'Not breathing: CPR', el: 'Δεν αναπνέει: ΚΑΡΠΑ' },
    signs: {
      en: 'Gasping is not normal breathing.',
      el: 'Οι σπασμωδικές, αραιές ανάσες δεν είναι κανονική αναπνοή.',
    },
    steps: [
      {
        action: { en: 'Give 5 rescue breaths', el: 'Δώστε 5 εμφυσήσεις' },
        detail: {
          en: 'Call 112, or have someone else call.',
          el: 'Καλέστε το 112 ή βάλτε κάποιον να καλέσει.',
        },
      },
      { action: { en: 'Lay them on a firm surface', el: 'Ξαπλώστε τον σε σκληρή επιφάνεια' } },
      {
        action: {
          en: '30 chest compressions, then 2 breaths',
          el: '30 θωρακικές συμπιέσεις, μετά 2 εμφυσήσεις',
        },
        detail: {
          en: 'Push 5–6 cm deep, 100–120 times a minute. Keep repeating.',
          el: 'Πιέζετε σε βάθος 5–6 εκ., 100–120 φορές το λεπτό. Επαναλαμβάνετε συνεχώς.',
        },
      },
      {
        action: {
          en: 'Use a defibrillator (AED) if there is one',
          el: 'Χρησιμοποιήστε απινιδωτή, αν υπάρχει',
        },
        detail: {
          en: 'Never delay CPR for it. Give oxygen if you are trained.',
          el: 'Μην καθυστερήσετε την ΚΑΡΠΑ γι’ αυτόν. Δώστε οξυγόνο, αν έχετε εκπαιδευτεί.',
        },
      },
      {
        action: {
          en: 'Breathing again? Roll them onto their side',
          el: 'Αναπνέει ξανά; Γυρίστε τον στο πλάι',
        },
        detail: { en: 'Keep them in the recovery position.', el: 'Κρατήστε τον σε θέση ανάνηψης.' },
      },
    ],
    caution: {
      en: 'Anyone who needed rescue breaths must go to hospital.',
      el: 'Όποιος χρειάστηκε εμφυσήσεις πρέπει να πάει στο νοσοκομείο.',
    },
  },
  {
    title: { en: 'Loss of motor control (samba)', el: 'Απώλεια κινητικού ελέγχου (σάμπα)' },
    steps: [
      { action: { en: 'Hold their face clear of the water', el: 'Κρατήστε το πρόσωπό του έξω από το νερό' } },
      {
        action: {
          en: 'Tell them to breathe, and keep coaching',
          el: 'Πείτε του να αναπνέει και καθοδηγείτε τον',
        },
      },
    ],
    caution: { en: 'No more diving today.', el: 'Τέλος οι καταδύσεις για σήμερα.' },
  },
];

const BAROTRAUMA: readonly FirstAidProcedure[] = [
  {
    title: { en: 'Lung squeeze', el: 'Βαρότραυμα πνευμόνων' },
    signs: {
      en: 'Cough, blood in the spit, chest pain. It can be fatal.',
      el: 'Βήχας, αίμα στα πτύελα, πόνος στο στήθος. Μπορεί να είναι θανατηφόρο.',
    },
    steps: [
      {
        action: {
          en: 'Get them out of the water without exertion',
          el: 'Βγάλτε τον από το νερό χωρίς να κουραστεί',
        },
      },
      { action: CALL_112 },
      { action: { en: 'Keep them sitting up', el: 'Κρατήστε τον καθιστό' } },
      { action: GIVE_OXYGEN },
    ],
    caution: {
      en: 'No diving or flying until a doctor allows it.',
      el: 'Ούτε κατάδυση ούτε πτήση μέχρι να το επιτρέψει γιατρός.',
    },
  },
  {
    title: { en: 'Decompression illness', el: 'Νόσος των δυτών' },
    signs: {
      en: 'Weakness, or trouble speaking or seeing, after repeated deep dives.',
      el: 'Αδυναμία ή δυσκολία στην ομιλία ή στην όραση μετά από επαναλαμβανόμενες βαθιές βουτιές.',
    },
    steps: [{ action: CALL_112 }, { action: GIVE_OXYGEN }],
    caution: { en: 'Never dive again to treat it.', el: 'Ποτέ μην ξαναβουτήξετε για να περάσει.' },
  },
  {
    title: { en: 'Ear', el: 'Αυτί' },
    steps: [
      { action: { en: 'Stop diving and stop equalising', el: 'Σταματήστε τις βουτιές και την εξίσωση' } },
      {
        action: {
          en: 'Get urgent care for pain, vertigo, hearing loss or ringing',
          el: 'Αμέσως σε γιατρό για πόνο, ίλιγγο, απώλεια ακοής ή βουητό',
        },
      },
    ],
    caution: { en: 'No ear drops.', el: 'Μη βάλετε σταγόνες στο αυτί.' },
  },
  {
    title: { en: 'Sinus', el: 'Ιγμόρεια' },
    steps: [
      { action: { en: 'Stop diving', el: 'Σταματήστε τις βουτιές' } },
      {
        action: {
          en: 'Nosebleed? Lean forward and pinch the nose',
          el: 'Ματώνει η μύτη; Σκύψτε μπροστά και πιέστε τα ρουθούνια',
        },
      },
      {
        action: {
          en: 'Get urgent care for changed vision or a severe headache',
          el: 'Αμέσως σε γιατρό για αλλαγή στην όραση ή δυνατό πονοκέφαλο',
        },
      },
    ],
  },
];

const STINGS: readonly FirstAidProcedure[] = [
  {
    title: { en: 'Severe reaction to any sting', el: 'Σοβαρή αντίδραση σε τσίμπημα' },
    signs: {
      en: 'Trouble breathing, chest pain, fits, fainting, vomiting, heavy bleeding or swelling.',
      el: 'Δύσπνοια, πόνος στο στήθος, σπασμοί, λιποθυμία, εμετός, μεγάλη αιμορραγία ή πρήξιμο.',
    },
    steps: [
      { action: CALL_112 },
      {
        action: {
          en: 'Severe allergy (anaphylaxis)? Use an adrenaline injector at once',
          el: 'Σοβαρή αλλεργία (αναφυλαξία); Κάντε αμέσως αυτοένεση αδρεναλίνης',
        },
      },
    ],
  },
  {
    title: { en: 'Venomous spines', el: 'Δηλητηριώδη αγκάθια' },
    signs: {
      en: 'Lionfish, scorpionfish, weever, rabbitfish, stingray.',
      el: 'Λεοντόψαρο, σκορπίνα, δράκαινα, κουρκούνα (γερμανός), σαλάχι.',
    },
    steps: [
      { action: { en: 'Leave the water', el: 'Βγείτε από το νερό' } },
      {
        action: { en: 'Remove loose spines', el: 'Αφαιρέστε τα χαλαρά αγκάθια' },
        detail: {
          en: 'Leave a deep barb or a spear in place.',
          el: 'Μην τραβήξετε κεντρί ή βέργα που έχει μπει βαθιά.',
        },
      },
      {
        action: {
          en: 'Clean the wound and stop the bleeding',
          el: 'Καθαρίστε την πληγή και σταματήστε την αιμορραγία',
        },
      },
      {
        action: {
          en: 'Soak in hot water for 30–90 minutes',
          el: 'Βάλτε το σημείο σε ζεστό νερό για 30–90 λεπτά',
        },
        detail: {
          en: 'At most 45 °C (113 °F). Test it on unhurt skin first.',
          el: 'Το πολύ 45 °C (113 °F). Δοκιμάστε το πρώτα σε υγιές δέρμα.',
        },
      },
      {
        action: { en: 'See a doctor for every stingray wound', el: 'Κάθε τραύμα από σαλάχι θέλει γιατρό' },
        detail: {
          en: 'After any sting, check your tetanus cover.',
          el: 'Μετά από κάθε τσίμπημα, ελέγξτε το αντιτετανικό σας εμβόλιο.',
        },
      },
    ],
    caution: { en: 'No ice.', el: 'Μη βάλετε πάγο.' },
  },
  {
    title: { en: 'Jellyfish', el: 'Μέδουσα' },
    steps: [
      { action: { en: 'Rinse with seawater', el: 'Ξεπλύνετε με θαλασσινό νερό' } },
      { action: { en: 'Pick off what is left on the skin', el: 'Αφαιρέστε ό,τι έμεινε στο δέρμα' } },
      {
        action: {
          en: 'Soak in very warm water for 30 minutes',
          el: 'Βάλτε το σημείο σε αρκετά ζεστό νερό για 30 λεπτά',
        },
      },
    ],
    caution: { en: 'Do not rinse with fresh water or urine.', el: 'Μην ξεπλύνετε με γλυκό νερό ή ούρα.' },
  },
];

const HYPOTHERMIA: readonly FirstAidProcedure[] = [
  {
    title: { en: 'Dangerously cold', el: 'Επικίνδυνη πτώση θερμοκρασίας' },
    signs: { en: 'Body temperature below 35 °C (95 °F).', el: 'Θερμοκρασία σώματος κάτω από 35 °C (95 °F).' },
    steps: [
      { action: CALL_112 },
      { action: { en: 'Move them to shelter', el: 'Μεταφέρετέ τον σε προφυλαγμένο μέρος' } },
      { action: { en: 'Take off wet clothing', el: 'Βγάλτε τα βρεγμένα ρούχα' } },
      { action: { en: 'Wrap them up, head included', el: 'Τυλίξτε τον καλά, μαζί και το κεφάλι' } },
      {
        action: {
          en: 'Give a warm drink only if fully awake',
          el: 'Ζεστό ρόφημα μόνο αν έχει πλήρως τις αισθήσεις του',
        },
      },
    ],
    caution: {
      en: 'No alcohol, no rubbing, no hot bath.',
      el: 'Όχι αλκοόλ, όχι εντριβές, όχι ζεστό μπάνιο.',
    },
  },
];

const PUFFERFISH: readonly FirstAidProcedure[] = [
  {
    title: { en: 'Someone ate pufferfish', el: 'Κάποιος έφαγε λαγοκέφαλο' },
    signs: {
      en: 'Tingling mouth, vomiting, weakness, paralysis. It starts after 10 minutes to 6 hours.',
      el: 'Μούδιασμα στο στόμα, εμετός, αδυναμία, παράλυση. Αρχίζει μετά από 10 λεπτά έως 6 ώρες.',
    },
    steps: [
      {
        action: { en: 'Call 112 at once', el: 'Καλέστε αμέσως το 112' },
        detail: {
          en: 'Even without symptoms. The poison survives cooking and has no antidote.',
          el: 'Ακόμη και χωρίς συμπτώματα. Το δηλητήριο αντέχει στο μαγείρεμα και δεν έχει αντίδοτο.',
        },
      },
      { action: { en: 'Watch their breathing', el: 'Παρακολουθείτε την αναπνοή του' } },
      {
        action: { en: 'If breathing stops, start CPR', el: 'Αν σταματήσει να αναπνέει, αρχίστε ΚΑΡΠΑ' },
        detail: {
          en: '5 rescue breaths, then 30 compressions to 2 breaths.',
          el: '5 εμφυσήσεις, μετά 30 συμπιέσεις προς 2 εμφυσήσεις.',
        },
      },
    ],
    caution: { en: 'Do not make them vomit.', el: 'Μην προκαλέσετε εμετό.' },
  },
];

/** Procedures are most urgent first. No doctor has reviewed them; see docs/timer-and-emergency.md. */
export const FIRST_AID: Readonly<Record<FirstAidTopic, readonly FirstAidProcedure[]>> = {
  blackout: BLACKOUT,
  barotrauma: BAROTRAUMA,
  stings: STINGS,
  hypothermia: HYPOTHERMIA,
  pufferfish: PUFFERFISH,
};
