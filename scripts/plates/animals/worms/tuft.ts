import { createRange, getPolarPoint, type Point } from '../../drawing/geometry';
import type { Color } from '../../drawing/gradients';
import type { Random } from '../../drawing/random';
import { fillPolygons, strokePolylines } from '../../drawing/shapes';
import type { Markup } from '../../drawing/svg';
import { getNormalDeg, type Tube } from '../../drawing/tube';

/** A bundle of bristles, or a gill when `isBranched`. */
export interface TuftStyle {
  /** Position across the body: 0 on the midline, 1 on the edge. */
  offset: number;
  /** A fraction of the body width. */
  length: number;
  spreadDeg: number;
  filamentCount: number;
  filamentWidth: number;
  isBranched: boolean;
  colors: readonly [base: string, middle: string, tip: string];
  edgeColor: string;
}

const REARWARD_SWEEP_DEG = 12;

function buildFilament(base: Point, length: number, angleDeg: number, width: number): Point[] {
  const middle = getPolarPoint(base, length * 0.62, angleDeg);
  return [
    base,
    getPolarPoint(middle, width / 2, angleDeg - 90),
    getPolarPoint(base, length, angleDeg),
    getPolarPoint(middle, width / 2, angleDeg + 90),
    base,
  ];
}

/** `sideSign` is the sign of the offset across `body`. */
export function drawTuft(
  body: Tube,
  fraction: number,
  sideSign: number,
  style: TuftStyle,
  random: Random,
): Markup {
  const { spreadDeg, filamentWidth, colors } = style;
  const base = body.getPoint(fraction, sideSign * style.offset);
  const outwardDeg = getNormalDeg(body, fraction) + 90 - sideSign * (90 - REARWARD_SWEEP_DEG) + random(-6, 6);
  const length = body.getWidth(fraction) * style.length * random(0.88, 1.1);
  const filaments = createRange(style.filamentCount, outwardDeg - spreadDeg, outwardDeg + spreadDeg).flatMap(
    (angleDeg) => {
      const branchOffsetsDeg = style.isBranched ? [-38, 38] : [];
      const branches = branchOffsetsDeg.map((offsetDeg) =>
        buildFilament(
          getPolarPoint(base, length * random(0.4, 0.7), angleDeg),
          length / 2,
          angleDeg + offsetDeg,
          filamentWidth,
        ),
      );
      return [buildFilament(base, length * random(0.7, 1), angleDeg, filamentWidth), ...branches];
    },
  );
  const color: Color = {
    center: base,
    radius: length,
    stops: [
      [0.1, colors[0]],
      [0.5, colors[1]],
      [1, colors[2]],
    ],
  };
  return (
    strokePolylines(filaments, { color: style.edgeColor, width: 0.7 }) + fillPolygons(filaments, { color })
  );
}
