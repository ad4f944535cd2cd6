import {
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useEffectEvent,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import {StyleSheet, View, type TextInput} from 'react-native';
import {Button} from '@/components/Button';
import {BoxedInput} from '@/components/Field';
import {Fill} from '@/components/layout';
import {useWords} from '@/i18n/useWords';
import {createTextInputControl} from '@/services/device/textInput';
import type {Step} from './step';

export interface AnswerInputHandle {
  /** Puts the keypad's text into the field. */
  write(text: string): void;
}

interface Props {
  ref: Ref<AnswerInputHandle>;
  step: Step;
  onType(text: string): void;
  onEnter(): void;
}

/**
 * The interview's one text input. It stays mounted, so no key is lost between
 * questions. React Native hears keys only in an input, so at a step without a
 * field it is unseen and takes the number of an option.
 */
export function AnswerInput({ref, step, onType, onEnter}: Props): ReactElement {
  const {t} = useWords();
  const {key, field, title, options} = step;
  const input = useRef<TextInput>(null);
  const [control] = useState(() => createTextInputControl(() => input.current));
  useImperativeHandle(ref, () => ({write: text => control.write(text, false)}));

  // With answers to tap, the on-screen keyboard waits until the field is touched.
  const [wanted, setWanted] = useState({key: '', keyboard: false});
  if (wanted.key !== key) {
    setWanted({key, keyboard: options.length === 0});
  }
  const keyboard = !!field && !field.isNumber && wanted.keyboard;

  const start = useEffectEvent(() =>
    control.write(field?.text ?? '', !!field?.isNumber),
  );
  useLayoutEffect(() => start(), [key]);
  // After the drawing, since a dialog that closes hands the focus back to its own button.
  useEffect(() => control.focus(), [control, key]);
  const applied = useRef(keyboard);
  useEffect(() => {
    if (applied.current !== keyboard) {
      applied.current = keyboard;
      control.applyKeyboard();
    }
  }, [control, keyboard]);

  return (
    <View style={field ? styles.row : styles.unseen}>
      <Fill>
        <BoxedInput
          ref={input}
          aria-label={field ? title : `${title} ${t('guided.keys')}`}
          placeholder={field?.placeholder}
          showSoftInputOnFocus={keyboard}
          keyboardType={field?.isNumber ? 'decimal-pad' : 'default'}
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          // The browser goes by this one, and a device by the line above.
          blurOnSubmit={false}
          onTouchEnd={() => setWanted({key, keyboard: true})}
          onChange={({nativeEvent}) => control.count(nativeEvent.eventCount)}
          onChangeText={text => onType(control.read(text))}
          onSubmitEditing={onEnter}
        />
      </Fill>
      {field && <Button title={field.button} onPress={field.onTake} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingTop: 2},
  unseen: {
    position: 'absolute',
    width: 1,
    height: 1,
    opacity: 0,
    overflow: 'hidden',
    pointerEvents: 'none',
  },
});
