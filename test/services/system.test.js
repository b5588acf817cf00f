import NetInfo from '@react-native-community/netinfo';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { shareAsync } from 'expo-sharing';
import { clipboard } from '../../src/services/clipboard';
import { deviceInfo } from '../../src/services/deviceInfo';
import { linkOpener } from '../../src/services/linkOpener';
import { networkMonitor } from '../../src/services/networkMonitor';
import { shareSheet } from '../../src/services/shareSheet';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'zh-Hant-HK' }, { languageTag: 'en-HK' }],
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('reports isConnected %s as online %s', async (isConnected, expectedIsOnline) => {
  NetInfo.fetch.mockResolvedValueOnce({ isConnected });

  expect(await networkMonitor.isOnline()).toBe(expectedIsOnline);
});

test('turns off the reachability probe of NetInfo', () => {
  const [[{ reachabilityShouldRun }]] = NetInfo.configure.mock.calls;

  expect(reachabilityShouldRun()).toBe(false);
});

test('shares a file with its MIME type, which Android needs', async () => {
  await shareSheet.shareFile({ uri: 'file:///app/a.pdf', fileName: 'a.pdf', mimeType: 'application/pdf' });

  expect(shareAsync).toHaveBeenCalledWith('file:///app/a.pdf', {
    mimeType: 'application/pdf',
    dialogTitle: 'a.pdf',
  });
});

test('rejects a link that no app can open', async () => {
  openURL.mockRejectedValueOnce(new Error('Unable to open URL: tel:21234567'));

  await expect(linkOpener.openUrl('tel:21234567')).rejects.toThrow('Unable to open URL');
});

test('copies plain text', async () => {
  await clipboard.copyText('棚架');

  expect(setStringAsync).toHaveBeenCalledWith('棚架');
});

test('reads the first preferred language', () => {
  expect(deviceInfo.getLanguageTag()).toBe('zh-Hant-HK');
});
