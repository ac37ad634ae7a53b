import { groupLayers } from '../../drawing/compositing';
import { createRange, translatePoints, type Point } from '../../drawing/geometry';
import { createRidges, drawReliefPart } from '../../drawing/lighting/relief';
import type { Markup } from '../../drawing/svg';
import { drawPatches, type BodyFrame } from './bodyFrame';
import type { RayDefinition } from './rayDefinition';

const GILL_SLIT_COUNT = 5;

export function drawUnderside(
  { underside, pelvicFin, colors }: RayDefinition,
  frame: BodyFrame,
  body: readonly Point[],
): Markup {
  if (!underside) return '';
  const { firstPath, step, width } = underside.gillSlits;
  const gillSlits = createRange(GILL_SLIT_COUNT, 0, GILL_SLIT_COUNT - 1).flatMap((index) =>
    frame.projectPair(translatePoints(firstPath, [step[0] * index, step[1] * index])),
  );
  const mouth = frame.projectPoints(underside.mouth);
  const style = { color: underside.color, outlineColor: colors.outline, heightScale: 0.4, grainOpacity: 0.1 };
  return groupLayers({ transform: underside.transform }, [
    ...frame.projectShape(pelvicFin).map((fin) => drawReliefPart(fin, style)),
    drawReliefPart(body, {
      ...style,
      forms: [createRidges([mouth], 28, 0.6, 4)],
      markings: [{ kind: 'custom', draw: () => drawPatches(underside.patches, frame) }],
      overlays: [
        { kind: 'ribbons', paths: [mouth, ...gillSlits], width, color: colors.shadow, opacity: 0.65 },
      ],
      fadeRegion: underside.fadeRegion,
    }),
  ]);
}
