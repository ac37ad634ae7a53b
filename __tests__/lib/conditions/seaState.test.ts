import { classifySeaState } from '../../../src/lib/conditions/seaState';

describe('classifySeaState', () => {
  it.each([
    [0.3, 'flat'],
    [0.31, 'slight'],
    [0.71, 'choppy'],
    [1.5, 'choppy'],
    [1.51, 'rough'],
  ])('classifies %d m as %s', (waveHeightM, expectedState) => {
    expect(classifySeaState(waveHeightM)).toBe(expectedState);
  });
});
