import type { Plate } from '../../plate';
import { drawAperture } from './aperture';
import type { GastropodDefinition } from './gastropodDefinition';
import { drawWhorl } from './whorl';

export function createGastropodPlate({ whorlGroups, aperture }: GastropodDefinition): Plate {
  return {
    draw: () => [
      ...whorlGroups.flatMap(({ whorls, style }) => whorls.map((whorl) => drawWhorl(whorl, style))),
      ...drawAperture(aperture),
    ],
  };
}
