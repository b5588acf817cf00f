import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';

export const deviceInfo = {
  /** The user's preferred language as a BCP 47 tag, such as "zh-Hant-HK". */
  getLanguageTag: () => getLocales()[0].languageTag,
  getAppVersion: () => Constants.expoConfig.version,
};
