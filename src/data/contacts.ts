import type { Contact, ContactRole } from '../lib/emergency/contact';

const NICOSIA = { en: 'Nicosia', el: 'Λευκωσία' };

/** The main number of each role comes first. Sources and status: docs/timer-and-emergency.md. */
export const CONTACTS: Readonly<Record<ContactRole, readonly Contact[]>> = {
  emergency: [
    {
      id: 'emergency-112',
      label: { en: 'Emergency', el: 'Έκτακτη ανάγκη' },
      phone: '112',
      region: { en: 'Whole island', el: 'Σε όλο το νησί' },
    },
    {
      id: 'emergency-199',
      label: { en: 'National emergency number', el: 'Εθνικός αριθμός έκτακτης ανάγκης' },
      phone: '199',
      region: { en: 'Not in the north', el: 'Όχι στον βορρά' },
    },
  ],
  rescue: [
    {
      id: 'jrcc-short',
      label: { en: 'Rescue coordination centre', el: 'Κέντρο Έρευνας και Διάσωσης' },
      phone: '1441',
      region: { en: 'JRCC Larnaca', el: 'ΚΣΕΔ Λάρνακας' },
    },
    {
      id: 'jrcc-direct',
      label: { en: 'Rescue centre, full number', el: 'ΚΣΕΔ, πλήρης αριθμός' },
      phone: '+35724643005',
      region: { en: 'From any network', el: 'Από κάθε δίκτυο' },
    },
  ],
  chamber: [
    {
      id: 'chamber-famagusta',
      label: { en: 'Famagusta General Hospital', el: 'Γενικό Νοσοκομείο Αμμοχώστου' },
      phone: '+35723200000',
      region: { en: 'Paralimni', el: 'Παραλίμνι' },
    },
  ],
  hospital: [
    {
      id: 'hospital-larnaca',
      label: { en: 'Larnaca General Hospital', el: 'Γενικό Νοσοκομείο Λάρνακας' },
      phone: '+35724800500',
      region: { en: 'Larnaca', el: 'Λάρνακα' },
    },
    {
      id: 'hospital-limassol',
      label: { en: 'Limassol General Hospital', el: 'Γενικό Νοσοκομείο Λεμεσού' },
      phone: '+35725801100',
      region: { en: 'Limassol', el: 'Λεμεσός' },
    },
    {
      id: 'hospital-paphos',
      label: { en: 'Paphos General Hospital', el: 'Γενικό Νοσοκομείο Πάφου' },
      phone: '+35726803100',
      region: { en: 'Paphos', el: 'Πάφος' },
    },
    {
      id: 'hospital-polis',
      label: { en: 'Polis Chrysochous Hospital', el: 'Νοσοκομείο Πόλης Χρυσοχούς' },
      phone: '+35726821800',
      region: { en: 'Polis', el: 'Πόλη Χρυσοχούς' },
    },
    {
      id: 'hospital-nicosia',
      label: { en: 'Nicosia General Hospital', el: 'Γενικό Νοσοκομείο Λευκωσίας' },
      phone: '+35722603000',
      region: NICOSIA,
    },
  ],
  dive_medicine: [
    {
      id: 'dan-europe',
      label: { en: 'DAN Europe hotline', el: 'Γραμμή DAN Europe' },
      phone: '+390642115685',
      region: { en: 'Italy', el: 'Ιταλία' },
    },
    {
      id: 'dan-international',
      label: { en: 'DAN international hotline', el: 'Διεθνής γραμμή DAN' },
      phone: '+19196849111',
      region: { en: 'USA', el: 'ΗΠΑ' },
    },
  ],
  police: [
    {
      id: 'police-citizens',
      label: { en: 'Police line, not for emergencies', el: 'Γραμμή του Πολίτη, όχι για επείγοντα' },
      phone: '1460',
      region: { en: 'Cyprus Police', el: 'Αστυνομία Κύπρου' },
    },
    {
      id: 'north-police',
      label: { en: 'Police in the north', el: 'Αστυνομία στον βορρά' },
      phone: '155',
      region: { en: 'Only in the north', el: 'Μόνο στον βορρά' },
    },
  ],
  fisheries: [
    {
      id: 'dfmr-main',
      label: { en: 'Fisheries Department', el: 'Τμήμα Αλιείας και Θαλάσσιων Ερευνών' },
      phone: '+35722807807',
      region: NICOSIA,
    },
    {
      id: 'dfmr-licences',
      label: { en: 'Fisheries Department, licences', el: 'Τμήμα Αλιείας, άδειες' },
      phone: '+35722807818',
      region: NICOSIA,
    },
  ],
};
