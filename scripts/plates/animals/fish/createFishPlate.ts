import type { Markup } from '../../drawing/svg';
import type { Plate } from '../../plate';
import { drawAppendage, drawScutes } from './appendages';
import { drawBody } from './body';
import { buildBodyGeometry } from './bodyGeometry';
import type { FishDefinition } from './fishDefinition';
import { drawEyeAndNostrils } from './head';
import { drawMedianFins } from './medianFins';
import { drawJaws, drawMouthInterior } from './mouth';
import { drawFarPelvicFin, drawPairedFins } from './pairedFins';

function drawFish(fish: FishDefinition): Markup[] {
  const { palette, appendages = [] } = fish;
  const geometry = buildBodyGeometry(fish);
  const rearAppendages = appendages.filter((appendage) => appendage.isBehindBody);
  const frontAppendages = appendages.filter((appendage) => !appendage.isBehindBody);
  return [
    ...(fish.drawBackground?.(geometry.profile) ?? []),
    ...rearAppendages.map((appendage) => drawAppendage(appendage, palette, geometry.outline)),
    drawFarPelvicFin(fish),
    drawMedianFins(fish, geometry),
    drawMouthInterior(fish.mouth, geometry),
    drawBody(fish, geometry),
    fish.scutes ? drawScutes(fish.scutes, palette) : '',
    drawJaws(fish.mouth, palette, geometry),
    drawEyeAndNostrils(fish.head, palette),
    drawPairedFins(fish, geometry),
    ...frontAppendages.map((appendage) => drawAppendage(appendage, palette, geometry.outline)),
    ...(fish.drawForeground?.(geometry.profile) ?? []),
  ];
}

export function createFishPlate(fish: FishDefinition): Plate {
  return { draw: () => drawFish(fish) };
}
