import { createHash } from 'node:crypto';
import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { SPECIES } from '../../../src/data/species/speciesCatalog';

const ASSET_DIRECTORY = path.join(__dirname, '../../../assets/species');
const IMAGE_INDEX_PATH = path.join(__dirname, '../../../src/data/species/speciesImages.generated.ts');
const MAX_TOTAL_BYTES = 6_000_000;

const expectedFileNames = SPECIES.flatMap(({ id }) => [`${id}.webp`, `${id}-thumbnail.webp`]);

function computeFileHash(fileName: string) {
  return createHash('sha256')
    .update(readFileSync(path.join(ASSET_DIRECTORY, fileName)))
    .digest('hex');
}

describe('species plates', () => {
  it('has a plate and a thumbnail for every species, and no other file', () => {
    expect(new Set(readdirSync(ASSET_DIRECTORY))).toEqual(new Set(expectedFileNames));
  });

  it('shares no image between species', () => {
    expect(new Set(expectedFileNames.map(computeFileHash)).size).toBe(136);
  });

  it('lists every image in the generated index', () => {
    const indexSource = readFileSync(IMAGE_INDEX_PATH, 'utf8');

    expect(expectedFileNames.filter((fileName) => !indexSource.includes(`/${fileName}'`))).toEqual([]);
  });

  it('totals at most 6 MB', () => {
    const sizesBytes = expectedFileNames.map((name) => statSync(path.join(ASSET_DIRECTORY, name)).size);

    expect(sizesBytes.reduce((sum, size) => sum + size)).toBeLessThanOrEqual(MAX_TOTAL_BYTES);
  });
});
