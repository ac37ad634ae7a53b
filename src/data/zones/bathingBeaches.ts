import type { Coordinates } from '../../lib/geo/coordinates';
import type { Season } from '../../lib/time/season';

export const BATHING_SEASON: Season = { start: '05-01', end: '11-30' };

/** Beaches from OpenStreetMap. The official bathing areas are set every year and marked only by buoys. */
export const BATHING_BEACHES: readonly Coordinates[] = [
  { lat: 34.713, lon: 33.154 }, // Agia Barbara municipal beach
  { lat: 34.806, lon: 32.394 }, // Alki Beach
  { lat: 34.979, lon: 34.024 }, // Ammos Kambouri
  { lat: 34.708, lon: 33.127 }, // Aphrodite Beach
  { lat: 34.706, lon: 33.121 }, // Armonia Beach
  { lat: 35.061, lon: 34.007 }, // Armyropigado Beach
  { lat: 34.657, lon: 32.767 }, // Avdimou Bay
  { lat: 34.979, lon: 33.935 }, // Ayia Thekla beach
  { lat: 34.978, lon: 33.699 }, // CTO Beach
  { lat: 34.693, lon: 33.086 }, // Dasoudi
  { lat: 35.034, lon: 34.04 }, // Ellines Beach
  { lat: 34.772, lon: 32.405 }, // Elysium Beach
  { lat: 34.77, lon: 32.408 }, // Faros Beach
  { lat: 34.819, lon: 33.604 }, // Faros Beach
  { lat: 35.013, lon: 34.059 }, // Fig Tree Bay
  { lat: 35.06, lon: 34.009 }, // Firemans Beach
  { lat: 34.733, lon: 32.449 }, // Geroskipou Beach
  { lat: 34.996, lon: 34.069 }, // Glifades
  { lat: 34.983, lon: 34.008 }, // Glyki Nero Beach
  { lat: 34.712, lon: 33.272 }, // Governor's Beach
  { lat: 35, lon: 34.067 }, // Green Bay
  { lat: 34.718, lon: 33.276 }, // Kalymnos Beach
  { lat: 34.703, lon: 33.111 }, // Kastella Beach
  { lat: 34.985, lon: 33.99 }, // Katsarka
  { lat: 34.769, lon: 32.405 }, // Kefalos Beach
  { lat: 34.973, lon: 34.04 }, // Kermia
  { lat: 34.984, lon: 34.07 }, // Konnos
  { lat: 34.813, lon: 32.394 }, // Kotsia Beach
  { lat: 34.658, lon: 32.886 }, // Kourion Beach
  { lat: 34.622, lon: 33.008 }, // Lady's Mile Beach
  { lat: 34.987, lon: 33.959 }, // Landa Beach
  { lat: 34.858, lon: 32.36 }, // Laourou Beach
  { lat: 35.042, lon: 32.41 }, // Latchi Beach
  { lat: 34.764, lon: 32.406 }, // Lighthouse Beach
  { lat: 34.983, lon: 33.998 }, // Loukkos tou Mandi Beach
  { lat: 35.037, lon: 34.039 }, // Louma Beach
  { lat: 34.709, lon: 33.135 }, // Loures
  { lat: 34.891, lon: 33.638 }, // Mackenzie Beach
  { lat: 34.983, lon: 33.956 }, // Makronissos Beach
  { lat: 34.703, lon: 32.525 }, // Mandria Beach
  { lat: 35.063, lon: 32.463 }, // Mavralis Beach
  { lat: 35.001, lon: 34.065 }, // Nisia Loumbardi Beach
  { lat: 34.987, lon: 33.969 }, // Nissi Beach
  { lat: 34.705, lon: 33.115 }, // Onisilos
  { lat: 35.175, lon: 32.585 }, // Pachyamos Beach
  { lat: 34.711, lon: 33.169 }, // Panagies Beach
  { lat: 34.984, lon: 34.005 }, // Paradisos
  { lat: 34.985, lon: 33.983 }, // Pernera
  { lat: 35.032, lon: 34.042 }, // Pernera P Beach
  { lat: 34.913, lon: 33.639 }, // Phinikoudes
  { lat: 34.649, lon: 32.724 }, // Pissouri Bay
  { lat: 35.031, lon: 34.044 }, // Polyxenia Beach
  { lat: 35.176, lon: 32.556 }, // Pomos Municipal Beach
  { lat: 35.029, lon: 34.045 }, // Potami Bay Beach
  { lat: 35.055, lon: 34.015 }, // Skoutari Beach
  { lat: 34.804, lon: 32.394 }, // St. George Beach
  { lat: 35.051, lon: 34.023 }, // Trinity Beach
  { lat: 35.049, lon: 32.357 }, // Takkas Bay
  { lat: 34.987, lon: 33.979 }, // Vathia Gonia
  { lat: 34.78, lon: 32.403 }, // Venus blue beach
  { lat: 35.003, lon: 34.063 }, // Vizakia Beach
  { lat: 35.041, lon: 34.034 }, // Vizakia Beach
  { lat: 34.708, lon: 33.13 }, // Vouppa Beach
  { lat: 34.785, lon: 32.401 }, // Vrexi Beach
  { lat: 35.044, lon: 34.032 }, // Vrisoudia Beach
  { lat: 35.018, lon: 34.053 }, // Vrissi Beach
  { lat: 34.75, lon: 32.422 }, // Vrysoudia Beach
  { lat: 34.736, lon: 32.442 }, // Yeroskipou Plaz
  { lat: 35.041, lon: 32.386 }, // Yialos
  { lat: 34.728, lon: 33.341 }, // Zygi Public Beach
];
