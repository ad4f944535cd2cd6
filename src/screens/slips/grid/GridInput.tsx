import {useState, type ReactElement} from 'react';
import {Input} from '@/components/Field';
import type {GridCell} from '@/domain/copyGrid/cells';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import type {GridActions} from './useGridEditing';

interface Props {
  cell: GridCell;
  label: string;
  text: string;
  active: boolean;
  /** Typing replaces what is there. */
  fresh: boolean;
  wrong: boolean;
  unconfirmed: boolean;
  actions: GridActions;
  onEnter(): void;
}

/** Every cell has its own input, so that no key is lost while the focus moves. */
export function GridInput({
  cell,
  label,
  text,
  active,
  fresh,
  wrong,
  unconfirmed,
  actions,
  onEnter,
}: Props): ReactElement {
  const styles = useStyles();
  const numeric = cell.field !== 'description';
  // The input holds what was typed, and is made anew only for text from elsewhere.
  const [held, hold] = useState({text, version: 0});
  if (held.text !== text) {
    hold({text, version: held.version + 1});
  }
  return (
    <Input
      key={held.version}
      aria-label={label}
      aria-invalid={wrong}
      defaultValue={text}
      autoFocus={active}
      numeric={numeric}
      showSoftInputOnFocus={!numeric}
      selectTextOnFocus={numeric && fresh}
      // That selects a moment after the focus, which is too late for a quick typist's first digit.
      selection={
        numeric && fresh && active ? {start: 0, end: text.length} : undefined
      }
      returnKeyType="next"
      submitBehavior="submit"
      blurOnSubmit={false}
      onFocus={() => actions.moveTo(cell)}
      onChangeText={typed => {
        hold(now => ({...now, text: typed}));
        actions.type(cell, typed);
      }}
      onSubmitEditing={onEnter}
      style={[
        styles.input,
        cell.field === 'amount' && styles.amount,
        unconfirmed && styles.unconfirmed,
        wrong && styles.wrong,
        active && styles.active,
      ]}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  input: {
    width: '100%',
    minHeight: TOUCH,
    paddingHorizontal: 8,
    paddingVertical: 0,
    fontSize: 15,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  amount: {textAlign: 'right'},
  unconfirmed: {backgroundColor: colors.warningTint},
  wrong: {backgroundColor: colors.dangerTint},
  active: {backgroundColor: colors.highlight},
}));
