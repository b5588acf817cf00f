import { canExpandCluster } from '../pins';
import { layOutLabels } from './labelLayout';
import { doBoxesOverlap, getMarkerBox } from './markerBoxes';
import { createMarkerIndex, listVisibleMarkers } from './markers';
import { getScaleBarLength } from './scaleBarLength';

const SIZE = { width: 390, height: 780 };
const CENTRE = { lat: 22.3, lng: 114.17 };

const createPin = (id, values) => ({
  id,
  label: id,
  isDraggable: false,
  isSelected: false,
  ...CENTRE,
  ...values,
});
const NEARBY_PINS = [createPin('first'), createPin('second', { lng: 114.173 })];

const listMarkers = (pins, zoom) =>
  listVisibleMarkers(createMarkerIndex(pins), { camera: { ...CENTRE, zoom } }, SIZE);

describe('markers', () => {
  it('clusters nearby pins only when zoomed out', () => {
    expect(listMarkers(NEARBY_PINS, 10)).toMatchObject([{ pinCount: 2 }]);
    expect(listMarkers(NEARBY_PINS, 15)).toMatchObject([{ id: 'first' }, { id: 'second' }]);
  });

  it('keeps draggable pins and the selected pin out of clusters, the selected one on top', () => {
    const pins = [
      createPin('selected', { isSelected: true }),
      createPin('own', { isDraggable: true }),
      ...NEARBY_PINS,
    ];
    expect(listMarkers(pins, 10)).toMatchObject([{ pinCount: 2 }, { id: 'own' }, { id: 'selected' }]);
  });

  it('omits pins that are out of view', () => {
    expect(
      listMarkers([createPin('site', { lng: 114 }), createPin('own', { lng: 114, isDraggable: true })], 15),
    ).toEqual([]);
  });

  it('cannot expand a cluster whose pins share a point', () => {
    const markerIndex = createMarkerIndex([createPin('first'), createPin('second')]);
    const [{ clusterId }] = listVisibleMarkers(markerIndex, { camera: { ...CENTRE, zoom: 10 } }, SIZE);
    expect(canExpandCluster(markerIndex.clusters.getClusterExpansionZoom(clusterId))).toBe(false);
  });
});

describe('labels', () => {
  const camera = { ...CENTRE, zoom: 10 };
  const name = { id: 1, kind: 'district', text: 'Yau Tsim Mong', minZoom: 9, maxZoom: null, ...CENTRE };

  it('moves a name off a marker', () => {
    const markers = listMarkers([createPin('site')], camera.zoom);
    const [{ box }] = layOutLabels([name], markers, camera, SIZE);
    expect(doBoxesOverlap(box, getMarkerBox(markers[0]))).toBe(false);
  });

  it('omits a name that would cover a reserved box', () => {
    expect(layOutLabels([name], [], camera, SIZE, [{ left: 0, top: 0, ...SIZE }])).toEqual([]);
  });

  it('shows a name only within its zoom range', () => {
    expect(
      layOutLabels(
        [
          { ...name, minZoom: 11 },
          { ...name, maxZoom: 10 },
        ],
        [],
        camera,
        SIZE,
      ),
    ).toEqual([]);
  });
});

it.each([
  [9, 10000],
  [12, 1000],
  [16, 100],
])('shows at zoom %d a scale bar of %d m', (zoom, metres) => {
  expect(getScaleBarLength({ ...CENTRE, zoom }).metres).toBe(metres);
});
