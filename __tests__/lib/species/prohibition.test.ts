import { findSpecies } from '../../../src/data/species/speciesCatalog';
import { findProhibition } from '../../../src/lib/species/prohibition';

function findProhibitionAt(speciesId: string, isoTime: string) {
  return findProhibition(findSpecies(speciesId)!, Date.parse(isoTime));
}

describe('findProhibition', () => {
  it.each([
    ['thunnus-thynnus', 'protected'],
    ['palinurus-elephas', 'spearingUnconfirmed'],
    ['diplodus-sargus', null],
  ])('gives %s the prohibition %s', (speciesId, expectedProhibition) => {
    expect(findProhibitionAt(speciesId, '2027-07-10T06:00Z')).toBe(expectedProhibition);
  });

  it.each([
    ['thunnus-alalunga', '2027-09-30T23:59+03:00', null],
    ['thunnus-alalunga', '2027-10-01T00:00+03:00', 'closedSeason'],
    ['thunnus-alalunga', '2027-03-15T12:00+02:00', 'closedSeason'],
    ['coryphaena-hippurus', '2027-08-14T23:59+03:00', 'closedSeason'],
    ['coryphaena-hippurus', '2027-08-15T00:00+03:00', null],
  ])('judges the season of %s at %s as %s', (speciesId, isoTime, expectedProhibition) => {
    expect(findProhibitionAt(speciesId, isoTime)).toBe(expectedProhibition);
  });
});
