import { findSpecies } from '../../../src/data/species/speciesCatalog';
import { getTakeStatus } from '../../../src/lib/species/takeStatus';

function getStatusAt(speciesId: string, isoTime: string) {
  return getTakeStatus(findSpecies(speciesId)!, Date.parse(isoTime));
}

describe('getTakeStatus', () => {
  it.each([
    ['thunnus-thynnus', 'protected'],
    ['palinurus-elephas', 'spearingUnconfirmed'],
    ['diplodus-sargus', 'minimumSize'],
    ['sarpa-salpa', 'noMinimum'],
  ])('gives %s the status %s', (speciesId, expectedStatus) => {
    expect(getStatusAt(speciesId, '2027-07-10T06:00Z')).toBe(expectedStatus);
  });

  it.each([
    ['thunnus-alalunga', '2027-09-30T23:59+03:00', 'noMinimum'],
    ['thunnus-alalunga', '2027-10-01T00:00+03:00', 'closedSeason'],
    ['thunnus-alalunga', '2027-03-15T12:00+02:00', 'closedSeason'],
    ['coryphaena-hippurus', '2027-08-14T23:59+03:00', 'closedSeason'],
    ['coryphaena-hippurus', '2027-08-15T00:00+03:00', 'noMinimum'],
  ])('judges the season of %s at %s as %s', (speciesId, isoTime, expectedStatus) => {
    expect(getStatusAt(speciesId, isoTime)).toBe(expectedStatus);
  });
});
