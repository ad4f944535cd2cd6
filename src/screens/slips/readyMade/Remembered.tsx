import type {ReactElement} from 'react';
import {Chip, Chips} from '@/components/Chip';
import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import type {Books} from '@/domain/books';
import {postingName} from '@/domain/chart/account';
import {KINDS} from '@/domain/readyMade/kinds';
import type {Given, KindName} from '@/domain/readyMade/memory';
import {rememberedOf, subjectOf} from '@/domain/readyMade/remembering';
import {useWords} from '@/i18n/useWords';

const MOST_SHOWN = 12;

interface Props {
  books: Books;
  kind: KindName;
  onPick(given: Given): void;
}

/** The latest figures for each name, one tap away. */
export function Remembered({books, kind, onPick}: Props): ReactElement | null {
  const {t, language} = useWords();
  const [subject, ...others] = KINDS[kind].fields;
  const latest = rememberedOf(books, kind).slice(-MOST_SHOWN).reverse();
  if (!latest.length || others.every(field => field.once)) {
    return null;
  }
  const nameOf = (given: Given) =>
    subject.type === 'name'
      ? subjectOf(books, given) || t('readyMade.unnamed')
      : postingName(books, subjectOf(books, given), null, language);
  return (
    <Column gap={2}>
      <Text size="small" tone="muted" bold>
        {t('readyMade.remembered')}
      </Text>
      <Chips scroll>
        {latest.map(given => (
          <Chip
            key={given.id}
            icon="history"
            label={nameOf(given)}
            onPress={() => onPick(given)}
          />
        ))}
      </Chips>
    </Column>
  );
}
