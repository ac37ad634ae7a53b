import { formatPhoneNumber } from '../../../src/lib/emergency/phoneNumber';

describe('formatPhoneNumber', () => {
  it('groups a Cyprus number with no-break spaces', () => {
    expect(formatPhoneNumber('+35724643005')).toBe('+357\u00a024\u00a0643\u00a0005');
  });

  it('groups a North American number', () => {
    expect(formatPhoneNumber('+19196849111')).toBe('+1\u00a0919\u00a0684\u00a09111');
  });

  it.each(['112', '1441', '+390642115685'])('returns %s unchanged', (phone) => {
    expect(formatPhoneNumber(phone)).toBe(phone);
  });
});
