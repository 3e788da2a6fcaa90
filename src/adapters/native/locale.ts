import { findBestLanguageTag } from 'react-native-localize';
import { LANGUAGES } from '../../types/settings';
import type { Locale } from '../system';

export const nativeLocale: Locale = {
  getDeviceLanguage: () => findBestLanguageTag(LANGUAGES)?.languageTag ?? 'en',
};
