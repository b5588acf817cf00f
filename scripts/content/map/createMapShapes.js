import fs from 'node:fs';
import { merge } from 'topojson-client';
import { readContentYaml } from '../contentFiles';

// ISO 3166 numeric codes.
const HONG_KONG_ID = '344';
const REGION_IDS = ['156', '446', HONG_KONG_ID];

// Wider than anything that the camera can show.
const CLIP_BOUNDS = { west: 112.9, east: 115.4, south: 21, north: 23.7 };
const SMOOTHING_PASS_COUNT = 2;
// About 250 m, so that rounding a corner does not remove a headland.
const MAX_CORNER_CUT_DEGREES = 0.0023;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/** Moves the points outside CLIP_BOUNDS onto its edge, and drops those that lie along an edge. */
function clipRing(ring) {
  const { west, east, south, north } = CLIP_BOUNDS;
  const clampedRing = ring.map(([lng, lat]) => [clampValue(lng, west, east), clampValue(lat, south, north)]).filter((point, index, points) => String(point) !== String(points.at(index - 1)));
  return clampedRing.filter((point, index) => {
    const neighbours = [clampedRing.at(index - 1), clampedRing[(index + 1) % clampedRing.length]];
    const isAlongEdge = (axis, edges) => edges.includes(point[axis]) && neighbours.every((neighbour) => neighbour[axis] === point[axis]);
    return !isAlongEdge(0, [west, east]) && !isAlongEdge(1, [south, north]);
  });
}

/** One pass of Chaikin's algorithm, which replaces each corner by two points on its edges. */
function cutCorners(ring) {
  return ring.flatMap(([lng, lat], index) => {
    const [nextLng, nextLat] = ring[(index + 1) % ring.length];
    const cut = Math.min(0.25, MAX_CORNER_CUT_DEGREES / Math.hypot(nextLng - lng, nextLat - lat));
    return [cut, 1 - cut].map((fraction) => [lng + (nextLng - lng) * fraction, lat + (nextLat - lat) * fraction]);
  });
}

// Overlapping rings of one path fill as their union only if they all turn the same way.
function orientClockwise(ring) {
  const doubleArea = ring.reduce((sum, [lng, lat], index) => {
    const [previousLng, previousLat] = ring.at(index - 1);
    return sum + (lng - previousLng) * (lat + previousLat);
  }, 0);
  return doubleArea > 0 ? ring : ring.toReversed();
}

function createShape(kind, ring) {
  let smoothRing = orientClockwise(ring);
  for (let pass = 0; pass < SMOOTHING_PASS_COUNT; pass += 1) smoothRing = cutCorners(smoothRing);
  return { kind, ring: smoothRing.map((point) => point.map((degrees) => Number(degrees.toFixed(5)))) };
}

function readRings(atlas, countryIds) {
  const geometries = atlas.objects.countries.geometries.filter(({ id }) => countryIds.includes(id));
  // GeoJSON repeats a ring's first point at its end.
  return merge(atlas, geometries)
    .coordinates.map(([outerRing]) => clipRing(outerRing.slice(1)))
    .filter((ring) => ring.length >= 3);
}

/** Returns the rows of `map_shapes`. The region includes Hong Kong, so that no sea shows along the boundary. */
export function createMapShapes() {
  const atlas = JSON.parse(fs.readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'));
  const { islands, shores } = readContentYaml('map/land-additions.yaml');
  const territoryRings = [...readRings(atlas, [HONG_KONG_ID]), ...Object.values({ ...islands, ...shores })];
  return [
    ...readRings(atlas, REGION_IDS).map((ring) => createShape('region', ring)),
    ...territoryRings.map((ring) => createShape('territory', ring)),
  ];
}
