import fc from 'fast-check';
import Papa from 'papaparse';

import { findSpecies } from '../../../src/data/species/speciesCatalog';
import type { Catch } from '../../../src/lib/catches/catch';
import { serializeCatchCsv } from '../../../src/lib/catches/catchCsv';
import { buildCatchListFixture } from '../../support/buildCatchFixture';

const POSITION = { lat: 34.98512, lon: 34.07843 };

function serializeFixtures(overridesList: Partial<Catch>[], includesCoordinates = false): string {
  return serializeCatchCsv(buildCatchListFixture(overridesList), {
    includesCoordinates,
    findSpecies,
    getSpotName: (record) => record.spotName?.en ?? null,
  });
}

function parseRows(csv: string) {
  return Papa.parse<Record<string, string>>(csv, { header: true, delimiter: ',', newline: '\r\n' }).data;
}

describe('serializeCatchCsv', () => {
  it('writes a byte order mark, a header and one row a catch, oldest first', () => {
    const csv = serializeFixtures([
      { lengthMm: 215, sizeVerdict: 'undersize', spotName: { en: 'Zygi', el: 'Ζύγι' } },
      { weightGrams: 1250, isWeightEstimated: true, note: 'Στη "ξέρα", 12 μ.\nθολά' },
    ]);
    expect(csv.split('\r\n')).toEqual([
      '\uFEFFdate,time,species,species_greek,species_latin,length_cm,weight_kg,weight_estimated,minimum_cm,size_verdict,warnings,spot,note',
      '2027-07-10,08:00,White seabream,Σαργός,Diplodus sargus,21.5,0.5,no,23,undersize,,Zygi,',
      '2027-07-10,08:00,White seabream,Σαργός,Diplodus sargus,30,1.25,yes,23,ok,,,"Στη ""ξέρα"", 12 μ.\nθολά"',
    ]);
  });

  it.each(['=1+1', '+357', '-5 m', '@home', '=SUM(A1)\nsecond line', ' =1+1'])(
    'escapes the formula %j',
    (note) => {
      expect(parseRows(serializeFixtures([{ note }]))[0].note).toBe(`'${note}`);
    },
  );

  it('escapes a spot name and an unlisted species id in every row', () => {
    const overrides = { speciesId: '@a,b', spotName: { en: '=Reef, "north"', el: '' } };
    const expectedRow = { species: "'@a,b", spot: `'=Reef, "north"` };
    expect(parseRows(serializeFixtures([overrides, overrides]))).toMatchObject([expectedRow, expectedRow]);
  });

  it('omits coordinates by default', () => {
    expect(serializeFixtures([{ position: POSITION }])).not.toMatch(/latitude|34\./);
  });

  it('includes coordinates on request', () => {
    const [row] = parseRows(serializeFixtures([{ position: POSITION }], true));
    expect(row).toMatchObject({ latitude: '34.98512', longitude: '34.07843' });
  });

  it('exports a species that is not in the guide under its id', () => {
    const [row] = parseRows(serializeFixtures([{ speciesId: 'boops-boops' }]));
    expect(row).toMatchObject({ species: 'boops-boops', warnings: 'unlisted_species' });
  });

  it('round-trips any note', () => {
    const noteArbitrary = fc.string({ unit: fc.constantFrom(...'aψ🐟",;=\n\r ') }).map((text) => `a${text}`);
    fc.assert(
      fc.property(noteArbitrary, (note) => {
        expect(parseRows(serializeFixtures([{ note }, {}])).map((row) => row.note)).toEqual([note, '']);
      }),
      { seed: 1 },
    );
  });
});
