import { clampCamera, getTerritoryCamera, isWithinBounds, MAP_BOUNDS, MAX_ZOOM, zoomCamera } from './camera';
import { getMetresPerPoint, getVisibleBounds, toCoordinate, toScreenPoint } from './projection';

const SIZE = { width: 390, height: 780 };
const CAMERA = { lat: 22.3, lng: 114.17, zoom: 12 };

it('converts a screen point to a coordinate and back', () => {
  const { x, y } = toScreenPoint(toCoordinate({ x: 20, y: 700 }, CAMERA, SIZE), CAMERA, SIZE);
  expect([x, y]).toEqual([expect.closeTo(20), expect.closeTo(700)]);
});

it('gives a degree of latitude a length of about 111 km', () => {
  const { north, south } = getVisibleBounds(CAMERA, SIZE);
  expect((getMetresPerPoint(CAMERA) * SIZE.height) / (north - south) / 1000).toBeCloseTo(111.3, 0);
});

it.each([SIZE, { width: 732, height: 820 }])('fits Tai O and Sai Kung East into a view of %j', (size) => {
  const bounds = getVisibleBounds(getTerritoryCamera(size), size);
  expect(isWithinBounds({ lat: 22.25, lng: 113.86 }, bounds)).toBe(true);
  expect(isWithinBounds({ lat: 22.41, lng: 114.39 }, bounds)).toBe(true);
});

it('keeps the point under the fingers still while zooming', () => {
  const point = { x: 50, y: 100 };
  const { x, y } = toScreenPoint(
    toCoordinate(point, CAMERA, SIZE),
    zoomCamera(CAMERA, 1.5, point, SIZE),
    SIZE,
  );
  expect([x, y]).toEqual([expect.closeTo(50), expect.closeTo(100)]);
});

it('stops the camera at the edge of the map and at the maximum zoom', () => {
  expect(clampCamera({ lat: 40, lng: 100, zoom: 30 }, SIZE)).toEqual({
    lat: MAP_BOUNDS.north,
    lng: MAP_BOUNDS.west,
    zoom: MAX_ZOOM,
  });
});
