import { useMemo, useSyncExternalStore } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { useDatabaseQuery } from '../../../hooks/useDatabaseQuery';
import { useFormatter } from '../../../hooks/useFormatter';
import { clampCamera, panCamera } from '../camera';
import { POSITION_DOT_SIZE, PositionDot } from '../components/PositionDot';
import { DIRECTIONS, getDirectionOffset } from '../directions';
import { toScreenPoint } from '../projection';
import { getBaseMap } from './baseMapRepository';
import { LabelLayer } from './LabelLayer';
import { layOutLabels } from './labelLayout';
import { LandLayer } from './LandLayer';
import { getCreditsBox, MapCredits } from './MapCredits';
import { Marker } from './Marker';
import { listVisibleMarkers } from './markers';

function getPositionBox({ x, y }) {
  const radius = POSITION_DOT_SIZE / 2;
  return { left: x - radius, top: y - radius, width: POSITION_DOT_SIZE, height: POSITION_DOT_SIZE };
}

/** Everything that follows the camera. Nothing can be pressed during a pan, so lifting the finger is no tap. */
export function BaseMapLayers({
  viewStore,
  markerIndex,
  size,
  userPosition,
  bottomInset,
  onMarkerPress,
  onPress,
}) {
  const { t, localize } = useFormatter();
  const baseMap = useDatabaseQuery(getBaseMap).data;
  const viewState = useSyncExternalStore(viewStore.subscribe, viewStore.getState);
  const { camera, isPanning } = viewState;
  const markers = listVisibleMarkers(markerIndex, viewState, size);
  const names = useMemo(
    () => baseMap?.labels.map((label) => ({ ...label, text: localize(label.name) })) ?? [],
    [baseMap, localize],
  );

  const positionBox = userPosition && getPositionBox(toScreenPoint(userPosition, camera, size));
  const reservedBoxes = [getCreditsBox(size, bottomInset), positionBox].filter(Boolean);

  function panByAction({ nativeEvent: { actionName } }) {
    const offset = getDirectionOffset(actionName, Math.min(size.width, size.height) / 2);
    viewStore.animateCamera(clampCamera(panCamera(camera, offset), size));
  }

  return (
    <>
      <Pressable
        aria-label={t('map.mapLabel')}
        accessibilityActions={Object.keys(DIRECTIONS).map((name) => ({ name, label: t(`map.pan.${name}`) }))}
        onAccessibilityAction={panByAction}
        disabled={isPanning}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      >
        <View style={styles.land}>
          {baseMap && <LandLayer baseMap={baseMap} camera={camera} size={size} />}
        </View>
      </Pressable>
      <LabelLayer labels={layOutLabels(names, markers, camera, size, reservedBoxes)} />
      {positionBox && (
        <View style={[styles.position, positionBox]}>
          <PositionDot />
        </View>
      )}
      {markers.map((marker) => (
        <Marker key={marker.id} marker={marker} isDisabled={isPanning} onPress={onMarkerPress} />
      ))}
      <MapCredits camera={camera} bottomInset={bottomInset} />
    </>
  );
}

const styles = StyleSheet.create({
  land: { flex: 1, pointerEvents: 'none' },
  position: { position: 'absolute', pointerEvents: 'none' },
});
