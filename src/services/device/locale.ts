import {getLocales} from 'react-native-localize';
import type {Language} from '@/domain/text';

/** The library reads the browser's languages in the preview. */
export const deviceLanguage = (): Language =>
  getLocales()
    .map(locale => locale.languageCode)
    .find(code => code === 'ja' || code === 'en') ?? 'en';
