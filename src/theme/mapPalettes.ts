import type { PinTone } from '../lib/map/spotPin';
import type { ZoneType } from '../lib/zones/zone';
import type { ThemeName } from './palettes';

export interface MapPalette {
  land: string;
  shoreline: string;
  /** From the shore outwards: one colour per contour depth, then the open sea. */
  depthBands: readonly string[];
  /** The sea when no depths are available. */
  plainSea: string;
  contour: string;
  seaLabel: string;
  seaLabelHalo: string;
  label: string;
  minorLabel: string;
  labelHalo: string;
  position: string;
  zones: Record<ZoneType, string>;
  lineWidthFactor: number;
  textSizeFactor: number;
}

const LIGHT: MapPalette = {
  land: '#f4f0e4',
  shoreline: '#8d8a7a',
  depthBands: ['#d9f0f7', '#c3e5f2', '#aed9ec', '#9acce5', '#89bfde', '#7bb2d6', '#6fa7cf'],
  plainSea: '#aed9ec',
  contour: '#5590ba',
  seaLabel: '#0f3554',
  seaLabelHalo: '#aed9ec',
  label: '#102a43',
  minorLabel: '#435464',
  labelHalo: '#faf8f1',
  position: '#0066d6',
  zones: {
    mpa: '#c01d1d',
    wreck_reserve: '#7a30b8',
    closed_area: '#b3186d',
    port: '#2f3f56',
    fish_farm: '#665200',
    firing_range: '#ad4d00',
  },
  lineWidthFactor: 1,
  textSizeFactor: 1,
};

const DARK: MapPalette = {
  ...LIGHT,
  land: '#2a333c',
  shoreline: '#7b8d9c',
  depthBands: ['#245a7a', '#1f506f', '#1a4663', '#163c58', '#12334c', '#0f2a41', '#0c2236'],
  plainSea: '#12334c',
  contour: '#3a7196',
  seaLabel: '#b5d7ee',
  seaLabelHalo: '#12334c',
  label: '#f0f4f8',
  minorLabel: '#bcccdc',
  labelHalo: '#151f29',
  position: '#4dabf7',
  zones: {
    mpa: '#ff7b72',
    wreck_reserve: '#c9a2f2',
    closed_area: '#ff8ecb',
    port: '#c3cfdd',
    fish_farm: '#d6c58a',
    firing_range: '#ffa347',
  },
};

const SUNLIGHT: MapPalette = {
  land: '#fffdf2',
  shoreline: '#000000',
  depthBands: ['#dff4fc', '#c4e7f8', '#aadaf3', '#92ccee', '#7dbde8', '#6cb0e2', '#5ea3db'],
  plainSea: '#aadaf3',
  contour: '#1c5a8a',
  seaLabel: '#000000',
  seaLabelHalo: '#dff4fc',
  label: '#000000',
  minorLabel: '#000000',
  labelHalo: '#ffffff',
  position: '#003ea8',
  zones: {
    mpa: '#a00000',
    wreck_reserve: '#55129a',
    closed_area: '#8f0052',
    port: '#101c2c',
    fish_farm: '#4d3d00',
    firing_range: '#b34700',
  },
  lineWidthFactor: 1.4,
  textSizeFactor: 1.12,
};

export const MAP_PALETTES: Record<ThemeName, MapPalette> = { light: LIGHT, dark: DARK, sunlight: SUNLIGHT };

/** Every theme shares the pin images, so each pair holds Sunlight's 7:1. Run `map:build` after a change. */
export const PIN_COLORS: Record<PinTone, { fill: string; text: string }> = {
  good: { fill: '#08653b', text: '#ffffff' },
  fair: { fill: '#f2b134', text: '#102a43' },
  poor: { fill: '#ad1717', text: '#ffffff' },
  night: { fill: '#102a43', text: '#ffffff' },
  closed: { fill: '#102a43', text: '#ffffff' },
  unknown: { fill: '#c5ccd4', text: '#102a43' },
};

export const PIN_OUTLINE_COLOR = '#ffffff';
export const WIND_ARROW_COLOR = '#102a43';

/** Avoids the blue of the depths and the three status colours. */
export const WAVE_COLOR_STOPS = [
  { heightM: 0, color: '#fdf4ff' },
  { heightM: 0.5, color: '#e3b8f5' },
  { heightM: 1, color: '#b96ee0' },
  { heightM: 1.5, color: '#8a2bb8' },
  { heightM: 2, color: '#520a75' },
] as const;

export const UNKNOWN_WAVE_COLOR = '#8a949e';
