import { clipLayers } from '../../drawing/compositing';
import { drawEye } from '../../drawing/eye';
import { createRange, interpolatePoint, transformPoints, type Point } from '../../drawing/geometry';
import { drawRibbons } from '../../drawing/ribbon';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createSampler } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import type { BodyFrame } from './bodyFrame';
import type { RayDefinition } from './rayDefinition';

/** In eye radii. The eye looks sideways, so from above the lid covers its inner part. */
const EYE_OPENING = '-1.02,-0.3 -0.72,0.68 0,0.98 0.72,0.68 1.02,-0.3 0,-0.46';
const EYELID = '-1.2,-0.1 -0.8,-0.42 0,-0.48 0.8,-0.42 1.2,-0.1';
const EYELID_FOLD = '-1.4,-0.5 0,-1.02 1.4,-0.5';

export function drawRayEyes({ eye, colors }: RayDefinition, frame: BodyFrame): Markup {
  const { center, radius } = eye;
  const scalePoints = (points: string): Point[] => transformPoints(points, center, radius);
  const openings = frame.projectShape({ outline: scalePoints(EYE_OPENING) });
  return [
    strokePolylines(openings, { color: colors.shadow, width: radius * 0.3, opacity: 0.6, blur: 1 }),
    ...frame
      .projectPair([center])
      .map(([eyeCenter], index) =>
        clipLayers(openings[index], [
          drawEye({ ...eye, center: eyeCenter, pupilScale: [0.74, 0.5] }, colors.shadow),
        ]),
      ),
    drawRibbons(frame.projectPair(scalePoints(EYELID)), { color: colors.shadow, width: radius * 0.22 }),
    drawRibbons(frame.projectPair(scalePoints(EYELID_FOLD)), {
      color: colors.highlight,
      width: radius * 0.2,
      opacity: 0.4,
      blur: 0.7,
    }),
  ].join('');
}

export function drawSpiracles({ spiracle, colors }: RayDefinition, frame: BodyFrame): Markup {
  const { papillaCount = 0 } = spiracle;
  return frame
    .projectShape(spiracle)
    .flatMap((opening) => {
      const rim = createSampler(opening);
      const papillae = createRange(papillaCount, 0, 1 - 1 / papillaCount).map((fraction) => [
        rim(fraction),
        interpolatePoint(rim(fraction), rim((fraction + 0.5) % 1), 0.27),
      ]);
      return [
        strokePolylines([opening], { color: colors.highlight, width: 4, opacity: 0.25, blur: 1.2 }),
        fillPolygons([opening], { color: colors.shadow, opacity: 0.9, blur: 0.7 }),
        clipLayers(opening, [
          drawRibbons([[rim(0.3), rim(0.45), rim(0.6), rim(0.75)]], {
            color: colors.skin,
            width: 11,
            opacity: 0.6,
            blur: 2.5,
          }),
        ]),
        drawRibbons(papillae, { color: colors.skin, width: [5, 3, 1], opacity: 0.85, blur: 0.5 }),
      ];
    })
    .join('');
}
