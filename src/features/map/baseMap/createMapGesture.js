import { Gesture } from 'react-native-gesture-handler';
import { clampCamera, clampCoordinate, panCamera, zoomCamera } from '../camera';
import { offsetCoordinate, toCoordinate } from '../projection';
import { findMarkerAt } from './markerBoxes';
import { listVisibleMarkers } from './markers';

const MIN_PAN_DISTANCE = 6;
const MIN_FLING_SPEED = 400;
const FLING_DURATION_SECONDS = 0.1;

/** Returns the gesture of the whole map. Taps on markers are left to the markers, which are buttons. */
export function createMapGesture({ viewStore, markerIndex, size, onLongPress, onPinMove }) {
  const getCamera = () => viewStore.getState().camera;
  const findMarker = (point) =>
    findMarkerAt(listVisibleMarkers(markerIndex, viewStore.getState(), size), point);

  function beginPan(event) {
    const marker = findMarker(event);
    viewStore.changeState({ grab: marker?.isDraggable ? { pin: marker, x: event.x, y: event.y } : null });
  }

  function changePan({ x, y, changeX, changeY }) {
    const { camera, grab } = viewStore.getState();
    if (grab) {
      const coordinate = offsetCoordinate(grab.pin, { x: x - grab.x, y: y - grab.y }, camera.zoom);
      viewStore.changeState({ draggedPin: { ...grab.pin, ...clampCoordinate(coordinate) } });
    } else {
      viewStore.setCamera(clampCamera(panCamera(camera, { x: -changeX, y: -changeY }), size));
    }
  }

  async function endPan({ velocityX, velocityY }, isCompleted) {
    const { camera, draggedPin } = viewStore.getState();
    // A frame later, so that the release that ends the pan is not also taken as a press.
    requestAnimationFrame(() => viewStore.changeState({ isPanning: false }));
    if (draggedPin) {
      // The pin stays where it was dropped until the save ends, and returns if that fails.
      if (isCompleted) await onPinMove(draggedPin.id, { lat: draggedPin.lat, lng: draggedPin.lng });
      viewStore.changeState({ draggedPin: null });
    } else if (Math.hypot(velocityX, velocityY) > MIN_FLING_SPEED) {
      const offset = { x: -velocityX * FLING_DURATION_SECONDS, y: -velocityY * FLING_DURATION_SECONDS };
      viewStore.animateCamera(clampCamera(panCamera(camera, offset), size));
    }
  }

  function changePinch({ scaleChange, focalX, focalY }) {
    const camera = zoomCamera(getCamera(), Math.log2(scaleChange), { x: focalX, y: focalY }, size);
    viewStore.setCamera(clampCamera(camera, size));
  }

  function zoomInAt(point) {
    if (!findMarker(point))
      viewStore.animateCamera(clampCamera(zoomCamera(getCamera(), 1, point, size), size));
  }

  function reportLongPress(point) {
    if (!findMarker(point)) onLongPress(toCoordinate(point, getCamera(), size));
  }

  return Gesture.Simultaneous(
    Gesture.Pan()
      .withTestId('map-pan')
      .runOnJS(true)
      .minDistance(MIN_PAN_DISTANCE)
      .averageTouches(true)
      .onBegin(beginPan)
      .onStart(() => viewStore.changeState({ isPanning: true }))
      .onChange(changePan)
      .onEnd(endPan),
    Gesture.Pinch().withTestId('map-pinch').runOnJS(true).onChange(changePinch),
    Gesture.Tap()
      .runOnJS(true)
      .numberOfTaps(2)
      .maxDistance(MIN_PAN_DISTANCE * 4)
      .onStart(zoomInAt),
    Gesture.LongPress().withTestId('map-long-press').runOnJS(true).onStart(reportLongPress),
  );
}
