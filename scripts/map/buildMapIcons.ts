import { Resvg } from '@resvg/resvg-js';

import { ICON_PIXEL_RATIO } from '../../src/lib/map/packSchema';
import { PIN_COLORS, PIN_OUTLINE_COLOR, WIND_ARROW_COLOR } from '../../src/theme/mapPalettes';
import type { OutputFile } from './outputFile';

const PIN_SIZE = 44;
const MARK_SIZE = 15;
const ARROW_SIZE = 26;

const HAZARD_MARK = `
  <circle cx="9" cy="9" r="8" fill="${PIN_COLORS.poor.fill}" stroke="${PIN_OUTLINE_COLOR}" stroke-width="1.5"/>
  <path d="M9 4.2 13.6 12.2H4.4Z" fill="${PIN_OUTLINE_COLOR}" stroke="${PIN_OUTLINE_COLOR}" stroke-linejoin="round" stroke-width="0.8"/>
  <path d="M9 7v2.4M9 11.1v0.1" stroke="${PIN_COLORS.poor.fill}" stroke-width="1.3" stroke-linecap="round"/>`;

const MOON_MARK = `
  <circle cx="9" cy="9" r="8" fill="${PIN_COLORS.night.fill}" stroke="${PIN_OUTLINE_COLOR}" stroke-width="1.5"/>
  <circle cx="9" cy="9" r="4.4" fill="${PIN_OUTLINE_COLOR}"/>
  <circle cx="11.2" cy="7.2" r="3.8" fill="${PIN_COLORS.night.fill}"/>`;

const NO_ENTRY_MARK = `
  <circle cx="9" cy="9" r="8" fill="${PIN_COLORS.poor.fill}" stroke="${PIN_OUTLINE_COLOR}" stroke-width="1.5"/>
  <path d="M4.8 9h8.4" stroke="${PIN_OUTLINE_COLOR}" stroke-width="2.6"/>`;

const TONE_MARKS: Partial<Record<string, string>> = { night: MOON_MARK, closed: NO_ENTRY_MARK };

/** Points north, so `icon-rotate` is the bearing towards which the wind blows. */
const WIND_ARROW = `
  <path d="M13 2.5 19.2 13 14.6 11.8V23H11.4V11.8L6.8 13Z" fill="${WIND_ARROW_COLOR}"
    stroke="${PIN_OUTLINE_COLOR}" stroke-width="2.6" stroke-linejoin="round" paint-order="stroke"/>`;

function drawPin(fillColor: string): string {
  return `
    <filter id="shadow" x="-20%" y="-20%" width="140%" height="140%"><feGaussianBlur stdDeviation="1.2"/></filter>
    <circle cx="22" cy="23" r="17.5" opacity="0.35" filter="url(#shadow)"/>
    <circle cx="22" cy="22" r="16.5" fill="${fillColor}" stroke="${PIN_OUTLINE_COLOR}" stroke-width="2"/>`;
}

function drawMark(mark: string, x: number): string {
  return `<svg x="${x}" width="${MARK_SIZE}" height="${MARK_SIZE}" viewBox="0 0 18 18">${mark}</svg>`;
}

function renderIcon(name: string, size: number, body: string): OutputFile {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${size}" height="${size}">${body}</svg>`;
  const renderer = new Resvg(svg, {
    fitTo: { mode: 'zoom', value: ICON_PIXEL_RATIO },
    font: { loadSystemFonts: false },
  });
  return { path: `assets/map/icons/${name}.png`, content: renderer.render().asPng() };
}

/** Marks are part of the pin's image, so label collision can never show a score without its mark. */
export function buildMapIcons(): OutputFile[] {
  const pins = Object.entries(PIN_COLORS).flatMap(([tone, { fill }]) => {
    const pin = drawPin(fill) + drawMark(TONE_MARKS[tone] ?? '', 0);
    return [
      renderIcon(tone, PIN_SIZE, pin),
      renderIcon(`${tone}-hazard`, PIN_SIZE, pin + drawMark(HAZARD_MARK, PIN_SIZE - MARK_SIZE)),
    ];
  });
  return [...pins, renderIcon('wind-arrow', ARROW_SIZE, WIND_ARROW)];
}
