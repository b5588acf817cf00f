/**
 * @typedef {object} MapViewProps The types are those of src/features/map/projection.js and pins.js.
 * @property {{current: {moveCamera: (camera: Camera) => void}}} ref
 * @property {Pin[]} pins
 * @property {Camera} initialCamera
 * @property {Size} size Of the parent, which the view fills.
 * @property {{top: number, bottom: number}} insets The heights that a header and a sheet cover.
 * @property {?Coordinate} userPosition
 * @property {(camera: Camera) => void} onCameraChange
 * @property {() => void} onPress A tap on no pin.
 * @property {(coordinate: Coordinate) => void} onLongPress
 * @property {(pinIds: string[]) => void} onPinsPress One pin, or the several that share a point.
 * @property {(pinId: string, coordinate: Coordinate) => Promise<void>} onPinMove Resolves once `pins` is current.
 */

/**
 * Mapbox tiles where a token is set, else the base map. Android crashes if a Mapbox view mounts without
 * a token, so the library is then never loaded.
 *
 * @param {MapViewProps} props
 */
export function MapView(props) {
  const accessToken = process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN;
  if (!accessToken) {
    const { BaseMap } = require('../features/map/baseMap/BaseMap');
    return <BaseMap {...props} />;
  }
  const { TiledMap } = require('./mapbox/TiledMap');
  return <TiledMap {...props} accessToken={accessToken} />;
}
