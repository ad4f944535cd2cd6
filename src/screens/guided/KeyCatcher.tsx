import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Input} from '@/components/Field';
import {narrow} from '@/domain/typing/width';
import {useWords} from '@/i18n/useWords';
import {onKeys, useUpAndDown} from './keys';
import type {Exits} from './StepFrame';

interface Props extends Exits {
  label: string;
  count: number;
  /** The option that Enter takes; -1 for none. */
  marked: number;
  onMark(index: number): void;
  onEnter(): void;
}

/**
 * Lets a hardware keyboard pick among options, by number or with the arrows;
 * 0 is the last. React Native hears keys only in a text field, so this is an unseen one.
 */
export function KeyCatcher({
  label,
  count,
  marked,
  onMark,
  onEnter,
  ...exits
}: Props): ReactElement {
  const {t} = useWords();
  const next = () => onMark((marked + 1) % count);
  const before = () => onMark(marked > 0 ? marked - 1 : count - 1);
  useUpAndDown(by => (by > 0 ? next() : before()));
  const markTyped = (text: string) => {
    const number = [2, 1]
      .map(digits => narrow(text).slice(-digits))
      .find(end => /^\d+$/.test(end) && +end <= count);
    if (number) {
      onMark((+number || count) - 1);
    }
  };
  return (
    <Input
      autoFocus
      caretHidden
      aria-label={`${label} ${t('guided.keys')}`}
      showSoftInputOnFocus={false}
      blurOnSubmit={false}
      onChangeText={markTyped}
      onSubmitEditing={onEnter}
      onKeyPress={onKeys(exits, {ArrowRight: next, ArrowLeft: before})}
      style={styles.unseen}
    />
  );
}

const styles = StyleSheet.create({
  unseen: {position: 'absolute', width: 1, height: 1, padding: 0, opacity: 0},
});
