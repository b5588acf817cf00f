import { screen, within } from '@testing-library/react-native';
import { createFakeLocalModel } from '../fakes/fakeLocalModel';
import { askQuestion, openAskTab } from '../helpers/askActions';

afterEach(() => jest.restoreAllMocks());

test('acceptance 9: offline, a question returns passages with source, version and page, and makes no request', async () => {
  const fetchSpy = jest.spyOn(global, 'fetch');
  const sourceFetcher = { fetch: jest.fn() };
  await openAskTab({ services: { networkMonitor: { isOnline: async () => false }, sourceFetcher } });

  await askQuestion('碼頭每隔幾遠要有救生圈？');

  const passage = within(await screen.findByRole('button', { name: /^Clause 2 · Lifebuoys/ }));
  expect(passage.getByText('Pier rules')).toBeOnTheScreen();
  expect(passage.getByText('Harbour Works · Rev. A · 5 Jan 2026 · Page 2')).toBeOnTheScreen();
  expect(fetchSpy).not.toHaveBeenCalled();
  expect(sourceFetcher.fetch).not.toHaveBeenCalled();
});

test('acceptance 10: without an on-device model, the banner shows with the original passages', async () => {
  const localModel = createFakeLocalModel({ isAvailable: false });
  await openAskTab({ services: { localModel } });

  await askQuestion('How far apart are the lifebuoys?');

  expect(
    await screen.findByText('Explanations unavailable on this device; showing original text'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/A lifebuoy with a floating line hangs/)).toBeOnTheScreen();
  expect(screen.getByText(/Check the original before acting/)).toBeOnTheScreen();
  expect(localModel.requests).toEqual([]);
});
