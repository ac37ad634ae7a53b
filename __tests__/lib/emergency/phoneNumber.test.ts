import { formatPhoneNumber } from '../../../src/lib/emergency/phoneNumber';

describe('formatPhoneNumber', () => {
  it('groups a Cyprus number with no-break spaces', () => {
    expect(formatPhoneNumber('+35724643005')).toBe('+357\u00a024\u00a0643\u00a0005');
  });

  it('groups a North American number', () => {
    expect(formatPhoneNumber('+19196849111')).toBe('+1\u00a0919\u00a0684\u00a09111');
  });

  it('groups a Rome number', () => {
    expect(formatPhoneNumber('+390642115685')).toBe('+39\u00a006\u00a04211\u00a05685');
  });

  it.each(['112', '1441', '199'])('returns %s unchanged', (phone) => {
    expect(formatPhoneNumber(phone)).toBe(phone);
  });
});
