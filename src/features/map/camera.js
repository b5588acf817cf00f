import { offsetCoordinate, toCoordinate, toWorldPoint } from './projection';

export const MAX_ZOOM = 16;
export const CAMERA_ANIMATION_MS = 300;

/** The centre of the view, and every pin, stays within these bounds. */
export const MAP_BOUNDS = { west: 113.75, south: 22.08, east: 114.52, north: 22.62 };

const TERRITORY_BOUNDS = { west: 113.81, south: 22.12, east: 114.43, north: 22.6 };
const MIN_TERRITORY_ZOOM = 8.5;
const ZOOM_OUT_ALLOWANCE = 0.3;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

export function isWithinBounds({ lat, lng }, { west, south, east, north } = MAP_BOUNDS) {
  return lng >= west && lng <= east && lat >= south && lat <= north;
}

export function clampCoordinate({ lat, lng }) {
  const { west, south, east, north } = MAP_BOUNDS;
  return { lat: clampValue(lat, south, north), lng: clampValue(lng, west, east) };
}

/** Returns the camera that fits Hong Kong into a view of `size`. */
export function getTerritoryCamera(size) {
  const { west, south, east, north } = TERRITORY_BOUNDS;
  const topLeft = toWorldPoint({ lat: north, lng: west }, 0);
  const bottomRight = toWorldPoint({ lat: south, lng: east }, 0);
  const scale = Math.min(size.width / (bottomRight.x - topLeft.x), size.height / (bottomRight.y - topLeft.y));
  return {
    lat: (south + north) / 2,
    lng: (west + east) / 2,
    zoom: Math.max(Math.log2(scale), MIN_TERRITORY_ZOOM),
  };
}

export function getMinZoom(size) {
  return getTerritoryCamera(size).zoom - ZOOM_OUT_ALLOWANCE;
}

export function clampCamera(camera, size) {
  return { ...clampCoordinate(camera), zoom: clampValue(camera.zoom, getMinZoom(size), MAX_ZOOM) };
}

/** Returns the camera at `zoom` that shows `coordinate` at the screen `point`. */
export function getCameraShowing(coordinate, point, zoom, size) {
  const offset = { x: size.width / 2 - point.x, y: size.height / 2 - point.y };
  return { ...offsetCoordinate(coordinate, offset, zoom), zoom };
}

/** Moves the view by `offset` points. */
export function panCamera(camera, offset) {
  return { ...offsetCoordinate(camera, offset, camera.zoom), zoom: camera.zoom };
}

/** Zooms while what is at the screen `point` stays there. */
export function zoomCamera(camera, zoomChange, point, size) {
  const { zoom } = clampCamera({ ...camera, zoom: camera.zoom + zoomChange }, size);
  return getCameraShowing(toCoordinate(point, camera, size), point, zoom, size);
}
