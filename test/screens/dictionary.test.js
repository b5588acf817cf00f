import { act, screen, waitFor } from '@testing-library/react-native';
import { createFakeSpeechSynthesizer } from '../fakes/fakeSpeechSynthesizer';
import { openTab, pressControl, renderApp, restartApp, TABLET, typeText } from '../helpers/renderApp';

const searchTerm = (text) => typeText('English, 中文, Jyutping or Pinyin', text);

async function openScaffolding() {
  await searchTerm('scaff');
  await pressControl('scaffolding 棚架');
  await screen.findByRole('button', { name: 'Play English', disabled: false });
}

test('shows the results of the last keystroke, with the alias that matched', async () => {
  await renderApp();

  await searchTerm('sc');
  await searchTerm('石屎');

  expect(await screen.findByRole('button', { name: 'concrete 混凝土, On site 石屎' })).toBeOnTheScreen();
  expect(screen.queryByText('scaffolding')).toBeNull();
});

test('offers to clear the discipline filter when nothing matches within it', async () => {
  await renderApp();
  await pressControl('Geotechnical');
  await searchTerm('liquidated damages');

  await pressControl('Clear filters');

  expect(await screen.findByRole('button', { name: /^liquidated damages / })).toBeOnTheScreen();
});

test('passes an unmatched query to the document search', async () => {
  await renderApp();
  await searchTerm('zzzz');

  await pressControl('Search the documents');

  expect(await screen.findByRole('tab', { name: 'Documents', selected: true })).toBeOnTheScreen();
  expect(await screen.findByDisplayValue('zzzz')).toBeOnTheScreen();
});

test('shows the playing state until the speech ends', async () => {
  const { speechSynthesizer } = await renderApp();
  await openScaffolding();

  await pressControl('Play Cantonese');
  expect(screen.getByRole('button', { name: 'Stop Cantonese' })).toBeOnTheScreen();
  await act(async () => speechSynthesizer.finishSpeech());

  expect(await screen.findByRole('button', { name: 'Play Cantonese' })).toBeOnTheScreen();
  expect(speechSynthesizer.speak).toHaveBeenCalledWith(
    '棚架',
    expect.objectContaining({ languageTag: 'yue-HK' }),
  );
});

test('disables Cantonese with a message where only Mandarin is installed', async () => {
  await renderApp({ services: { speechSynthesizer: createFakeSpeechSynthesizer(['en-GB', 'zh-CN']) } });

  await openScaffolding();

  expect(screen.getByRole('button', { name: 'Play Cantonese' })).toBeDisabled();
  expect(screen.getByText(/No voice is installed for Cantonese/)).toBeOnTheScreen();
});

test('copies a term with its source and date', async () => {
  const { clipboard } = await renderApp();
  await openScaffolding();

  await pressControl('Copy');

  expect(clipboard.copyText).toHaveBeenCalledWith(
    expect.stringMatching(/^scaffolding 棚架\n.+\n.+\nPlumbline glossary · Version \d+ · .+\d{4}$/),
  );
});

test('keeps recent look-ups across a restart until they are cleared', async () => {
  const services = await renderApp();
  await openScaffolding();
  await restartApp(services);
  await screen.findByRole('button', { name: 'scaffolding 棚架' });

  await pressControl('Clear');

  await waitFor(() => expect(screen.queryByText('Recent look-ups')).toBeNull());
});

test('keeps a favourite across a restart, and restores it on Undo', async () => {
  const services = await renderApp({ size: TABLET });
  await openScaffolding();
  await pressControl('Add to favourites');
  await restartApp(services);
  await openTab('Favourites');

  await pressControl('Remove scaffolding from favourites');
  await screen.findByText('No favourites yet');
  await pressControl('Undo');

  expect(await screen.findByText('Terms · 1')).toBeOnTheScreen();
});

test('filters favourites by kind, and opens one', async () => {
  const services = await renderApp();
  const favourites = [
    { itemType: 'term', itemId: 'beam', added: '2027-01-11T04:00:00.000Z' },
    { itemType: 'document', itemId: 'sample-contract', added: '2027-01-11T03:00:00.000Z' },
  ];
  await services.keyValueStore.setItem('favourites', JSON.stringify(favourites));
  await restartApp(services);
  await pressControl('Favourites');
  await screen.findByText('Documents · 1');

  await pressControl('Terms');
  expect(screen.queryByText('Documents · 1')).toBeNull();
  await pressControl(/^beam/);

  expect(await screen.findByRole('heading', { name: 'beam' })).toBeOnTheScreen();
});

test('returns from Favourites to the tab whose star opened it', async () => {
  await renderApp();
  await openTab('Projects');
  await pressControl('Favourites');
  await screen.findByText('No favourites yet');

  await pressControl('Back');

  expect(await screen.findByRole('tab', { name: 'Projects', selected: true })).toBeOnTheScreen();
});
