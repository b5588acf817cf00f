import { createElement, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** The methods of the mounted Camera and ShapeSource. */
export const cameraMethods = { setCamera: jest.fn() };
export const sourceMethods = { getClusterExpansionZoom: jest.fn(), getClusterLeaves: jest.fn() };

function createComponent(name, methods) {
  return function MapboxComponent({ ref, style, ...props }) {
    useImperativeHandle(ref, () => methods);
    return createElement(View, { ...props, testID: name });
  };
}

// The parts of @rnmapbox/maps that the app uses. Each component is a view whose testID is its name.
export const setAccessToken = jest.fn(async (accessToken) => accessToken);
export const setTelemetryEnabled = jest.fn();
export const StyleURL = { Light: 'mapbox://styles/mapbox/light-v10' };
export const MapView = createComponent('MapView');
export const Camera = createComponent('Camera', cameraMethods);
export const ShapeSource = createComponent('ShapeSource', sourceMethods);
export const CircleLayer = createComponent('CircleLayer');
export const SymbolLayer = createComponent('SymbolLayer');
export const PointAnnotation = createComponent('PointAnnotation');
export const MarkerView = createComponent('MarkerView');
