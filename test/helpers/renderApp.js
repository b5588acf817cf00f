import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { App } from '../../src/App';
import { openDatabase } from '../../src/database/openDatabase';
import { createFakeServices } from '../fakes/createFakeServices';

export const PHONE = { width: 390, height: 844 };
export const TABLET = { width: 1180, height: 820 };

export function resizeWindow(size) {
  const dimensions = { ...size, scale: 2, fontScale: 1 };
  act(() => Dimensions.set({ window: dimensions, screen: dimensions }));
}

async function mountApp(services) {
  render(<App services={services} />);
  await screen.findAllByRole('tab');
}

/**
 * Renders the whole app on real SQLite with the test pack, and returns its fake services.
 * `services` replaces some of them; `prepareDatabase(database)` stores data before the launch.
 */
export async function renderApp({ services: overrides, size = PHONE, prepareDatabase } = {}) {
  const services = { ...(await createFakeServices()), ...overrides };
  if (prepareDatabase) {
    const database = await openDatabase(services.database);
    await prepareDatabase(database);
    await database.close();
  }
  resizeWindow(size);
  await mountApp(services);
  return services;
}

/** Quits the app, and launches it again on the same storage. */
export async function restartApp(services) {
  screen.unmount();
  await mountApp(services);
}

/** Presses the last control with this accessible name, which is the one in front if a dialog is open. */
export async function pressControl(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => fireEvent.press(controls.at(-1)));
}

export function openTab(name) {
  return pressControl(name, 'tab');
}

export async function typeText(label, text) {
  const fields = await screen.findAllByLabelText(label);
  await act(async () => fireEvent.changeText(fields.at(-1), text));
}
