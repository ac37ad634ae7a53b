import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { buildCoastData } from '../../../scripts/map/buildCoastData';

const PROJECT_DIRECTORY = path.join(__dirname, '../../..');

async function readJson(...pathSegments: string[]) {
  return JSON.parse(await readFile(path.join(...pathSegments), 'utf8'));
}

describe('buildCoastData', () => {
  let outputDirectory: string;

  beforeAll(async () => {
    outputDirectory = await mkdtemp(path.join(tmpdir(), 'coast-data-'));
    await buildCoastData(
      await readJson(PROJECT_DIRECTORY, 'scripts/map/sources/coastline.geojson'),
      outputDirectory,
    );
  });

  afterAll(() => rm(outputDirectory, { recursive: true }));

  it.each(['coastline.generated.json', 'zones/zonePolygons.generated.json'])(
    'reproduces the committed %s from its sources',
    async (fileName) => {
      expect(await readJson(outputDirectory, fileName)).toEqual(
        await readJson(PROJECT_DIRECTORY, 'src/data', fileName),
      );
    },
  );
});
