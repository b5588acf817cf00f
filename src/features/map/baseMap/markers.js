import Supercluster from 'supercluster';
import { isWithinBounds, MAX_ZOOM } from '../camera';
import { CLUSTER_RADIUS, isStandalonePin, toClusterSource } from '../pins';
import { getVisibleBounds, toScreenPoint } from '../projection';

// Wide enough for a pin's label, so that nothing appears suddenly at the edge of the view.
const VISIBLE_MARGIN = 120;

export function createMarkerIndex(pins) {
  const clusters = new Supercluster({ radius: CLUSTER_RADIUS, maxZoom: MAX_ZOOM });
  // The selected pin comes last, and so is drawn on top.
  const standalonePins = pins
    .filter(isStandalonePin)
    .sort((left, right) => left.isSelected - right.isSelected);
  return { clusters: clusters.load(toClusterSource(pins).features), standalonePins };
}

function toMarker({ properties, geometry }) {
  if (!properties.cluster) return properties;
  const [lng, lat] = geometry.coordinates;
  return {
    id: `cluster-${properties.cluster_id}`,
    clusterId: properties.cluster_id,
    pinCount: properties.point_count,
    lat,
    lng,
  };
}

/** Returns the pins and clusters in view, each with its screen `point`. A cluster has a `pinCount`. */
export function listVisibleMarkers({ clusters, standalonePins }, { camera, draggedPin }, size) {
  const bounds = getVisibleBounds(camera, size, VISIBLE_MARGIN);
  const { west, south, east, north } = bounds;
  const visiblePins = standalonePins
    .map((pin) => (pin.id === draggedPin?.id ? draggedPin : pin))
    .filter((pin) => isWithinBounds(pin, bounds));
  return [...clusters.getClusters([west, south, east, north], camera.zoom).map(toMarker), ...visiblePins].map(
    (marker) => ({ ...marker, point: toScreenPoint(marker, camera, size) }),
  );
}
