import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import type {Action} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {choose} from '@/domain/entry/filling';
import {applyEffect, type SlipContext} from '@/domain/guided/booking';
import {keepAnswers} from '@/domain/guided/lineAnswers';
import {
  notesOn,
  type AccountOffer,
  type LineNote,
} from '@/domain/guided/lineNotes';
import {withRetypedAnswersRemoved} from '@/domain/guided/staleEffects';
import {yen} from '@/domain/money';
import type {DraftLine} from '@/domain/slips/draft';
import {ACCOUNT_FIELD} from '@/domain/slips/slip';
import {DESCRIPTION_LIMIT} from '@/domain/text';
import {useWords, type Words} from '@/i18n/useWords';
import {useTheme} from '@/theme/styles';
import {accountText, effectValues, exceededText} from './effectWords';

export interface NotesProps {
  slip: SlipContext;
  line: DraftLine;
  /** The line's interview is open. */
  interviewing: boolean;
  onChange(line: DraftLine): void;
  /** Opens the interview. */
  onAnswer(): void;
}

interface Shown {
  text: string;
  /** It asks for nothing. */
  calm?: boolean;
  actions?: Action[];
}

function shownOf(words: Words, props: NotesProps, note: LineNote): Shown {
  const {t} = words;
  const {line, onChange, onAnswer} = props;
  const {chart} = props.slip;
  const moveTo = ({side, accountId}: AccountOffer): Action => ({
    label: t('guided.changeTo', {value: accountText(words, chart, accountId)}),
    onPress: () =>
      onChange(choose(chart, line, {[ACCOUNT_FIELD[side]]: accountId})),
  });
  switch (note.kind) {
    case 'retyped':
      return {
        text: t('guided.note.retyped'),
        actions: [
          {
            label: t('guided.remove'),
            onPress: () => onChange(withRetypedAnswersRemoved(chart, line)),
          },
          {
            label: t('guided.keepAnswers'),
            onPress: () => onChange(keepAnswers(line)),
          },
        ],
      };
    case 'askedAgain':
    case 'unfinished':
      return {
        text: t(`guided.note.${note.kind}`),
        actions: [{label: t('guided.goOn'), onPress: onAnswer}],
      };
    case 'cut':
      return {text: t('guided.note.cut', {limit: DESCRIPTION_LIMIT})};
    case 'exceeded':
      return {
        text: exceededText(words, note.result),
        actions: note.offer && [moveTo(note.offer)],
      };
    case 'withinLimit':
      return {
        text: t('guided.note.withinLimit', {figure: yen(note.result.figure)}),
        actions: [moveTo(note.offer)],
      };
    default: {
      const values = effectValues(words, chart, line, note.effect);
      const apply = {
        label: t('guided.changeTo', values),
        onPress: () => onChange(applyEffect(chart, line, note.effect)),
      };
      const repeats = note.kind === 'changed' && values.answer === values.value;
      return {
        text: t(`guided.note.${repeats ? 'set' : note.kind}`, values),
        calm: note.kind === 'changed',
        actions: note.kind === 'disagrees' ? [apply] : undefined,
      };
    }
  }
}

export function Note({text, calm, actions = []}: Shown): ReactElement {
  const {colors} = useTheme();
  const tone = calm ? 'accent' : 'warning';
  return (
    <Row
      wrap
      role="status"
      justify="flex-end"
      style={[styles.note, {backgroundColor: colors[`${tone}Tint`]}]}>
      <Row gap={6} style={styles.words}>
        <Icon name={calm ? 'check' : 'alert'} size={18} tone={tone} />
        <Text grow size="small" tone={tone}>
          {text}
        </Text>
      </Row>
      {actions.map(({label, onPress}) => (
        <Button key={label} kind="clear" title={label} onPress={onPress} />
      ))}
    </Row>
  );
}

/** What a line's answers changed and why, the firm's checks, and what is left to settle. */
export function AnswerNotes(props: NotesProps): ReactElement {
  const words = useWords();
  return (
    <>
      {notesOn(props.slip, props.line, props.interviewing).map((note, at) => (
        <Note key={at} {...shownOf(words, props, note)} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  note: {columnGap: 0, rowGap: 0, paddingLeft: 10, paddingRight: 4},
  words: {flexGrow: 1, flexShrink: 1, flexBasis: 180, paddingVertical: 4},
});
