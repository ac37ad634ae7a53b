import { findZone } from '../../src/data/zones/zones';
import { describeGpsCheck } from '../../src/i18n/describeGpsCheck';
import { createLocalizer } from '../../src/i18n/localizer';
import type { GpsCheck } from '../../src/lib/zones/gpsCheck';
import { SETTINGS_DOCUMENT } from '../../src/storage/settingsDocument';

const localizer = createLocalizer(SETTINGS_DOCUMENT.defaultValue, 'el');
const zone = findZone('zenobia')!;

describe('describeGpsCheck in Greek', () => {
  it.each<[GpsCheck, string]>([
    [{ state: 'no_access', access: 'denied' }, 'Ενεργοποιήστε την τοποθεσία για έλεγχο GPS'],
    [{ state: 'near_zone', zone, distanceM: 100, direction: 'n' }, 'Κοντά σε ζώνη υφάλου ή ναυαγίου'],
    [{ state: 'no_zone_data' }, 'Χωρίς δεδομένα ζωνών για αυτή την ακτή'],
  ])('gives the headline of check %#', (check, expectedHeadline) => {
    expect(describeGpsCheck(check, localizer).headline).toBe(expectedHeadline);
  });

  it('prohibits fishing within the buoyed area', () => {
    const { detail } = describeGpsCheck({ state: 'near_beach', distanceM: 100, direction: 'n' }, localizer);
    expect(detail).toContain('εντός της ζώνης με τις σημαδούρες');
  });
});

describe('Greek texts for missing permissions', () => {
  it.each([
    ['gps.accessHint.denied', 'για την εφαρμογή Bounatsa'],
    ['trip.problems.summary', 'Ανενεργές προειδοποιήσεις'],
  ] as const)('%s contains "%s"', (key, expectedText) => {
    expect(localizer.t(key)).toContain(expectedText);
  });
});
