import { HAZARD_WAVE_HEIGHT_M } from './hazards';

export type SeaState = 'flat' | 'slight' | 'choppy' | 'rough';

/** Describes the wave height as a swimmer meets it. `rough` starts where waves become a hazard. */
export function classifySeaState(waveHeightM: number): SeaState {
  if (waveHeightM <= 0.3) return 'flat';
  if (waveHeightM <= 0.7) return 'slight';
  return waveHeightM <= HAZARD_WAVE_HEIGHT_M ? 'choppy' : 'rough';
}
