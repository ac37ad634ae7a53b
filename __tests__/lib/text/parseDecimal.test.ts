import fc from 'fast-check';

import { parseDecimal } from '../../../src/lib/text/parseDecimal';

const SEED = 20270109;

describe('parseDecimal', () => {
  it.each([
    ['3,5', 3.5],
    ['3.5', 3.5],
    [' 3.5 ', 3.5],
    ['\u00a03,5\n', 3.5],
    [',5', 0.5],
    ['3.', 3],
    ['007', 7],
    ['1,250', 1.25],
  ])('parses %j as %d', (text, expectedValue) => {
    expect(parseDecimal(text)).toBe(expectedValue);
  });

  it.each(['', ' ', '.', '1,2,3', '1.234,5', '3kg5', '3 5', '-1', '1e3', '0x10', 'Infinity'])(
    'rejects %j',
    (text) => {
      expect(parseDecimal(text)).toBeNull();
    },
  );

  it('rejects a number that overflows a double', () => {
    expect(parseDecimal('9'.repeat(400))).toBeNull();
  });

  it('parses any number of thousandths with either separator', () => {
    fc.assert(
      fc.property(fc.nat(1_000_000), fc.constantFrom('.', ','), (thousandths, separator) => {
        const text = (thousandths / 1000).toFixed(3).replace('.', separator);
        expect(parseDecimal(text)).toBe(thousandths / 1000);
      }),
      { seed: SEED },
    );
  });

  it('returns null or a finite, non-negative number for any text', () => {
    const keypadText = fc.string({ unit: fc.constantFrom(...'0123456789.,- e') });
    fc.assert(
      fc.property(fc.oneof(keypadText, fc.string({ unit: 'binary' })), (text) => {
        const value = parseDecimal(text);
        expect(value === null || (Number.isFinite(value) && value >= 0)).toBe(true);
      }),
      { seed: SEED, numRuns: 1000 },
    );
  });
});
