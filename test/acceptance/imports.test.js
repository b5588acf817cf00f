import { screen } from '@testing-library/react-native';
import { createPdf } from '../helpers/importFixtures';
import { importThroughScreen } from '../helpers/importFlow';
import { pressControl, renderApp, TABLET, typeText } from '../helpers/renderApp';

test('acceptance 7: a word of a PDF imported as "v1" opens the reader on its page', async () => {
  const services = await renderApp({ size: TABLET });
  await importThroughScreen(services, await createPdf());

  await typeText('Search documents', 'bentonite');
  await pressControl(/^v1 · .* · Page 2$/);
  expect(await screen.findByText(/Page 2 of 3/)).toBeOnTheScreen();

  await pressControl('PDF');
  expect(await screen.findByLabelText('PDF page 2')).toBeOnTheScreen();
});
