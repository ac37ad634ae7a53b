import { clipLayers } from '../../drawing/compositing';
import { createRange, type Point, type PointList } from '../../drawing/geometry';
import type { Color } from '../../drawing/gradients';
import { drawMaterialPart, type Material } from '../../drawing/lighting/material';
import { createRandom } from '../../drawing/random';
import { drawRibbons } from '../../drawing/ribbon';
import { buildEllipse, fillPolygons, strokePolylines } from '../../drawing/shapes';
import { createArc, type Sampler } from '../../drawing/spline';
import type { Markup } from '../../drawing/svg';
import { buildAxialLine, buildCrossLine, buildEndCaps, createTube, type Tube } from '../../drawing/tube';

interface Lip {
  /** Runs from the siphonal canal towards the spire. */
  path: PointList;
  widths: readonly number[];
  material: Material;
  ridgeCount: number;
}

export interface Aperture {
  innerLip: Lip;
  outerLip: Lip;
  interiorColor: Color;
  throatColor: string;
  ridgeColor: string;
  blotchColor: string;
}

const TOOTH_PAIR_OFFSETS = [-0.007, 0.007];

function drawInterior(aperture: Aperture, innerLip: Tube, outerLip: Tube): Markup {
  const innerEdge = buildAxialLine(innerLip, 0);
  const outline = [...innerEdge, ...buildAxialLine(outerLip, 0, 1, 0)];
  const buildGrooves = (shift: number): Sampler[] =>
    createRange(aperture.outerLip.ridgeCount, 0.1 + shift, 0.94 + shift).map((fraction) =>
      createArc(innerLip.getPoint(fraction, 0), outerLip.getPoint(fraction, 0), 0.08),
    );
  return clipLayers(outline, [
    fillPolygons([outline], { color: aperture.interiorColor }),
    drawRibbons(buildGrooves(0), { color: aperture.throatColor, width: [2, 10], opacity: 0.26, blur: 3 }),
    drawRibbons(buildGrooves(0.03), { color: '#fff', width: [0, 0, 6, 12, 4], opacity: 0.22, blur: 3.5 }),
    drawRibbons(buildGrooves(0), {
      color: aperture.blotchColor,
      width: [0, 0, 0, 0, 6, 44],
      opacity: 0.7,
      blur: 4,
    }),
    strokePolylines([innerEdge], { color: aperture.throatColor, width: 150, opacity: 0.92, blur: 28 }),
  ]);
}

function drawInnerLip({ innerLip, ridgeColor }: Aperture, tube: Tube): Markup {
  const random = createRandom(innerLip.widths);
  const ridges = createRange(innerLip.ridgeCount, 0.08, 0.95).map((fraction) =>
    createRange(6, -1.5, random(0.6, 1.1)).map((offset): Point =>
      tube.getPoint(fraction + offset * 0.01 + random(-0.002, 0.002), offset),
    ),
  );
  return drawMaterialPart([tube.outline, ...buildEndCaps(tube)], innerLip.material, [
    strokePolylines([buildAxialLine(tube, 1)], { color: '#c8783c', width: 14, blur: 3 }),
    drawRibbons(ridges, { color: ridgeColor, width: [4.6, 4.6, 4, 3.4, 1], opacity: 0.92, blur: 0.5 }),
  ]);
}

function drawOuterLip({ outerLip, ridgeColor, blotchColor }: Aperture, tube: Tube): Markup {
  const fractions = createRange(outerLip.ridgeCount, 0.1, 0.94);
  const scallops = fractions.map((fraction) =>
    buildEllipse(tube.getPoint(fraction, -0.42), tube.getWidth(fraction) * 0.4),
  );
  const teeth = fractions.flatMap((fraction) =>
    TOOTH_PAIR_OFFSETS.map((offset) => buildCrossLine(tube, fraction + offset, 0).slice(4)),
  );
  return drawMaterialPart([tube.outline, ...buildEndCaps(tube), ...scallops], outerLip.material, [
    drawRibbons(
      fractions.map((fraction) => [tube.getPoint(fraction, -1.4), tube.getPoint(fraction, 1.2)]),
      { color: blotchColor, width: [12, 24, 30, 30], opacity: 0.92, blur: 2.5, distortion: 'rough' },
    ),
    fillPolygons(
      [0, 1].map((fraction) => buildEllipse(tube.getPoint(fraction, 0), 28)),
      { color: outerLip.material.shadowColor, blur: 14 },
    ),
    drawRibbons(teeth, { color: ridgeColor, width: [0, 4, 5, 4.5], blur: 0.6 }),
  ]);
}

export function drawAperture(aperture: Aperture): Markup[] {
  const [innerLip, outerLip] = [aperture.innerLip, aperture.outerLip].map(({ path, widths }) =>
    createTube(path, widths),
  );
  return [
    drawInterior(aperture, innerLip, outerLip),
    drawInnerLip(aperture, innerLip),
    drawOuterLip(aperture, outerLip),
  ];
}
