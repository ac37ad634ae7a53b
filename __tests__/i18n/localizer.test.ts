import { createLocalizer } from '../../src/i18n/localizer';
import { DEFAULT_SETTINGS, type Settings } from '../../src/lib/settings/settings';

function buildLocalizer(settings: Partial<Settings> = {}) {
  return createLocalizer({ ...DEFAULT_SETTINGS, ...settings }, 'en');
}

describe('quantities', () => {
  it.each([
    ['formatWaveHeight', 0.44, {}, '0.4 m'],
    ['formatWaveHeight', 0.44, { language: 'el' }, '0,4 m'],
    ['formatWaveHeight', 1, { units: 'imperial' }, '3.3 ft'],
    ['formatDistance', 184, {}, '180 m'],
    ['formatDistance', 996, {}, '1 km'],
    ['formatDistance', 2940, {}, '2.9 km'],
    ['formatDistance', 32_187, { units: 'imperial' }, '20 mi'],
    ['formatTemperature', -0.2, {}, '0 °C'],
    ['formatTemperature', 25, { units: 'imperial' }, '77 °F'],
    ['formatWindSpeed', 37, { windUnit: 'knots' }, '20 kn'],
    ['formatWindSpeed', 37, { windUnit: 'beaufort' }, '5 Bft'],
    ['formatCurrentSpeed', 1.2, { windUnit: 'beaufort' }, '1.2 km/h'],
    ['formatWeight', 5001, {}, '5.001 kg'],
    ['formatWeight', 5000, { units: 'imperial' }, '11.02 lb'],
    ['formatFishLength', 450, { units: 'imperial' }, '17.75 in'],
  ] as const)('%s(%d) with %j is %s', (formatterName, value, settings, expectedText) => {
    expect(buildLocalizer(settings)[formatterName](value)).toBe(expectedText.replace(' ', '\u00a0'));
  });
});

describe('dates', () => {
  it('use the Cyprus calendar day', () => {
    expect(buildLocalizer().formatLongDate(Date.parse('2027-09-23T21:30:00Z'))).toBe('Friday 24 September');
  });

  it('use the Greek genitive month', () => {
    expect(buildLocalizer({ language: 'el' }).formatFullDate(Date.parse('2027-09-24T10:00:00Z'))).toBe(
      '24 Σεπτεμβρίου 2027',
    );
  });

  it('describe a season', () => {
    expect(buildLocalizer().formatSeason({ start: '06-01', end: '09-30' })).toBe('1 Jun – 30 Sep');
  });
});
