// A GeoJSON position has the longitude first.
export const toPosition = ({ lat, lng }) => [lng, lat];
export const fromPosition = ([lng, lat]) => ({ lat, lng });
