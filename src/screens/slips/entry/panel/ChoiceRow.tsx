import {memo} from 'react';
import {Icon} from '@/components/Icon';
import {Text, type Props as TextProps} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {PickItem} from '@/domain/entry/choices';
import {useWords, type Words} from '@/i18n/useWords';
import {useGetBooks} from '@/store/hooks';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {useFormPart, useSlipForm} from '../form/context';
import type {FormState} from '../form/SlipForm';
import {choiceWords, groupName, type ChoiceWords} from './choiceWords';

type Part = (words: ChoiceWords) => string;

const label: Part = words => words.label;
const detail: Part = words =>
  [words.detail, words.amount].filter(Boolean).join('\n');

const choiceAt = (state: FormState, at: number): PickItem | undefined =>
  state.choices.list[at];

/** The name of the group that starts at this row, if one does. */
function headingAt(state: FormState, at: number, words: Words): string | null {
  const group = choiceAt(state, at)?.group;
  return group && group !== choiceAt(state, at - 1)?.group
    ? groupName(words, group)
    : null;
}

function Wording({at, part, ...look}: {at: number; part: Part} & TextProps) {
  const words = useWords();
  const getBooks = useGetBooks();
  const text = useFormPart(state => {
    const choice = choiceAt(state, at);
    return choice && part(choiceWords(words, getBooks(), choice));
  });
  return <Text {...look}>{text}</Text>;
}

/**
 * A row reads its choice from the form, by position. A keystroke then redraws
 * the words that changed, and neither their row nor the list around it.
 */
export const ChoiceRow = memo(function Option({at}: {at: number}) {
  const words = useWords();
  const styles = useStyles();
  const form = useSlipForm();
  const kind = useFormPart(state => {
    const choice = choiceAt(state, at);
    return choice && (choice.group === 'add' ? choice.kind : 'found');
  });
  const heading = useFormPart(state => headingAt(state, at, words));
  const highlighted = useFormPart(
    state => state.highlighted === state.choices.chips.length + at,
  );
  return (
    <Touchable
      tabIndex={-1}
      onPress={() => form.choose(choiceAt(form.state, at) as PickItem)}
      style={[
        kind ? styles.row : styles.away,
        heading !== null && styles.start,
        highlighted && styles.highlighted,
      ]}>
      {heading ? (
        <Text
          aria-hidden
          size="small"
          tone="muted"
          numberOfLines={2}
          style={styles.group}>
          {heading}
        </Text>
      ) : null}
      {kind && kind !== 'found' && (
        <Icon
          name={kind === 'asDescription' ? 'pencil-outline' : 'plus'}
          size={18}
        />
      )}
      <Wording
        at={at}
        part={label}
        grow
        numberOfLines={1}
        tone={kind === 'found' ? 'text' : 'accent'}
        bold={highlighted}
      />
      <Wording
        at={at}
        part={detail}
        size="small"
        tone="muted"
        align="right"
        numberOfLines={2}
        style={styles.detail}
      />
    </Touchable>
  );
});

const useStyles = themedStyles(({colors}) => ({
  row: {
    height: TOUCH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    paddingLeft: 88,
    paddingRight: 12,
  },
  away: {display: 'none'},
  start: {borderTopWidth: 1, borderColor: colors.border},
  highlighted: {backgroundColor: colors.accentTint},
  group: {position: 'absolute', left: 12, width: 68},
  detail: {maxWidth: '34%'},
}));
