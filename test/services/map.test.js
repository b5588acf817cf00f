import { act, screen } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { locationProvider } from '../../src/services/locationProvider';
import { MapView } from '../../src/services/MapView';
import { cameraMethods, setAccessToken, setTelemetryEnabled, sourceMethods } from '../fakes/mockMapbox';
import { openMap } from '../helpers/mapGestures';
import { openTab, pressControl, renderApp, typeText } from '../helpers/renderApp';

jest.mock('@rnmapbox/maps', () => require('../fakes/mockMapbox'));
jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const createFeature = (coordinates, properties = {}) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates },
});
const fireMapboxEvent = async (componentName, eventName, payload) => {
  const component = await screen.findByTestId(componentName, { includeHiddenElements: true });
  await act(async () => component.props[eventName](payload));
};
const pressFeatures = (features) =>
  fireMapboxEvent('ShapeSource', 'onPress', { features, coordinates: { latitude: 22.3, longitude: 114.17 } });

beforeEach(() => {
  jest.clearAllMocks();
  process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN = 'pk.test';
});
afterEach(() => jest.useRealTimers());

describe('MapView', () => {
  async function openTiledMap() {
    const services = await renderApp({ services: { MapView } });
    await openTab('Map');
    await fireMapboxEvent('MapView', 'onDidFinishLoadingMap');
    return services;
  }

  it('shows the base map, and never starts Mapbox, without a token', async () => {
    process.env.EXPO_PUBLIC_MAPBOX_ACCESS_TOKEN = '';
    await renderApp({ services: { MapView } });
    await openMap();
    expect(screen.getAllByLabelText(/^Group of/).length).toBeGreaterThan(0);
    expect(setAccessToken).not.toHaveBeenCalled();
  });

  it('does not start Mapbox in airplane mode, until the user retries online', async () => {
    const networkMonitor = { isOnline: jest.fn(async () => false) };
    await renderApp({ services: { MapView, networkMonitor } });
    await openMap();
    expect(setAccessToken).not.toHaveBeenCalled();
    networkMonitor.isOnline.mockResolvedValue(true);
    await pressControl('Try again');
    await fireMapboxEvent('MapView', 'onDidFinishLoadingMap');
    expect(screen.queryByText('Map tiles unavailable')).toBeNull();
  });

  it('turns telemetry off after setting the token', async () => {
    await openTiledMap();
    expect(setAccessToken).toHaveBeenCalledWith('pk.test');
    expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
    expect(setTelemetryEnabled.mock.invocationCallOrder[0]).toBeGreaterThan(
      setAccessToken.mock.invocationCallOrder[0],
    );
  });

  it('shows pins while tiles load, and gives the tiles up after a timeout', async () => {
    await renderApp({ services: { MapView } });
    const setTimeoutSpy = jest.spyOn(globalThis, 'setTimeout');
    await openTab('Map');
    await screen.findAllByLabelText(/^Group of/);
    expect(screen.queryByText('Map tiles unavailable')).toBeNull();
    const [onTimeout] = setTimeoutSpy.mock.calls.find(([, delayMs]) => delayMs === 15000);
    setTimeoutSpy.mockRestore();
    await act(async () => onTimeout());
    expect(screen.getByText('Map tiles unavailable')).toBeOnTheScreen();
  });

  it('returns to the base map at the same zoom on an error, but only when offline', async () => {
    const { networkMonitor } = await openTiledMap();
    await fireMapboxEvent('MapView', 'onCameraChanged', { properties: { center: [114.17, 22.3], zoom: 16 } });
    await fireMapboxEvent('MapView', 'onMapLoadingError');
    expect(screen.queryByText('Map tiles unavailable')).toBeNull();
    networkMonitor.isOnline.mockResolvedValue(false);
    await fireMapboxEvent('MapView', 'onMapLoadingError');
    expect(screen.getByText('100 m')).toBeOnTheScreen();
  });

  it('adds a location on a long press, and saves where its annotation is dropped', async () => {
    await openTiledMap();
    await fireMapboxEvent('MapView', 'onLongPress', createFeature([114.1, 22.4]));
    await typeText('Label', 'Site office');
    await pressControl('Save');
    await fireMapboxEvent('PointAnnotation', 'onDragEnd', createFeature([114.2, 22.33]));
    expect(await screen.findByText('Added by you · 22.3300, 114.2000')).toBeOnTheScreen();
  });

  it('selects the nearest of the pressed pins, and labels it', async () => {
    await openTiledMap();
    const [farPin, nearPin] = screen.getByTestId('ShapeSource').props.shape.features;
    await pressFeatures([
      createFeature([114.172, 22.3], farPin.properties),
      createFeature([114.171, 22.3], nearPin.properties),
    ]);
    const labelSource = screen.getAllByTestId('ShapeSource').at(-1);
    expect(labelSource.props.shape.features).toMatchObject([{ properties: { id: nearPin.properties.id } }]);
  });

  it('zooms into a cluster', async () => {
    await openTiledMap();
    sourceMethods.getClusterExpansionZoom.mockResolvedValue(12);
    await pressFeatures([createFeature([114.17, 22.3], { cluster: true, point_count: 5 })]);
    expect(cameraMethods.setCamera).toHaveBeenLastCalledWith(
      expect.objectContaining({ centerCoordinate: [114.17, 22.3], zoomLevel: 12.6 }),
    );
  });

  it('lists the places of a cluster that cannot expand', async () => {
    await openTiledMap();
    const features = screen.getByTestId('ShapeSource').props.shape.features.slice(0, 2);
    sourceMethods.getClusterExpansionZoom.mockResolvedValue(17);
    sourceMethods.getClusterLeaves.mockResolvedValue({ type: 'FeatureCollection', features });
    await pressFeatures([createFeature([114.17, 22.3], { cluster: true, point_count: 2 })]);
    expect(await screen.findByText('2 locations')).toBeOnTheScreen();
  });
});

describe('locationProvider', () => {
  it.each([
    ['undetermined', false],
    ['granted', false],
    ['denied', true],
  ])('reads the status "%s" without prompting', async (status, isDenied) => {
    Location.getForegroundPermissionsAsync.mockResolvedValue({ status, granted: status === 'granted' });
    expect(await locationProvider.isPermissionDenied()).toBe(isDenied);
    expect(Location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });

  it('returns the position as a coordinate', async () => {
    Location.getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 22.3, longitude: 114.17 } });
    expect(await locationProvider.getPosition()).toEqual({ lat: 22.3, lng: 114.17 });
  });

  it('names the cause when location services are off', async () => {
    Location.getCurrentPositionAsync.mockRejectedValue(new Error('Location services are disabled'));
    await expect(locationProvider.getPosition()).rejects.toMatchObject({ code: 'map.positionUnavailable' });
  });

  it('rejects when no position arrives before the timeout', async () => {
    jest.useFakeTimers();
    Location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
    const position = locationProvider.getPosition();
    jest.advanceTimersByTime(15000);
    await expect(position).rejects.toMatchObject({ code: 'map.positionUnavailable' });
  });
});
