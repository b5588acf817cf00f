import { useCallback, useRef, useState } from 'react';
import { getCameraShowing, getTerritoryCamera } from '../camera';
import { toScreenPoint } from '../projection';

const MIN_PLACE_ZOOM = 12;
// Fractions of the map's height: a selected pin belongs between the header and the sheet.
const CLEAR_AREA = { top: 0.2, middle: 0.36, bottom: 0.5 };
const CLEAR_SIDE_MARGIN = 70;

/** Drives a MapView of `size`: `viewProps` go to the view, and `camera` has the commands. */
export function useMapCamera(size) {
  const viewRef = useRef(null);
  const [initialCamera] = useState(() => getTerritoryCamera(size));
  const cameraRef = useRef(initialCamera);
  const onCameraChange = useCallback((newCamera) => {
    cameraRef.current = newCamera;
  }, []);
  const getCamera = () => cameraRef.current;
  const moveCamera = (target) => viewRef.current.moveCamera(target);

  function showCoordinate(coordinate, minZoom = MIN_PLACE_ZOOM) {
    const point = { x: size.width / 2, y: size.height * CLEAR_AREA.middle };
    moveCamera(getCameraShowing(coordinate, point, Math.max(getCamera().zoom, minZoom), size));
  }

  /** Moves the camera only if a sheet or a control would cover the coordinate, and keeps the zoom. */
  function revealCoordinate(coordinate) {
    const { x, y } = toScreenPoint(coordinate, getCamera(), size);
    const isClear =
      x > CLEAR_SIDE_MARGIN &&
      x < size.width - CLEAR_SIDE_MARGIN &&
      y > size.height * CLEAR_AREA.top &&
      y < size.height * CLEAR_AREA.bottom;
    if (!isClear) showCoordinate(coordinate, 0);
  }

  return {
    viewProps: { ref: viewRef, initialCamera, onCameraChange },
    camera: {
      getCamera,
      showCoordinate,
      revealCoordinate,
      showTerritory: () => moveCamera(getTerritoryCamera(size)),
      changeZoom: (zoomChange) => moveCamera({ ...getCamera(), zoom: getCamera().zoom + zoomChange }),
    },
  };
}
