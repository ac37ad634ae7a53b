import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { bbox } from '@turf/turf';

import { SHELF_PROFILES } from '../../src/data/shelfProfiles';
import { SPOTS } from '../../src/data/spots';
import { buildCoastData } from './buildCoastData';
import { buildGlyphs } from './buildGlyphs';
import { buildMapIcons } from './buildMapIcons';
import { buildPack } from './buildPack';
import { buildWaveBand } from './buildWaveBand';
import { readDepthGrid } from './depthGrid';
import { interpolateDepthGrid } from './interpolateDepthGrid';
import type { OutputFile } from './outputFile';
import { readCoastline } from './readCoastline';

async function buildMap(): Promise<void> {
  const { values: options } = parseArgs({
    options: {
      coastline: { type: 'string', default: path.join(__dirname, 'sources/coastline.geojson') },
      'depth-grid': { type: 'string' },
      'output-directory': { type: 'string', default: path.join(__dirname, '../..') },
    },
  });
  const outputDirectory = options['output-directory'];

  const coastline = await readCoastline(options.coastline);
  const depthGrid =
    options['depth-grid'] === undefined
      ? interpolateDepthGrid(coastline, SHELF_PROFILES)
      : await readDepthGrid(options['depth-grid'], bbox(coastline));
  const pack = buildPack(coastline, depthGrid);
  const files: OutputFile[] = [
    { path: 'assets/map/cyprus.pmtiles', content: pack },
    {
      path: 'src/data/waveBand.generated.json',
      content: `${JSON.stringify(buildWaveBand(coastline, SPOTS))}\n`,
    },
    ...(await buildGlyphs()),
    ...buildMapIcons(),
  ];

  await buildCoastData(coastline, path.join(outputDirectory, 'src/data'));
  for (const file of files) {
    const filePath = path.join(outputDirectory, file.path);
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(filePath, file.content);
  }
  console.log(`Built the map in ${outputDirectory}. The pack is ${Math.round(pack.length / 1000)} kB.`);
}

buildMap().catch((error: Error) => {
  console.error(`Map build failed: ${error.message}`);
  process.exitCode = 1;
});
