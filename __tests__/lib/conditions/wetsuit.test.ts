import { suggestWetsuit } from '../../../src/lib/conditions/wetsuit';

describe('suggestWetsuit', () => {
  it.each([
    [26, 1.5, 3],
    [25.9, 3, 5],
    [22, 3, 5],
    [21.9, 5, 7],
    [18, 5, 7],
    [17.9, 7, null],
  ])('at %d °C starts from %d mm', (seaTempC, minMm, maxMm) => {
    expect(suggestWetsuit(seaTempC)).toEqual({ minMm, maxMm });
  });
});
