import { CircleLayer, ShapeSource, SymbolLayer } from '@rnmapbox/maps';
import { useMemo, useRef } from 'react';
import { mapColors } from '../../constants/mapColors';
import { colors } from '../../constants/theme';
import { MAX_ZOOM } from '../../features/map/camera';
import {
  canExpandCluster,
  CLUSTER_RADIUS,
  CLUSTER_ZOOM_MARGIN,
  MIN_PIN_LABEL_ZOOM,
  toFeatureCollection,
} from '../../features/map/pins';
import { useAction } from '../../hooks/useAction';
import { fromPosition } from './positions';

const IS_CLUSTER = ['has', 'point_count'];
const IS_PIN = ['!', IS_CLUSTER];
const OUTLINE = { circleStrokeWidth: 2, circleStrokeColor: colors.surface };
const LAYER_STYLES = {
  cluster: {
    ...OUTLINE,
    circleColor: mapColors.cluster,
    circleRadius: ['step', ['get', 'point_count'], 13, 10, 16],
  },
  count: {
    textField: ['get', 'point_count_abbreviated'],
    textSize: 12,
    textColor: colors.textOnDark,
    textAllowOverlap: true,
  },
  pin: { ...OUTLINE, circleColor: mapColors.site, circleRadius: 8 },
  label: {
    textField: ['get', 'label'],
    textSize: 12,
    textAnchor: 'top',
    textOffset: [0, 1],
    textColor: colors.text,
    textHaloColor: colors.surface,
    textHaloWidth: 1.5,
  },
};

/** The pins that are not standalone, as a local GeoJSON source that Mapbox clusters. */
export function ClusteredPins({ pins, onPinsPress, onMoveCamera }) {
  const sourceRef = useRef(null);
  const shape = useMemo(() => toFeatureCollection(pins), [pins]);

  const [pressFeature] = useAction(async ({ features: [feature] }) => {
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
