import { screen, waitFor } from '@testing-library/react-native';
import { addPlace } from '../../src/features/map/placeRepository';
import { createFakeLocationProvider } from '../fakes/fakeLocationProvider';
import { dragOnMap, findPinPoint, openMap, pinchMap, waitForCamera } from '../helpers/mapGestures';
import {
  PHONE,
  pressControl,
  renderApp,
  resizeWindow,
  restartApp,
  TABLET,
  typeText,
} from '../helpers/renderApp';

const SITE_LABEL = 'Luen Wo Market';
const SEARCH_LABEL = 'Site, district or paper';

async function selectSite() {
  await pressControl('Search locations');
  await typeText(SEARCH_LABEL, '聯和市場');
  await pressControl(/^Luen Wo Market/);
  await waitForCamera();
}

it('shows a site with its document and source, without tiles or a connection', async () => {
  await renderApp({ services: { networkMonitor: { isOnline: async () => false } } });
  await openMap();
  await selectSite();
  expect(await screen.findByText('North · Approximate location')).toBeOnTheScreen();
  expect(
    await screen.findByText(/^PWSC\(2021-22\)28 · 25 Aug 2021 · Legislative Council · Version 1/),
  ).toBeOnTheScreen();
});

it('zooms by pinching and by the buttons', async () => {
  await renderApp();
  await openMap();
  await pinchMap(4);
  expect(await screen.findByText('2 km')).toBeOnTheScreen();
  await pressControl('Zoom out');
  expect(await screen.findByText('5 km')).toBeOnTheScreen();
});

it('zooms into a cluster, and lists its places once they share a point', async () => {
  const prepareDatabase = (database) =>
    database.runTransaction((transaction) =>
      transaction.executeScript(
        'DELETE FROM places WHERE rowid > 3; UPDATE places SET lat = 22.35, lng = iif(rowid = 1, 114.12, 114.1)',
      ),
    );
  await renderApp({ prepareDatabase });
  await openMap();
  await pressControl('Group of 3 locations');
  await pressControl('Group of 2 locations');
  expect(await screen.findByText('These share one point on the map.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Luen Wo Market/ })).toBeOnTheScreen();
});

it('moves an included pin only after "Adjust location", and resets it', async () => {
  await renderApp();
  await openMap();
  await selectSite();
  await dragOnMap(await findPinPoint(SITE_LABEL), { x: 20, y: 0 });
  expect(screen.getByText('North · Approximate location')).toBeOnTheScreen();

  await pressControl('Adjust location');
  await waitForCamera();
  await dragOnMap(await findPinPoint(SITE_LABEL), { x: 20, y: 0 });
  await pressControl('Done');
  expect(await screen.findByText('North · Adjusted by you from 22.5000, 114.1430')).toBeOnTheScreen();
  await pressControl('Reset');
  expect(await screen.findByText('North · Approximate location')).toBeOnTheScreen();
});

it('adds, links and moves a location with buttons alone', async () => {
  await renderApp();
  await openMap();
  await pressControl('Add location');
  await typeText('Label', 'Site office');
  await pressControl('Link a document (optional)');
  await typeText('Title or reference', 'PWSC(2021-22)10');
  await pressControl(/PWSC\(2021-22\)10/, 'radio');
  await pressControl('Save');
  await pressControl('Move pin north');
  await pressControl('Done');
  expect(await screen.findByText(/^Added by you · 22\.37\d+, 114\.1200$/)).toBeOnTheScreen();
  expect(await screen.findByText(/^PWSC\(2021-22\)10 · /)).toBeOnTheScreen();
});

it('renames and deletes a user location', async () => {
  await renderApp({
    prepareDatabase: (database) =>
      addPlace(database, { lat: 22.4, lng: 114.1, label: 'Yard', documentId: null }),
  });
  await openMap();
  await pressControl('Pin: Yard');
  await pressControl('Edit');
  await typeText('Label', 'Depot');
  await pressControl('Save');
  await screen.findByLabelText('Pin: Depot');
  await pressControl('Delete location');
  await pressControl('Delete');
  await waitFor(() => expect(screen.queryByLabelText('Pin: Depot')).toBeNull());
});

it('asks for the position only when the button is tapped', async () => {
  const { locationProvider } = await renderApp();
  await openMap();
  expect(locationProvider.requestPermission).not.toHaveBeenCalled();
  await pressControl('Centre on my position');
  expect(await screen.findByLabelText('Your position')).toBeOnTheScreen();
});

it('hides centring once permission is denied, also after a restart', async () => {
  const services = await renderApp({
    services: { locationProvider: createFakeLocationProvider({ grantsPermission: false }) },
  });
  await openMap();
  await pressControl('Centre on my position');
  expect(screen.queryByLabelText('Centre on my position')).toBeNull();
  await restartApp(services);
  await openMap();
  await waitFor(() => expect(screen.queryByLabelText('Centre on my position')).toBeNull());
});

it('keeps the search text and the selection when the layout changes', async () => {
  await renderApp({ size: PHONE });
  await openMap();
  await selectSite();
  resizeWindow(TABLET);
  expect(screen.getByLabelText(SEARCH_LABEL)).toHaveDisplayValue('聯和市場');
  expect(screen.getByText('North · Approximate location')).toBeOnTheScreen();
});
