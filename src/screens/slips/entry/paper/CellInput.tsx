import {useEffect, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Input} from '@/components/Field';
import {Text} from '@/components/Text';
import type {Cell} from '@/domain/entry/cells';
import {typedDay} from '@/domain/typing/date';
import {themedStyles} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import {useFormPart, useSlipForm} from '../form/context';
import type {FormState} from '../form/SlipForm';
import {useSheet} from './sheet';

interface Props {
  label: string;
  /** What an account cell holds, shown until something is typed over it. */
  placeholder?: string;
}

function textIn({draft, cell, query}: FormState): string {
  const {line, field} = cell as Cell;
  if (field === 'date') {
    return draft.typedDate ?? typedDay(draft.date);
  }
  return field === 'description' || field === 'amount'
    ? draft.lines[line][field]
    : query;
}

/** The same text unseen, which makes the cell as tall as the input over it needs. */
function RoomToWrite(): ReactElement {
  const styles = useStyles();
  const text = useFormPart(state => textIn(state));
  return (
    <Text aria-hidden numberOfLines={6} style={styles.room}>
      {`${text}\u3000`}
    </Text>
  );
}

function ActiveInput({label, placeholder}: Props): ReactElement {
  const form = useSlipForm();
  const styles = useStyles();
  const {goOn} = useSheet();
  const {cell, fresh, keyboard} = form.state;
  const numeric = cell?.field === 'amount' || cell?.field === 'date';
  const wraps = cell?.field === 'description';
  const text = textIn(form.state);
  // Only for the first draw: from then on the selection is the user's.
  const [selection, setSelection] = useState<
    {start: number; end: number} | undefined
  >({
    start: numeric && fresh ? 0 : text.length,
    end: text.length,
  });
  useEffect(() => setSelection(undefined), []);
  const input = (
    <Input
      autoFocus
      id="slipCell"
      multiline={wraps}
      aria-label={label}
      defaultValue={text}
      placeholder={placeholder}
      selection={selection}
      showSoftInputOnFocus={keyboard}
      keyboardType={numeric ? 'numbers-and-punctuation' : 'default'}
      returnKeyType="next"
      submitBehavior="submit"
      // The browser's multi-line input submits only with this; a device goes by the line above.
      blurOnSubmit={wraps}
      onChangeText={typed => form.type(typed)}
      onSubmitEditing={goOn}
      onTouchEnd={() =>
        keyboard || cell?.field === 'amount' || form.update({keyboard: true})
      }
      style={[
        styles.input,
        cell?.field === 'amount' && styles.amount,
        wraps && styles.wrapped,
      ]}
    />
  );
  return wraps ? (
    <View style={styles.input}>
      <RoomToWrite />
      {input}
    </View>
  ) : (
    input
  );
}

/** The one text input on the slip. It is never written to, only made anew. */
export function CellInput(props: Props): ReactElement {
  const version = useFormPart(state => `${state.revision}${state.keyboard}`);
  return <ActiveInput key={version} {...props} />;
}

const useStyles = themedStyles(() => ({
  input: {
    flexGrow: 1,
    width: '100%',
    minHeight: TOUCH - 1,
    paddingHorizontal: 8,
    paddingVertical: 0,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  room: {opacity: 0, paddingVertical: 10},
  wrapped: {
    position: 'absolute',
    inset: 0,
    paddingVertical: 10,
    fontSize: 15,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  amount: {textAlign: 'right', fontSize: 17},
}));
