import type { BBox, Position } from 'geojson';
import { fromFile } from 'geotiff';

export interface GridLayout {
  /** The outer edges of the cells. */
  bounds: BBox;
  columnCount: number;
  rowCount: number;
}

export interface DepthGrid extends GridLayout {
  /** Row by row from the north-west corner. Negative at sea. */
  elevationsM: number[];
}

/** Converts grid coordinates, in which the first cell's centre is (0.5, 0.5), to longitude and latitude. */
export function getGridPosition(grid: GridLayout, x: number, y: number): Position {
  const [west, south, east, north] = grid.bounds;
  return [west + ((east - west) * x) / grid.columnCount, north - ((north - south) * y) / grid.rowCount];
}

/** Reads a GeoTIFF of elevations in WGS 84 degrees. Cells without data count as land, as EMODnet's do. */
export async function readDepthGrid(filePath: string, coastlineBounds: BBox): Promise<DepthGrid> {
  const tiff = await fromFile(filePath);
  try {
    const image = await tiff.getImage();
    const [west, south, east, north] = image.getBoundingBox();
    const bounds: BBox = [west, south, east, north];
    const [coastWest, coastSouth, coastEast, coastNorth] = coastlineBounds;
    if (west > coastWest || south > coastSouth || east < coastEast || north < coastNorth) {
      throw new Error(
        `Depth grid must cover the coastline in EPSG:4326: file=${filePath}, bounds=${bounds}, coastlineBounds=${coastlineBounds}`,
      );
    }
    const noDataValue = image.getGDALNoData();
    const values = await image.readRasters({ samples: [0], interleave: true });
    const elevationsM = Array.from(values, (value) =>
      Number.isNaN(value) || value === noDataValue ? 0 : value,
    );
    if (!elevationsM.some((elevationM) => elevationM < 0)) {
      throw new Error(`Depth grid must hold elevations that are negative at sea: file=${filePath}`);
    }
    return { bounds, columnCount: image.getWidth(), rowCount: image.getHeight(), elevationsM };
  } finally {
    await tiff.close();
  }
}
