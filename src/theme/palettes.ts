export type ThemeName = 'light' | 'dark' | 'sunlight';

/** `good`, `fair` and `poor` mean status only, and always come with a word or an icon. */
export type Tone = 'neutral' | 'accent' | 'good' | 'fair' | 'poor' | 'invasive';

export interface ToneColors {
  solid: string;
  onSolid: string;
  soft: string;
  /** Readable on `soft`, `surface` and `background`. */
  text: string;
}

export interface Palette extends Record<Tone, ToneColors> {
  name: ThemeName;
  background: string;
  surface: string;
  border: string;
  /** The outline of an input: 3:1 against `surface`. */
  controlBorder: string;
  text: string;
  textMuted: string;
  /** Selected chips and toasts. */
  inverse: string;
  onInverse: string;
  backdrop: string;
  heroGradient: readonly [string, string];
  onHero: string;
  onHeroMuted: string;
  /** Light in every theme, so that black markings stay visible. */
  plateGradient: readonly [string, string];
  onPlate: string;
  /** Colours of drawings. */
  sea: string;
  land: string;
  sun: string;
  moonLight: string;
  moonShadow: string;
}

const LIGHT: Palette = {
  name: 'light',
  background: '#f5f7fb',
  surface: '#ffffff',
  border: '#e2e9f1',
  controlBorder: '#8196ab',
  text: '#102a43',
  textMuted: '#486581',
  inverse: '#102a43',
  onInverse: '#ffffff',
  backdrop: '#0b162299',
  heroGradient: ['#006ba1', '#0b2f4f'],
  onHero: '#ffffff',
  onHeroMuted: '#d6eefb',
  plateGradient: ['#eef6fc', '#d6e9f4'],
  onPlate: '#102a43',
  sea: '#b5daee',
  land: '#ece3cd',
  sun: '#f5a623',
  moonLight: '#f6f1df',
  moonShadow: '#2b4159',
  neutral: { solid: '#56708a', onSolid: '#ffffff', soft: '#e8eef5', text: '#243b53' },
  accent: { solid: '#0073ad', onSolid: '#ffffff', soft: '#e1f0f9', text: '#00699e' },
  good: { solid: '#0d7a4a', onSolid: '#ffffff', soft: '#d9f0e3', text: '#0a6b40' },
  fair: { solid: '#f2b134', onSolid: '#102a43', soft: '#fdefd0', text: '#7d4506' },
  poor: { solid: '#ba1b1b', onSolid: '#ffffff', soft: '#fde5e5', text: '#b01919' },
  invasive: { solid: '#6b2fa3', onSolid: '#ffffff', soft: '#f1e6fb', text: '#6b2fa3' },
};

const DARK: Palette = {
  ...LIGHT,
  name: 'dark',
  background: '#0b1622',
  surface: '#152536',
  border: '#2d3f52',
  controlBorder: '#627d98',
  text: '#f0f4f8',
  textMuted: '#bcccdc',
  inverse: '#f0f4f8',
  onInverse: '#0b1622',
  backdrop: '#000000b3',
  plateGradient: ['#c9dce9', '#a5c1d5'],
  sea: '#1c537c',
  land: '#4a473d',
  neutral: { solid: '#9fb3c8', onSolid: '#0b1622', soft: '#24384d', text: '#d9e2ec' },
  accent: { solid: '#4dabf7', onSolid: '#0b1622', soft: '#153a58', text: '#74c0fc' },
  good: { solid: '#44c585', onSolid: '#0b1622', soft: '#143d30', text: '#72dfa8' },
  fair: { solid: '#f2b134', onSolid: '#0b1622', soft: '#42341a', text: '#ffd483' },
  poor: { solid: '#d92d2d', onSolid: '#ffffff', soft: '#48222a', text: '#ffa39c' },
  invasive: { solid: '#c9a2f2', onSolid: '#0b1622', soft: '#352a55', text: '#dabfff' },
};

const SUNLIGHT: Palette = {
  ...LIGHT,
  name: 'sunlight',
  background: '#ffffff',
  border: '#5c6b7a',
  controlBorder: '#000000',
  text: '#000000',
  textMuted: '#1f2d3a',
  inverse: '#000000',
  heroGradient: ['#003d63', '#00192e'],
  onHeroMuted: '#ffffff',
  onPlate: '#000000',
  neutral: { solid: '#2b3a48', onSolid: '#ffffff', soft: '#e3e8ee', text: '#000000' },
  accent: { solid: '#004a75', onSolid: '#ffffff', soft: '#dcedf8', text: '#00426a' },
  good: { solid: '#00542e', onSolid: '#ffffff', soft: '#d3f0df', text: '#004526' },
  fair: { solid: '#ffbf1f', onSolid: '#000000', soft: '#ffecbd', text: '#522b00' },
  poor: { solid: '#960000', onSolid: '#ffffff', soft: '#ffe3e3', text: '#850000' },
  invasive: { solid: '#4c1580', onSolid: '#ffffff', soft: '#f0e3fc', text: '#4c1580' },
};

export const PALETTES: Record<ThemeName, Palette> = { light: LIGHT, dark: DARK, sunlight: SUNLIGHT };
