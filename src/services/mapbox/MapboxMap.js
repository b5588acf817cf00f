import { Camera, MapView, MarkerView, StyleURL } from '@rnmapbox/maps';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/theme';
import {
  CAMERA_ANIMATION_MS,
  clampCamera,
  getMinZoom,
  MAP_BOUNDS,
  MAX_ZOOM,
} from '../../features/map/camera';
import { PositionDot } from '../../features/map/components/PositionDot';
import { isStandalonePin } from '../../features/map/pins';
import { useFormatter } from '../../hooks/useFormatter';
import { ClusteredPins } from './ClusteredPins';
import { fromPosition, toPosition } from './positions';
import { StandaloneLabels } from './StandaloneLabels';
import { StandalonePin } from './StandalonePin';

const MAX_BOUNDS = { ne: [MAP_BOUNDS.east, MAP_BOUNDS.north], sw: [MAP_BOUNDS.west, MAP_BOUNDS.south] };

const toCameraStop = (camera) => ({ centerCoordinate: toPosition(camera), zoomLevel: camera.zoom });

/** A MapView (see ../MapView.js) on Mapbox tiles. `isHidden` hides it from screen readers while it loads. */
export function MapboxMap({
  ref,
  pins,
  initialCamera,
  size,
  insets,
  userPosition,
  isHidden,
  onCameraChange,
  onPress,
  onLongPress,
  onPinsPress,
  onPinMove,
  onLoad,
  onLoadingError,
}) {
  const { t, language } = useFormatter();
  const cameraRef = useRef(null);

  function moveCamera(camera, animationDuration = CAMERA_ANIMATION_MS) {
    const animationMode = animationDuration > 0 ? 'easeTo' : 'none';
    cameraRef.current.setCamera({
      ...toCameraStop(clampCamera(camera, size)),
      animationMode,
      animationDuration,
    });
  }
  useImperativeHandle(ref, () => ({ moveCamera }));

  const standalonePins = pins.filter(isStandalonePin);
  const bottom = insets.bottom + spacing.sm;
  // MapView passes its props straight to the native view; only View translates the aria-* ones.
  return (
    <View aria-hidden={isHidden} style={StyleSheet.absoluteFill}>
      <MapView
        accessibilityLabel={t('map.mapLabel')}
        style={StyleSheet.absoluteFill}
        styleURL={StyleURL.Light}
        projection="mercator"
        localizeLabels={{ locale: language }}
        rotateEnabled={false}
        pitchEnabled={false}
        scaleBarUnits="metric"
        scaleBarPosition={{ top: insets.top + spacing.md, left: spacing.md }}
        logoPosition={{ bottom, left: spacing.md }}
        attributionPosition={{ bottom, right: spacing.md }}
        onCameraChanged={({ properties }) =>
          onCameraChange({ ...fromPosition(properties.center), zoom: properties.zoom })
        }
        onPress={() => onPress()}
        onLongPress={({ geometry }) => onLongPress(fromPosition(geometry.coordinates))}
        onDidFinishLoadingMap={onLoad}
        onMapLoadingError={onLoadingError}
      >
        <Camera
          ref={cameraRef}
          defaultSettings={toCameraStop(initialCamera)}
          minZoomLevel={getMinZoom(size)}
          maxZoomLevel={MAX_ZOOM}
          maxBounds={MAX_BOUNDS}
        />
        <ClusteredPins pins={pins} onPinsPress={onPinsPress} onMoveCamera={moveCamera} />
        <StandaloneLabels pins={standalonePins} />
        {standalonePins.map((pin) => (
          <StandalonePin key={pin.id} pin={pin} onPress={() => onPinsPress([pin.id])} onMove={onPinMove} />
        ))}
        {userPosition && (
          <MarkerView coordinate={toPosition(userPosition)} allowOverlap>
            <PositionDot />
          </MarkerView>
        )}
      </MapView>
    </View>
  );
}
