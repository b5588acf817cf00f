import { screen } from '@testing-library/react-native';
import { openTab, pressControl, renderApp, typeText } from '../helpers/renderApp';

test('opens a project once it is created', async () => {
  await renderApp();
  await openTab('Projects');

  await pressControl('New project');
  await typeText('Project name', 'Kai Tak 2B');
  await pressControl('Create');

  expect(await screen.findByRole('heading', { name: 'Kai Tak 2B' })).toBeOnTheScreen();
});
