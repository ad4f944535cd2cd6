import {createInstance, type TFunction} from 'i18next';
import {problemOf, type Problem} from '@/domain/problem';
import type {Language} from '@/domain/text';
import * as areas from './areas';

type Translations = {[Area in keyof typeof areas]: (typeof areas)[Area]['en']};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: {translation: Translations};
  }
}

/** Each language under its own name, whatever language is shown. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ja: '日本語',
  en: 'English',
};

const translationsIn = (language: Language) => ({
  translation: Object.fromEntries(
    Object.entries(areas).map(([name, area]) => [name, area[language]]),
  ),
});

/** Hermes has no Intl.PluralRules, so no text takes a `count`: use another name. */
export const i18n = createInstance();
void i18n.init({
  lng: 'en',
  initAsync: false,
  resources: {en: translationsIn('en'), ja: translationsIn('ja')},
  // React Native shows text as text; documents escape for themselves.
  interpolation: {escapeValue: false},
});

/** The words for a `Problem`, or for whatever was thrown. */
export function problemText(t: TFunction, cause: unknown): string {
  const {code, values} =
    cause instanceof Error || !(cause as Problem)?.code
      ? problemOf(cause)
      : (cause as Problem);
  const [area, name] = code.split('.');
  return t(`${area}.problem.${name}` as 'common.problem.unexpected', {
    replace: values,
    defaultValue: code,
  });
}
