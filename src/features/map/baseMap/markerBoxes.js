import { sizes } from '../../../constants/theme';

const TARGET_SIZE = sizes.touchTarget;

/** A marker's touch target. A cluster is centred on its point, and a pin stands on it. */
export function getMarkerBox({ point, pinCount }) {
  return {
    left: point.x - TARGET_SIZE / 2,
    top: point.y - (pinCount ? TARGET_SIZE / 2 : TARGET_SIZE),
    width: TARGET_SIZE,
    height: TARGET_SIZE,
  };
}

export function doBoxesOverlap(first, second) {
  return (
    first.left < second.left + second.width &&
    second.left < first.left + first.width &&
    first.top < second.top + second.height &&
    second.top < first.top + first.height
  );
}

/** Returns the topmost marker at a screen point, if any. */
export function findMarkerAt(markers, { x, y }) {
  const pointBox = { left: x, top: y, width: 0, height: 0 };
  return markers.findLast((marker) => doBoxesOverlap(getMarkerBox(marker), pointBox));
}
