import type {TFunction} from 'i18next';
import {createContext, useContext, useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Language} from '@/domain/text';
import {i18n, problemText} from '.';

export interface Words {
  t: TFunction;
  language: Language;
  /** The words for a `Problem`, or for whatever was thrown. */
  explain(cause: unknown): string;
}

export const WordsContext = createContext<Words | null>(null);

export const useWords = (): Words => useContext(WordsContext) as Words;

/** A text without values is looked up once: a slip asks for a hundred as it opens. */
function remembering(translate: TFunction): TFunction {
  const known = new Map<string, string>();
  const lookUp = translate as (key: string, values?: object) => string;
  return ((key, values) => {
    const text = (!values && known.get(key)) || lookUp(key, values);
    if (!values) {
      known.set(key, text);
    }
    return text;
  }) satisfies typeof lookUp as TFunction;
}

/** For the one provider. `useTranslation` in every component would cost each a copy of the instance. */
export function useCurrentWords(): Words {
  const {t: translate} = useTranslation(undefined, {i18n});
  const language = i18n.language as Language;
  return useMemo(() => {
    const t = remembering(translate);
    return {t, language, explain: cause => problemText(t, cause)};
  }, [translate, language]);
}
