import { findSpecies } from '../../../src/data/species/speciesCatalog';
import { checkSize, recheckSize } from '../../../src/lib/catches/sizeVerdict';

const GILTHEAD = findSpecies('sparus-aurata')!;

describe('checkSize', () => {
  it.each([
    [199, 'undersize'],
    [200, 'ok'],
  ])('judges %d mm against a 20 cm minimum as %s', (lengthMm, sizeVerdict) => {
    expect(checkSize(GILTHEAD, lengthMm)).toEqual({ sizeVerdict, minSizeMm: 200 });
  });

  it('gives protection precedence over size', () => {
    expect(checkSize({ ...GILTHEAD, isProtected: true }, 100).sizeVerdict).toBe('protected');
  });

  it('reports a species without a minimum', () => {
    expect(checkSize(findSpecies('pterois-miles')!, 50).sizeVerdict).toBe('no_minimum');
  });
});

describe('recheckSize', () => {
  it('applies the stored minimum to an edited length', () => {
    expect(recheckSize({ sizeVerdict: 'ok', minSizeMm: 200 }, 150).sizeVerdict).toBe('undersize');
  });

  it('keeps a stored protection', () => {
    expect(recheckSize({ sizeVerdict: 'protected', minSizeMm: null }, 150).sizeVerdict).toBe('protected');
  });
});
