import type { Region } from '../lib/spots/spot';

/** What a user may type to find the spots of a region: its names, and its best-known places. */
export const REGION_SEARCH_TERMS: Record<Region, readonly string[]> = {
  famagusta: ['Famagusta', 'Αμμόχωστος', 'Ayia Napa', 'Αγία Νάπα', 'Cape Greco', 'Κάβο Γκρέκο', 'Παραλίμνι'],
  larnaca: ['Larnaca', 'Λάρνακα'],
  limassol: ['Limassol', 'Λεμεσός'],
  paphos: ['Paphos', 'Πάφος'],
  polis: ['Polis', 'Πόλη Χρυσοχούς', 'Ακάμας', 'Latchi', 'Λατσί'],
  tillyria: ['Tillyria', 'Τηλλυρία'],
};
