import { screen } from '@testing-library/react-native';
import { dragOnMap, findPinPoint, longPressMap, openMap, waitForCamera } from '../helpers/mapGestures';
import { pressControl, renderApp, restartApp, typeText } from '../helpers/renderApp';

it('acceptance 12: a location added by a long press and then dragged is at its new position after a restart', async () => {
  const services = await renderApp();
  await openMap();
  await longPressMap({ x: 120, y: 260 });
  await typeText('Label', 'Site office');
  await pressControl('Save');
  await waitForCamera();
  const start = await findPinPoint('Site office');

  await dragOnMap(start, { x: 60, y: 90 });
  await screen.findByText('Location moved');
  await restartApp(services);
  await openMap();

  expect(await findPinPoint('Site office')).toEqual({
    x: expect.closeTo(start.x + 60),
    y: expect.closeTo(start.y + 90),
  });
});
