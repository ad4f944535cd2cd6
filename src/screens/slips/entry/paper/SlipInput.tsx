import {useIsFocused} from '@react-navigation/native';
import {
  memo,
  useCallback,
  useEffect,
  useImperativeHandle,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type Ref,
  type RefObject,
} from 'react';
import {Platform, TextInput, View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {useIsUnderDialog} from '@/components/DialogStack';
import {isAmountField} from '@/domain/entry/cells';
import {createTextInputControl} from '@/services/device/textInput';
import {themedStyles, useTheme} from '@/theme/styles';
import {FONTS} from '@/theme/theme';
import {useFormPart, useSlipForm} from '../form/context';
import type {FormState} from '../form/SlipForm';

const NUMBER_KEYBOARD =
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

/** The empty place that the active cell leaves for the input. */
export interface Slot {
  view: View | null;
  label: string;
  placeholder: string;
}

export interface SlipInputHandle {
  /** Lies over its slot, after that has changed or the paper has been laid out. */
  follow(): void;
}

interface Props {
  ref: Ref<SlipInputHandle>;
  /** The paper, in which it is placed. */
  content: RefObject<View | null>;
  slot: RefObject<Slot | null>;
  onEnter(): void;
}

const isNumeric = ({cell}: FormState): boolean =>
  isAmountField(cell?.field) || cell?.field === 'date';

/** The caret and a composition are left alone when only the focus is asked back. */
const needsWriting = (before: FormState, after: FormState): boolean =>
  after.revision !== before.revision &&
  (after.cell !== before.cell ||
    after.text !== before.text ||
    (after.fresh && (!before.fresh || isNumeric(after))));

/** State that is not set, and so draws nothing, when it is given the fields that it has. */
function useFlatState<State extends object>(first: State) {
  const [state, setState] = useState(first);
  const latest = useRef(first);
  const set = useCallback((next: State) => {
    if (!shallowEqual(latest.current, next)) {
      latest.current = next;
      setState(next);
    }
  }, []);
  return [state, set] as const;
}

/**
 * The one text input of a slip. It stays mounted and lies over the active cell,
 * so no key is lost between cells. It has one line, since iOS underlines Japanese composition only there.
 */
export const SlipInput = memo(function Input({
  ref,
  content,
  slot,
  onEnter,
}: Props) {
  const form = useSlipForm();
  const styles = useStyles();
  const {colors} = useTheme();
  const input = useRef<TextInput>(null);
  const control = useMemo(
    () => createTextInputControl(() => input.current),
    [],
  );
  const [names, setNames] = useFlatState({label: '', placeholder: ''});
  // Wider than its padding from the start, or Chromium leaves the caret before the first letter.
  const [box, setBox] = useFlatState({left: 0, top: 0, width: 40, height: 40});
  const underDialog = useIsUnderDialog();
  const covered = !useIsFocused() || underDialog;
  const guiding = useFormPart(state => state.guiding);
  const shown = useFormPart(state => !!state.cell) && !guiding;
  const numeric = useFormPart(isNumeric);
  const amount = useFormPart(state => isAmountField(state.cell?.field));
  const keyboard = useFormPart(state => state.keyboard);
  const revision = useFormPart(state => state.revision);

  const follow = useCallback(() => {
    if (slot.current) {
      const {view, label, placeholder} = slot.current;
      setNames({label, placeholder});
      if (content.current) {
        view?.measureLayout(content.current, (left, top, width, height) =>
          setBox({left, top, width, height}),
        );
      }
    }
  }, [content, slot, setBox, setNames]);
  useImperativeHandle(ref, () => ({follow}), [follow]);
  useLayoutEffect(follow, [follow]);

  const written = useRef(false);
  // At once, and not when the paper is drawn: the next key may come before that.
  useLayoutEffect(() => {
    const write = (state: FormState) =>
      control.write(state.text, state.fresh && isNumeric(state));
    let seen = form.state;
    // What was typed ahead for this form is in the input already, and may be a composition.
    if (seen.fresh || !written.current) {
      write(seen);
    }
    written.current = true;
    return form.subscribe(() => {
      if (needsWriting(seen, form.state)) {
        write(form.state);
      }
      seen = form.state;
    });
  }, [form, control]);

  useEffect(() => {
    if (!guiding && !covered) {
      control.focus();
    }
  }, [control, covered, guiding, revision]);

  const appliedKeyboard = useRef(keyboard);
  useEffect(() => {
    if (appliedKeyboard.current !== keyboard) {
      appliedKeyboard.current = keyboard;
      control.applyKeyboard();
    }
  }, [control, keyboard]);

  const touch = () => {
    if (amount) {
      form.hidePanel(false);
    } else if (!keyboard) {
      form.showKeyboard(true);
    }
  };
  return (
    <View style={[styles.place, box, !shown && styles.unseen]}>
      <TextInput
        ref={input}
        id="slipCell"
        aria-label={shown ? names.label : undefined}
        aria-hidden={!shown}
        tabIndex={shown ? 0 : -1}
        autoCapitalize="none"
        autoComplete="off"
        maxFontSizeMultiplier={1.6}
        placeholder={names.placeholder}
        placeholderTextColor={colors.muted}
        showSoftInputOnFocus={keyboard}
        keyboardType={numeric ? NUMBER_KEYBOARD : 'default'}
        returnKeyType="next"
        submitBehavior="submit"
        // The browser goes by this one, and a device by the line above.
        blurOnSubmit={false}
        onChange={({nativeEvent}) => control.count(nativeEvent.eventCount)}
        onChangeText={text => form.type(control.read(text))}
        onSubmitEditing={() => shown && onEnter()}
        onTouchEnd={touch}
        style={[styles.input, amount && styles.amount]}
      />
    </View>
  );
});

const useStyles = themedStyles(({colors}) => ({
  place: {position: 'absolute'},
  unseen: {opacity: 0, pointerEvents: 'none'},
  input: {
    width: '100%',
    height: '100%',
    paddingHorizontal: 8,
    paddingVertical: 0,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    includeFontPadding: false,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  amount: {textAlign: 'right', fontSize: 17},
}));
