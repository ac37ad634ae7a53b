import type { Coordinates } from '../geo/coordinates';
import { METRES_PER_LATITUDE_DEGREE, RADIANS_PER_DEGREE } from '../geo/distance';

export interface MapCamera extends Coordinates {
  zoom: number;
}

export interface ViewSize {
  width: number;
  height: number;
}

export const MIN_ZOOM = 6;
export const MAX_ZOOM = 16;

/** The limits of the camera's centre. */
export const CAMERA_BOUNDS = { west: 31.9, south: 34.1, east: 34.9, north: 35.9 } as const;

/** MapLibre's width of the world at zoom 0, in points. */
const WORLD_WIDTH = 512;

function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

function getLatitudeDegPerPoint({ lat, zoom }: Omit<MapCamera, 'lon'>): number {
  return (360 * Math.cos(lat * RADIANS_PER_DEGREE)) / (WORLD_WIDTH * 2 ** zoom);
}

export function getMetresPerPoint(camera: MapCamera): number {
  return getLatitudeDegPerPoint(camera) * METRES_PER_LATITUDE_DEGREE;
}

export function isInCameraBounds({ lat, lon }: Coordinates): boolean {
  const { west, south, east, north } = CAMERA_BOUNDS;
  return lat >= south && lat <= north && lon >= west && lon <= east;
}

export function constrainCamera({ lat, lon, zoom }: MapCamera): MapCamera {
  const { west, south, east, north } = CAMERA_BOUNDS;
  return {
    lat: clamp(lat, south, north),
    lon: clamp(lon, west, east),
    zoom: clamp(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}

/** The closest camera, up to `maxZoom`, that shows all of `positions` in a view of `size`. */
export function fitCamera(positions: readonly Coordinates[], size: ViewSize, maxZoom: number): MapCamera {
  const lats = positions.map(({ lat }) => lat);
  const lons = positions.map(({ lon }) => lon);
  const [south, north] = [Math.min(...lats), Math.max(...lats)];
  const [west, east] = [Math.min(...lons), Math.max(...lons)];
  const lat = (south + north) / 2;
  const widthZoom = Math.log2((size.width * 360) / WORLD_WIDTH / (east - west));
  const heightZoom = Math.log2((size.height * getLatitudeDegPerPoint({ lat, zoom: 0 })) / (north - south));
  return { lat, lon: (west + east) / 2, zoom: Math.min(widthZoom, heightZoom, maxZoom) };
}

/** Moves the camera south, so that its former centre appears `offsetPoints` higher in the view. */
export function offsetCamera(camera: MapCamera, offsetPoints: number): MapCamera {
  return { ...camera, lat: camera.lat - offsetPoints * getLatitudeDegPerPoint(camera) };
}
