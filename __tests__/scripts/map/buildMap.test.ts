import { spawnSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { featureCollection, polygon } from '@turf/helpers';
import { writeArrayBuffer } from 'geotiff';

import { openPack, PROJECT_DIRECTORY, readTileText } from '../../support/readPack';

const GRID_SIZE = 60;
const CELL_SIZE_DEG = 0.01;
const directory = mkdtempSync(path.join(tmpdir(), 'map-build-'));

function writeInput(fileName: string, content: string | Uint8Array) {
  writeFileSync(path.join(directory, fileName), content);
  return path.join(directory, fileName);
}

/** A cone around 35° N, 0.3° east of `west`, that deepens by 10 m a cell. */
function writeConeGrid(fileName: string, west: number) {
  const elevationsM = Float32Array.from(
    { length: GRID_SIZE ** 2 },
    (_, index) => -10 * Math.hypot((index % GRID_SIZE) - 29.5, Math.floor(index / GRID_SIZE) - 29.5),
  );
  const tiff = writeArrayBuffer(elevationsM, {
    width: GRID_SIZE,
    height: GRID_SIZE,
    ModelPixelScale: [CELL_SIZE_DEG, CELL_SIZE_DEG, 0],
    ModelTiepoint: [0, 0, 0, west, 35.3, 0],
    GeographicTypeGeoKey: 4326,
  });
  return writeInput(fileName, new Uint8Array(tiff));
}

const island = polygon([
  [
    [32.99, 34.99],
    [33.01, 34.99],
    [33, 35.01],
    [32.99, 34.99],
  ],
]);
const inputs = {
  coastline: writeInput('island.geojson', JSON.stringify(featureCollection([island]))),
  depthGrid: writeConeGrid('cone.tif', 32.7),
};

function runBuild(outputName: string, { coastline, depthGrid } = inputs) {
  const outputDirectory = path.join(directory, outputName);
  const options = [
    `--coastline=${coastline}`,
    `--depth-grid=${depthGrid}`,
    `--output-directory=${outputDirectory}`,
  ];
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import=tsx', 'scripts/map/buildMap.ts', ...options],
    { cwd: PROJECT_DIRECTORY, encoding: 'utf8' },
  );
  return { status, stderr, outputDirectory };
}

function readOutputFiles(outputDirectory: string) {
  return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
    .filter((filePath) => path.extname(filePath) !== '')
    .sort()
    .map((filePath) => [filePath, readFileSync(path.join(outputDirectory, filePath), 'base64')]);
}

describe('map:build', () => {
  let build: ReturnType<typeof runBuild>;

  beforeAll(() => {
    build = runBuild('first');
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  it('succeeds with a depth grid and a coastline', () => {
    expect(build).toMatchObject({ status: 0, stderr: '' });
  });

  it('puts the 200 m contour where the grid reaches that depth', async () => {
    const pack = openPack(build.outputDirectory);
    expect(await readTileText(pack, { lat: 35, lon: 33.2 }, 13)).toContain('depth_contours');
    expect(await readTileText(pack, { lat: 35, lon: 33.15 }, 13)).not.toContain('depth_contours');
  });

  it('draws land only inside the given coastline', async () => {
    const pack = openPack(build.outputDirectory);
    expect(await readTileText(pack, { lat: 35, lon: 33 }, 13)).toContain('land');
    expect(await readTileText(pack, { lat: 35, lon: 33.15 }, 13)).not.toContain('land');
  });

  it('writes the same bytes on a second run', () => {
    expect(readOutputFiles(runBuild('second').outputDirectory)).toEqual(
      readOutputFiles(build.outputDirectory),
    );
  });

  it('writes nothing when the grid does not cover the coastline', () => {
    const result = runBuild('uncovered', { ...inputs, depthGrid: writeConeGrid('elsewhere.tif', 20) });
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Depth grid must cover the coastline'),
    });
    expect(existsSync(result.outputDirectory)).toBe(false);
  });

  it('rejects a coastline that is made of lines', () => {
    const lines = { features: [{ geometry: { type: 'LineString', coordinates: [] } }] };
    const result = runBuild('lines', {
      ...inputs,
      coastline: writeInput('lines.geojson', JSON.stringify(lines)),
    });
    expect(result).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('Coastline must hold land polygons'),
    });
  });
});
