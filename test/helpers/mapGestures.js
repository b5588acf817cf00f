import { act, screen } from '@testing-library/react-native';
import { StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { CAMERA_ANIMATION_MS } from '../../src/features/map/camera';
import { openTab } from './renderApp';

const fireGesture = (testId, events) =>
  act(async () => fireGestureHandler(getByGestureTestId(testId), events));

export async function openMap() {
  await openTab('Map');
  await screen.findByText('Map tiles unavailable');
}

export function waitForCamera() {
  return act(() => new Promise((resolve) => setTimeout(resolve, CAMERA_ANIMATION_MS * 2)));
}

/** Returns the middle of the pin's touch target. */
export async function findPinPoint(label) {
  const { left, top, width, height } = StyleSheet.flatten(
    (await screen.findByLabelText(`Pin: ${label}`)).props.style,
  );
  return { x: left + width / 2, y: top + height / 2 };
}

export function longPressMap(point) {
  return fireGesture('map-long-press', [
    { state: State.BEGAN, ...point },
    { state: State.ACTIVE, ...point },
    { state: State.END },
  ]);
}

export function dragOnMap(start, offset) {
  const end = {
    x: start.x + offset.x,
    y: start.y + offset.y,
    translationX: offset.x,
    translationY: offset.y,
  };
  return fireGesture('map-pan', [
    { state: State.BEGAN, ...start, translationX: 0, translationY: 0, velocityX: 0, velocityY: 0 },
    { state: State.ACTIVE, ...start, translationX: 0, translationY: 0 },
    { state: State.ACTIVE, ...end },
    { state: State.END, ...end, velocityX: 0, velocityY: 0 },
  ]);
}

export function pinchMap(scale) {
  const focus = { focalX: 195, focalY: 422 };
  return fireGesture('map-pinch', [
    { state: State.BEGAN, scale: 1, ...focus },
    { state: State.ACTIVE, scale: 1, ...focus },
    { state: State.ACTIVE, scale, ...focus },
    { state: State.END },
  ]);
}
