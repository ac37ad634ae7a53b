import { mkdir, readdir, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { parseArgs } from 'node:util';

import { encodePlate, type EncodedPlate } from './output/encodePlate';
import { writeImageIndex } from './output/writeImageIndex';
import { writeReviewSheet } from './output/writeReviewSheet';
import type { Plate } from './plate';

const DEFINITION_DIRECTORY = path.join(__dirname, 'species');
const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets/species');
const MAX_TOTAL_BYTES = 6_000_000;

async function listSpeciesIds(): Promise<string[]> {
  const fileNames = await readdir(DEFINITION_DIRECTORY);
  return fileNames
    .filter((fileName) => fileName.endsWith('.ts'))
    .map((fileName) => path.basename(fileName, '.ts'));
}

async function buildPlate(speciesId: string): Promise<EncodedPlate> {
  const definitionUrl = pathToFileURL(path.join(DEFINITION_DIRECTORY, `${speciesId}.ts`));
  const { plate }: { plate: Plate } = await import(definitionUrl.href);
  const encoded = await encodePlate(plate);
  await writeFile(path.join(OUTPUT_DIRECTORY, `${speciesId}.webp`), encoded.image);
  await writeFile(path.join(OUTPUT_DIRECTORY, `${speciesId}-thumbnail.webp`), encoded.thumbnail);
  console.log(
    `${speciesId}: pairBytes=${encoded.image.length + encoded.thumbnail.length}, quality=${encoded.quality}`,
  );
  return encoded;
}

async function checkTotalSize(): Promise<void> {
  const fileNames = await readdir(OUTPUT_DIRECTORY);
  const fileStats = await Promise.all(
    fileNames.map((fileName) => stat(path.join(OUTPUT_DIRECTORY, fileName))),
  );
  const totalBytes = fileStats.reduce((sum, { size }) => sum + size, 0);
  if (totalBytes > MAX_TOTAL_BYTES) {
    throw new Error(
      `Plates exceed the size limit: totalBytes=${totalBytes}, maxTotalBytes=${MAX_TOTAL_BYTES}`,
    );
  }
}

async function buildPlates(): Promise<void> {
  const { values, positionals } = parseArgs({
    options: { sheet: { type: 'string' } },
    allowPositionals: true,
  });
  const definedIds = await listSpeciesIds();
  const unknownIds = positionals.filter((speciesId) => !definedIds.includes(speciesId));
  if (unknownIds.length > 0)
    throw new Error(`Plate definition not found: speciesIds=${unknownIds.join(',')}`);

  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  const plates: EncodedPlate[] = [];
  for (const speciesId of positionals.length > 0 ? positionals : definedIds) {
    plates.push(await buildPlate(speciesId));
  }
  if (values.sheet) await writeReviewSheet(plates, values.sheet);
  await writeImageIndex();
  await checkTotalSize();
}

buildPlates().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
