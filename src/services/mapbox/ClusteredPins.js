import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { useMemo, useRef } from 'react';
import { MAX_ZOOM } from '../../features/map/camera';
import {
  canExpandCluster,
  CLUSTER_RADIUS,
  CLUSTER_ZOOM_MARGIN,
  MIN_PIN_LABEL_ZOOM,
  toClusterSource,
} from '../../features/map/pins';
import { useAction } from '../../hooks/useAction';
import { LAYER_STYLES } from './layerStyles';
import { fromPosition } from './positions';

const IS_CLUSTER = ['has', 'point_count'];
const IS_PIN = ['!', IS_CLUSTER];

// A press reports every feature in a 44-point box around it, in drawing order.
function findNearestFeature(features, { latitude, longitude }) {
  const getDistance = ({
    geometry: {
      coordinates: [lng, lat],
    },
  }) => Math.hypot(lng - longitude, lat - latitude);
  return features.reduce((nearest, feature) =>
    getDistance(feature) < getDistance(nearest) ? feature : nearest,
  );
}

/** The pins that are not standalone, as a local GeoJSON source that Mapbox clusters. */
export function ClusteredPins({ pins, onPinsPress, onMoveCamera }) {
  const sourceRef = useRef(null);
  const shape = useMemo(() => toClusterSource(pins), [pins]);

  const [pressFeature] = useAction(async ({ features, coordinates }) => {
    const feature = findNearestFeature(features, coordinates);
    const { properties, geometry } = feature;
    if (!properties.cluster) return onPinsPress([properties.id]);
    const zoom = await sourceRef.current.getClusterExpansionZoom(feature);
    if (canExpandCluster(zoom))
      return onMoveCamera({ ...fromPosition(geometry.coordinates), zoom: zoom + CLUSTER_ZOOM_MARGIN });
    const leaves = await sourceRef.current.getClusterLeaves(feature, properties.point_count, 0);
    return onPinsPress(leaves.features.map((leaf) => leaf.properties.id));
  });

  return (
    <ShapeSource
      ref={sourceRef}
      id="places"
      shape={shape}
      cluster
      clusterRadius={CLUSTER_RADIUS}
      clusterMaxZoomLevel={MAX_ZOOM}
      onPress={pressFeature}
    >
      <CircleLayer id="place-pins" filter={IS_PIN} style={LAYER_STYLES.pin} />
      <SymbolLayer
        id="place-labels"
        filter={IS_PIN}
        minZoomLevel={MIN_PIN_LABEL_ZOOM}
        style={LAYER_STYLES.label}
      />
      <CircleLayer id="place-clusters" filter={IS_CLUSTER} style={LAYER_STYLES.cluster} />
      <SymbolLayer id="place-counts" filter={IS_CLUSTER} style={LAYER_STYLES.count} />
    </ShapeSource>
  );
}
