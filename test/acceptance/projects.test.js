import { screen } from '@testing-library/react-native';
import { openTab, renderApp } from '../helpers/renderApp';

test('acceptance 1: a fresh install has no project and shows the empty state', async () => {
  await renderApp();

  await openTab('Projects');

  expect(await screen.findByText('Create your first project')).toBeOnTheScreen();
});
