import type {TFunction} from 'i18next';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language} from '../domain/text';
import {problemText} from '.';

export interface Words {
  t: TFunction;
  language: Language;
  /** The words for a `Problem`, or for whatever was thrown. */
  explain(cause: unknown): string;
}

export function useWords(): Words {
  const {t, i18n} = useTranslation();
  const language = i18n.language as Language;
  return useMemo(
    () => ({t, language, explain: cause => problemText(t, cause)}),
    [t, language],
  );
}
