import { gzipSync } from 'node:zlib';

import type { BBox } from 'geojson';
import { Compression, TileType, zxyToTileId, type Entry } from 'pmtiles';

const FORMAT_VERSION = 3;
const HEADER_BYTE_COUNT = 127;
/** Readers fetch the header and the root directory in one request of 16 KiB. */
const MAX_DIRECTORY_BYTE_COUNT = 16_384 - HEADER_BYTE_COUNT;
const COORDINATE_SCALE = 1e7;
const GZIP_SYSTEM_BYTE_OFFSET = 9;
const GZIP_UNKNOWN_SYSTEM = 255;

export interface Tile {
  zoom: number;
  x: number;
  y: number;
  /** An uncompressed vector tile. */
  data: Uint8Array;
}

interface Archive {
  tiles: Tile[];
  bounds: BBox;
  minZoom: number;
  maxZoom: number;
  metadata: object;
}

function compress(data: Uint8Array | string): Buffer {
  const compressed = gzipSync(data, { level: 9 });
  // zlib records the operating system, which would make the bytes differ between machines.
  compressed[GZIP_SYSTEM_BYTE_OFFSET] = GZIP_UNKNOWN_SYSTEM;
  return compressed;
}

function encodeVarint(value: number): number[] {
  return value < 128 ? [value] : [(value % 128) + 128, ...encodeVarint(Math.floor(value / 128))];
}

function encodeDirectory(entries: Entry[]): Buffer {
  const values = [
    entries.length,
    ...entries.map(({ tileId }, index) => tileId - (entries[index - 1]?.tileId ?? 0)),
    ...entries.map(({ runLength }) => runLength),
    ...entries.map(({ length }) => length),
    ...entries.map(({ offset }, index) => {
      const previous = entries[index - 1];
      return previous && offset === previous.offset + previous.length ? 0 : offset + 1;
    }),
  ];
  return compress(Uint8Array.from(values.flatMap(encodeVarint)));
}

/** Stores equal tiles once, and gives a run of equal consecutive tiles one entry. */
function deduplicateTiles(tiles: Tile[]): { entries: Entry[]; contents: Buffer[] } {
  const sortedTiles = tiles
    .map(({ zoom, x, y, data }) => ({ tileId: zxyToTileId(zoom, x, y), content: compress(data) }))
    .sort((first, second) => first.tileId - second.tileId);
  const entries: Entry[] = [];
  const contents: Buffer[] = [];
  const offsetByContent = new Map<string, number>();
  let byteCount = 0;

  for (const { tileId, content } of sortedTiles) {
    const contentKey = content.toString('base64');
    const offset = offsetByContent.get(contentKey) ?? byteCount;
    if (offset === byteCount) {
      offsetByContent.set(contentKey, offset);
      contents.push(content);
      byteCount += content.length;
    }
    const previous = entries.at(-1);
    if (previous?.offset === offset && previous.tileId + previous.runLength === tileId) previous.runLength++;
    else entries.push({ tileId, offset, length: content.length, runLength: 1 });
  }
  return { entries, contents };
}

/** Writes a PMTiles version 3 archive without leaf directories. The `pmtiles` package only reads. */
export function encodePmtiles({ tiles, bounds, minZoom, maxZoom, metadata }: Archive): Buffer {
  const { entries, contents } = deduplicateTiles(tiles);
  const rootDirectory = encodeDirectory(entries);
  if (rootDirectory.length > MAX_DIRECTORY_BYTE_COUNT) {
    throw new Error(
      `Root directory is too large: byteCount=${rootDirectory.length}, limit=${MAX_DIRECTORY_BYTE_COUNT}`,
    );
  }
  const leafDirectories = Buffer.alloc(0);
  const sections = [
    rootDirectory,
    compress(JSON.stringify(metadata)),
    leafDirectories,
    Buffer.concat(contents),
  ];

  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  let cursor = header.write('PMTiles');
  const writeBytes = (...values: number[]): void =>
    values.forEach((value) => (cursor = header.writeUInt8(value, cursor)));
  const writeCounts = (...values: number[]): void =>
    values.forEach((value) => (cursor = header.writeBigUInt64LE(BigInt(value), cursor)));
  const writeDegrees = (...values: number[]): void =>
    values.forEach((value) => (cursor = header.writeInt32LE(Math.round(value * COORDINATE_SCALE), cursor)));

  writeBytes(FORMAT_VERSION);
  let sectionOffset = HEADER_BYTE_COUNT;
  for (const section of sections) {
    writeCounts(sectionOffset, section.length);
    sectionOffset += section.length;
  }
  writeCounts(tiles.length, entries.length, contents.length);
  const clusteredFlag = 1;
  writeBytes(clusteredFlag, Compression.Gzip, Compression.Gzip, TileType.Mvt, minZoom, maxZoom);
  const [west, south, east, north] = bounds;
  writeDegrees(west, south, east, north);
  writeBytes(minZoom);
  writeDegrees((west + east) / 2, (south + north) / 2);

  return Buffer.concat([header, ...sections]);
}
