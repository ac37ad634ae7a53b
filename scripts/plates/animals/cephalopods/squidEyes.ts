import { groupLayers } from '../../drawing/compositing';
import { drawEye } from '../../drawing/eye';
import type { Point } from '../../drawing/geometry';
import { drawRibbon } from '../../drawing/ribbon';
import { createArc } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';

interface SquidEyes {
  centers: readonly [upper: Point, lower: Point];
  radius: number;
  /** The iridescent patch on the dorsal side of each eyeball. */
  patch: { color: string; highlightColor: string; width: number };
}

/** The eyes face sideways, so a dorsal view compresses them. */
const FORESHORTENING = 0.52;

export function drawSquidEyes({ centers, radius, patch }: SquidEyes): Markup {
  return centers
    .flatMap(([x, y], index) => {
      const medialSign = index === 0 ? 1 : -1;
      const patchY = y + medialSign * radius * 0.22;
      const arc = createArc([x - radius * 1.25, patchY], [x + radius * 1.25, patchY], -medialSign * 0.52);
      const transform = `translate(0 ${y * (1 - FORESHORTENING)}) scale(1 ${FORESHORTENING})`;
      return [
        drawRibbon(arc, { color: patch.color, width: patch.width, opacity: 0.8, blur: 4 }),
        drawRibbon(arc, {
          color: patch.highlightColor,
          width: patch.width * 0.3,
          opacity: 0.6,
          blur: 1.6,
          distortion: 'rough',
        }),
        groupLayers({ transform }, [
          drawEye({ center: [x, y], radius, irisColor: '#cfd0b8', pupilScale: [0.68, 0.68] }, '#3a2a2c'),
        ]),
      ];
    })
    .join('');
}
