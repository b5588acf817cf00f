/**
 * Web Mercator with Mapbox's zoom levels, so that both map views agree on a camera.
 *
 * @typedef {{lat: number, lng: number}} Coordinate
 * @typedef {Coordinate & {zoom: number}} Camera The centre of the view.
 * @typedef {{x: number, y: number}} Point In points, from the top left.
 * @typedef {{width: number, height: number}} Size
 */

const TILE_SIZE = 512;
const EQUATOR_LENGTH_METRES = 40075017;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the coordinate's Point on a map of the whole world at `zoom`. */
export function toWorldPoint({ lat, lng }, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  return {
    x: (lng / 360 + 0.5) * worldSize,
    y: (0.5 - Math.atanh(Math.sin(lat * RADIANS_PER_DEGREE)) / (2 * Math.PI)) * worldSize,
  };
}

/** Returns the coordinate that lies `offset` points right of and below `coordinate` at `zoom`. */
export function offsetCoordinate(coordinate, offset, zoom) {
  const worldSize = TILE_SIZE * 2 ** zoom;
  const { x, y } = toWorldPoint(coordinate, zoom);
  return {
    lat: Math.asin(Math.tanh((0.5 - (y + offset.y) / worldSize) * 2 * Math.PI)) / RADIANS_PER_DEGREE,
    lng: ((x + offset.x) / worldSize - 0.5) * 360,
  };
}

export function toScreenPoint(coordinate, camera, size) {
  const point = toWorldPoint(coordinate, camera.zoom);
  const centre = toWorldPoint(camera, camera.zoom);
  return { x: point.x - centre.x + size.width / 2, y: point.y - centre.y + size.height / 2 };
}

export function toCoordinate({ x, y }, camera, size) {
  return offsetCoordinate(camera, { x: x - size.width / 2, y: y - size.height / 2 }, camera.zoom);
}

/** Returns the degrees that the view covers, with a `margin` of points on each side. */
export function getVisibleBounds(camera, size, margin = 0) {
  const northWest = toCoordinate({ x: -margin, y: -margin }, camera, size);
  const southEast = toCoordinate({ x: size.width + margin, y: size.height + margin }, camera, size);
  return { west: northWest.lng, south: southEast.lat, east: southEast.lng, north: northWest.lat };
}

export function getMetresPerPoint({ lat, zoom }) {
  return (EQUATOR_LENGTH_METRES * Math.cos(lat * RADIANS_PER_DEGREE)) / (TILE_SIZE * 2 ** zoom);
}
