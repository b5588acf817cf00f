import { useEffect, useImperativeHandle, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { mapColors } from '../../../constants/mapColors';
import { clampCamera } from '../camera';
import { TilesNotice } from '../components/TilesNotice';
import { canExpandCluster, CLUSTER_ZOOM_MARGIN } from '../pins';
import { BaseMapLayers } from './BaseMapLayers';
import { createMapGesture } from './createMapGesture';
import { createMarkerIndex } from './markers';
import { createViewStore } from './viewStore';

/**
 * The MapView that needs no token and no connection; src/services/MapView.js describes its props. It
 * says that tiles are unavailable unless `isLoadingTiles`, and offers `onRetryTiles` where that is given.
 */
export function BaseMap({
  ref,
  pins,
  initialCamera,
  size,
  insets,
  userPosition,
  isLoadingTiles = false,
  onCameraChange,
  onPress,
  onLongPress,
  onPinsPress,
  onPinMove,
  onRetryTiles,
}) {
  const [viewStore] = useState(() => createViewStore(initialCamera));
  const markerIndex = useMemo(() => createMarkerIndex(pins), [pins]);
  const moveCamera = (camera) => viewStore.animateCamera(clampCamera(camera, size));
  useImperativeHandle(ref, () => ({ moveCamera }));
  useEffect(
    () => viewStore.subscribe(() => onCameraChange(viewStore.getState().camera)),
    [viewStore, onCameraChange],
  );
  useEffect(() => viewStore.stopAnimation, [viewStore]);

  function pressMarker({ id, lat, lng, clusterId, pinCount }) {
    if (!pinCount) return onPinsPress([id]);
    const zoom = markerIndex.clusters.getClusterExpansionZoom(clusterId);
    if (canExpandCluster(zoom)) return moveCamera({ lat, lng, zoom: zoom + CLUSTER_ZOOM_MARGIN });
    return onPinsPress(markerIndex.clusters.getLeaves(clusterId, pinCount).map((leaf) => leaf.properties.id));
  }

  return (
    <View style={styles.map}>
      <GestureDetector gesture={createMapGesture({ viewStore, markerIndex, size, onLongPress, onPinMove })}>
        <View collapsable={false} style={StyleSheet.absoluteFill}>
          <BaseMapLayers
            viewStore={viewStore}
            markerIndex={markerIndex}
            size={size}
            userPosition={userPosition}
            bottomInset={insets.bottom}
            onMarkerPress={pressMarker}
            onPress={onPress}
          />
        </View>
      </GestureDetector>
      {!isLoadingTiles && <TilesNotice topInset={insets.top} onRetry={onRetryTiles} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { position: 'absolute', inset: 0, overflow: 'hidden', backgroundColor: mapColors.sea },
});
