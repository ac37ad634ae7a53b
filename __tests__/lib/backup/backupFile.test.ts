import fc from 'fast-check';

import { parseBackup, serializeBackup, type UserData } from '../../../src/lib/backup/backupFile';
import { buildCatchListFixture } from '../../support/buildCatchFixture';
import backupVersion1 from './fixtures/backupVersion1.json';

const DATA = backupVersion1.data as UserData;
const TEXT = JSON.stringify(backupVersion1);
const PROPERTY_OPTIONS = { seed: 1, numRuns: 500 };

describe('parseBackup', () => {
  it('opens the committed version 1 fixture with every field intact', () => {
    expect(parseBackup(TEXT).backup).toEqual({ createdAt: '2027-01-09T10:30:00.000Z', data: DATA });
  });

  it('opens a file that an editor saved with a byte order mark, indentation and CRLF', () => {
    const editedText = `\uFEFF${JSON.stringify(backupVersion1, null, '\t')}\n`.replaceAll('\n', '\r\n');
    expect(parseBackup(editedText).backup?.data).toEqual(DATA);
  });

  it.each([
    ['empty', ' \n'],
    ['not_a_backup', 'date,time,species\r\n2027-07-10,08:00,Lionfish'],
    ['not_a_backup', '{"version":1,"data":[]}'],
    ['not_a_backup', 'null'],
    ['invalid_json', TEXT.slice(0, 40)],
    ['newer_version', '{"format":"bounatsa-backup","version":2}'],
  ])('reports %s for %j', (code, text) => {
    expect(parseBackup(text).error).toEqual({ code });
  });

  it('names the first invalid field', () => {
    expect(parseBackup(TEXT.replace('"weightGrams":3200', '"weightGrams":"3,2"')).error).toEqual({
      code: 'invalid_value',
      path: 'data.catches.1.weightGrams',
    });
  });

  it('rejects every truncation', () => {
    const acceptedLengths = [...Array(TEXT.length).keys()].filter(
      (length) => parseBackup(TEXT.slice(0, length)).backup,
    );
    expect(acceptedLengths).toEqual([]);
  });

  it('rejects any other text or JSON', () => {
    fc.assert(
      fc.property(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), (text) => {
        expect(['empty', 'not_a_backup']).toContain(parseBackup(text).error?.code);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('returns an error, or data that can be backed up again, after any local damage', () => {
    fc.assert(
      fc.property(
        fc.nat(TEXT.length),
        fc.nat(5),
        fc.string({ maxLength: 3 }),
        (index, removedCount, insertedText) => {
          const { backup, error } = parseBackup(
            TEXT.slice(0, index) + insertedText + TEXT.slice(index + removedCount),
          );
          if (error) expect(error.code).toMatch(/^(not_a_backup|invalid_json|invalid_value|newer_version)$/);
          else expect(parseBackup(serializeBackup(backup.data, 0)[0]).backup?.data).toEqual(backup.data);
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});

describe('serializeBackup', () => {
  it('round-trips any note through UTF-8', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary' }), (note) => {
        const data = { ...DATA, catches: buildCatchListFixture([{ note }]) };
        const files = serializeBackup(data, 0).map((text) => Buffer.from(text).toString());
        expect(files.map((text) => parseBackup(text).backup?.data)).toEqual([data]);
      }),
      PROPERTY_OPTIONS,
    );
  });

  it('splits a log above 25 MB into files that can each be restored', () => {
    const catches = buildCatchListFixture(Array(10_000).fill({ note: '€'.repeat(1000) }));
    const files = serializeBackup({ ...DATA, catches }, 0);
    expect(files.map((text) => Buffer.byteLength(text) <= 25_000_000)).toEqual([true, true]);
    expect(files.map((text) => parseBackup(text).backup?.data.catches.length)).toEqual([5000, 5000]);
  });
});
