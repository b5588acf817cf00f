import { containsHan } from '../../../search/normalization';
import { MIN_PIN_LABEL_ZOOM } from '../pins';
import { toScreenPoint } from '../projection';
import { doBoxesOverlap, getMarkerBox } from './markerBoxes';

const LABEL_HEIGHT = 17;
export const MAX_LABEL_WIDTH = 170;

// A name that would be covered is tried just below and above its position.
const NAME_OFFSETS = [0, 10, -10, 20, -20];
const PIN_LABEL_OFFSETS = [LABEL_HEIGHT / 2 + 1];

// An estimate, since measuring text is asynchronous.
function estimateWidth({ kind, text }) {
  const latinWidth = kind === 'region' ? 9.5 : 6.8;
  return Math.min(text.length * (containsHan(text) ? 13 : latinWidth), MAX_LABEL_WIDTH);
}

function listPinLabels(markers, zoom) {
  return markers
    .filter(
      (marker) => !marker.pinCount && (marker.isSelected || marker.isUserAdded || zoom >= MIN_PIN_LABEL_ZOOM),
    )
    .reverse()
    .map(({ id, label, point }) => ({ id, kind: 'pin', text: label, point, offsets: PIN_LABEL_OFFSETS }));
}

function listNameLabels(names, camera, size) {
  return names
    .filter(({ minZoom, maxZoom }) => camera.zoom >= minZoom && camera.zoom < (maxZoom ?? Infinity))
    .map((name) => ({ ...name, point: toScreenPoint(name, camera, size), offsets: NAME_OFFSETS }));
}

/**
 * Returns the pin labels and `names` that are in view, each with its `box`. None covers a marker, an earlier
 * label or one of `reservedBoxes`.
 */
export function layOutLabels(names, markers, camera, size, reservedBoxes = []) {
  const viewBox = { left: 0, top: 0, ...size };
  const occupiedBoxes = [...reservedBoxes, ...markers.map(getMarkerBox)];
  const labels = [];
  for (const label of [...listPinLabels(markers, camera.zoom), ...listNameLabels(names, camera, size)]) {
    const width = estimateWidth(label);
    const box = label.offsets
      .map((offset) => ({
        left: label.point.x - width / 2,
        top: label.point.y + offset - LABEL_HEIGHT / 2,
        width,
        height: LABEL_HEIGHT,
      }))
      .find((candidate) => !occupiedBoxes.some((occupiedBox) => doBoxesOverlap(candidate, occupiedBox)));
    if (!box || !doBoxesOverlap(box, viewBox)) continue;
    occupiedBoxes.push(box);
    labels.push({ ...label, box });
  }
  return labels;
}
