import { MAX_ZOOM } from './camera';

/**
 * @typedef {object} Pin What a MapView draws for a place.
 * @property {string} id
 * @property {number} lat
 * @property {number} lng
 * @property {string} label
 * @property {boolean} isUserAdded
 * @property {boolean} isDraggable
 * @property {boolean} isSelected
 */

export const CLUSTER_RADIUS = 48;
export const LARGE_CLUSTER_PIN_COUNT = 10;
export const MIN_PIN_LABEL_ZOOM = 12;

/** A tapped cluster is shown this far past the zoom at which it splits, so that its parts stand clear. */
export const CLUSTER_ZOOM_MARGIN = 0.6;

/** The places that the user added or adjusted can be dragged, as can the one being adjusted. */
export function createPins(places, { localize, selectedId, adjustedId }) {
  return places.map(({ id, lat, lng, label, isUserAdded, isMoved }) => ({
    id,
    lat,
    lng,
    label: localize(label),
    isUserAdded,
    isDraggable: isUserAdded || isMoved || id === adjustedId,
    isSelected: id === selectedId,
  }));
}

/** A pin inside a cluster could be neither seen as selected nor dragged. */
export const isStandalonePin = (pin) => pin.isDraggable || pin.isSelected;

export function toFeatureCollection(pins) {
  return {
    type: 'FeatureCollection',
    features: pins.map((pin) => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  };
}

/** The GeoJSON source that both map views cluster. */
export const toClusterSource = (pins) => toFeatureCollection(pins.filter((pin) => !isStandalonePin(pin)));

/** Whether zooming in separates a cluster. If not, its pins share a point and are listed instead. */
export const canExpandCluster = (expansionZoom) => expansionZoom <= MAX_ZOOM;
