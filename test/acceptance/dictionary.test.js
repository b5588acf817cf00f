import { screen } from '@testing-library/react-native';
import { pressControl, renderApp, typeText } from '../helpers/renderApp';

test('acceptance 2: the Chinese for scaffolding finds the English term, whose speaker button plays', async () => {
  const { speechSynthesizer } = await renderApp();

  await typeText('English, 中文, Jyutping or Pinyin', '棚架');
  await pressControl('scaffolding 棚架');
  await screen.findByRole('button', { name: 'Play English', disabled: false });
  await pressControl('Play English');

  expect(screen.getByRole('heading', { name: 'scaffolding' })).toBeOnTheScreen();
  expect(speechSynthesizer.speak).toHaveBeenCalledWith(
    'scaffolding',
    expect.objectContaining({ languageTag: 'en-GB' }),
  );
});
