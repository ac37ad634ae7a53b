/** The mark: the sun on a dead calm horizon, whose reflection tapers into the tail of a fish. */

const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;
const HORIZON_Y = 420;
const SUN_RADIUS = 240;
const RIPPLE_HEIGHT = 44;
const RIPPLE_GAP = 20;
const RIPPLE_WIDTHS = [464, 372, 244];

const TAIL_PATH = `M ${CENTER - 44} 632 h 88 c 16 0 20 12 14 24 c -8 16 -4 30 14 42
  c 58 34 110 82 132 148 c 4 12 -4 18 -14 12 c -54 -32 -132 -34 -190 -84
  c -58 50 -136 52 -190 84 c -10 6 -18 0 -14 -12 c 22 -66 74 -114 132 -148
  c 18 -12 22 -26 14 -42 c -6 -12 -2 -24 14 -24 z`;

function drawGradient(id: string, topY: number, bottomY: number, colors: string[]): string {
  const stops = colors.map(
    (color, index) => `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x1="0" x2="0" y1="${topY}" y2="${bottomY}">
    ${stops.join('')}</linearGradient>`;
}

const GRADIENTS = [
  drawGradient('sky', 0, HORIZON_Y, ['#0073ad', '#1e94cf', '#6cc6ee']),
  drawGradient('sea', HORIZON_Y, CANVAS_SIZE, ['#07568a', '#0b2f4f', '#081d33']),
  drawGradient('sun', HORIZON_Y - SUN_RADIUS, HORIZON_Y, ['#ffffff', '#fff3d6']),
  drawGradient('reflection', HORIZON_Y, 860, ['#fff8e7', '#b5e3fa', '#4dabf7']),
].join('');

/** Overflows the canvas, so that it still fills an icon that scales it down. */
export function drawBackground(): string {
  const bounds = `x="${-CANVAS_SIZE}" width="${3 * CANVAS_SIZE}" height="${2 * CANVAS_SIZE}"`;
  return `<rect ${bounds} y="${-CANVAS_SIZE}" fill="url(#sky)"/><rect ${bounds} y="${HORIZON_Y}" fill="url(#sea)"/>`;
}

/** With `flatColor` the mark is a silhouette, which Android tints. */
export function drawMark(flatColor?: string): string {
  const sunPath = `M ${CENTER - SUN_RADIUS} ${HORIZON_Y} a ${SUN_RADIUS} ${SUN_RADIUS} 0 0 1 ${2 * SUN_RADIUS} 0 z`;
  const ripples = RIPPLE_WIDTHS.map((width, index) => {
    const y = HORIZON_Y + RIPPLE_GAP + index * (RIPPLE_HEIGHT + RIPPLE_GAP);
    return `<rect x="${CENTER - width / 2}" y="${y}" width="${width}" height="${RIPPLE_HEIGHT}" rx="${RIPPLE_HEIGHT / 2}"/>`;
  });
  return `<path d="${sunPath}" fill="${flatColor ?? 'url(#sun)'}"/>
    <g fill="${flatColor ?? 'url(#reflection)'}">${ripples.join('')}<path d="${TAIL_PATH}"/></g>`;
}

/** `scale` applies about the centre. `cornerRatio` is the corner radius as a fraction of the side. */
export function buildIconSvg(content: string, scale: number, cornerRatio = 0): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    <defs>
      ${GRADIENTS}
      <clipPath id="outline"><rect width="100%" height="100%" rx="${cornerRatio * CANVAS_SIZE}"/></clipPath>
    </defs>
    <g clip-path="url(#outline)">
      <g transform="translate(${CENTER} ${CENTER}) scale(${scale}) translate(${-CENTER} ${-CENTER})">${content}</g>
    </g>
  </svg>`;
}
