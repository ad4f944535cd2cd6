import {
  startTransition,
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {Platform, TextInput, View, type TextInputProps} from 'react-native';
import {useWords} from '@/i18n/useWords';
import {themedStyles, useTheme} from '@/theme/styles';
import {FONTS, TOUCH} from '@/theme/theme';
import {IconButton} from './Button';
import {Icon} from './Icon';
import {Column, Row} from './layout';
import {Text} from './Text';

/**
 * No `value` and no `maxLength`: on iOS either one breaks Japanese composition.
 * To replace the text, change the input's `key`.
 */
export interface InputProps extends Omit<
  TextInputProps,
  'value' | 'maxLength'
> {
  ref?: Ref<TextInput>;
  /** Raises a keyboard with digits and signs. */
  numeric?: boolean;
  /** What it holds now, from an owner that also writes into it. */
  currentText?(): string;
}

/** Only iOS has the first. Android's `numeric` has the digits, a point and a minus. */
const numberKeyboard = (): TextInputProps['keyboardType'] =>
  Platform.OS === 'android' ? 'numeric' : 'numbers-and-punctuation';

const IN_BROWSER = Platform.OS === 'web';

/**
 * react-native-web selects a moment after the focus, so the key after a quick
 * first one would replace it. A click may still move the caret, hence twice.
 */
function selectInBrowser(target: unknown): void {
  const field = target as TextInput & {value: string; select(): void};
  const {value} = field;
  field.select();
  setTimeout(() => {
    if (field.value === value && field.isFocused()) {
      field.select();
    }
  });
}

export function Input({
  style,
  defaultValue,
  currentText,
  numeric,
  selectTextOnFocus,
  onFocus,
  onChangeText,
  ref,
  ...rest
}: InputProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  const typed = useRef(defaultValue);
  // React Native writes `defaultValue` into the field when it changes, and again
  // when the text's colour does. So it changes only with the colour, to what is typed.
  const [shown, setShown] = useState({color: colors.text, text: defaultValue});
  if (shown.color !== colors.text) {
    setShown({color: colors.text, text: currentText?.() ?? typed.current});
  }
  const input = useRef<TextInput>(null);
  useImperativeHandle(ref, () => input.current as TextInput, []);
  // A dialog that closes as the input appears hands the focus back to its own button.
  useEffect(() => {
    if (rest.autoFocus) {
      input.current?.focus();
    }
  }, [rest.autoFocus]);
  return (
    <TextInput
      ref={input}
      autoCapitalize="none"
      autoComplete="off"
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={colors.muted}
      keyboardType={numeric ? numberKeyboard() : undefined}
      defaultValue={shown.text}
      selectTextOnFocus={selectTextOnFocus && !IN_BROWSER}
      onFocus={event => {
        if (selectTextOnFocus && IN_BROWSER) {
          selectInBrowser(event.target);
        }
        onFocus?.(event);
      }}
      onChangeText={text => {
        typed.current = text;
        onChangeText?.(text);
      }}
      style={[styles.input, style]}
      {...rest}
    />
  );
}

/** The box, not the input in it, shows the focus: it also holds icons and buttons. */
export function BoxedInput({
  before,
  after,
  wrong,
  style,
  onFocus,
  onBlur,
  ...rest
}: InputProps & {
  before?: ReactNode;
  after?: ReactNode;
  wrong?: boolean;
}): ReactElement {
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <View
      style={[
        styles.box,
        !!before && styles.led,
        focused && styles.focused,
        wrong && styles.wrong,
      ]}>
      {before}
      <Input
        style={[styles.boxed, style]}
        onFocus={event => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...rest}
      />
      {after}
    </View>
  );
}

export const ErrorText = ({children}: {children: string}): ReactElement => (
  <Row gap={4} role="alert" align="flex-start">
    <Icon name="alert-circle" size={18} tone="danger" />
    <Text size="small" tone="danger" grow>
      {children}
    </Text>
  </Row>
);

interface FieldProps extends InputProps {
  label: string;
  error?: string;
  hint?: string;
  /** Inside the box, at its end. */
  after?: ReactNode;
  grow?: boolean;
}

export function Field({
  label,
  error,
  hint,
  grow,
  ...rest
}: FieldProps): ReactElement {
  return (
    <Column gap={4} grow={grow}>
      <Text size="small" tone="muted" bold>
        {label}
      </Text>
      <BoxedInput aria-label={label} wrong={!!error} {...rest} />
      {error ? <ErrorText>{error}</ErrorText> : null}
      {hint && !error ? (
        <Text size="small" tone="muted">
          {hint}
        </Text>
      ) : null}
    </Column>
  );
}

interface SearchProps extends Omit<InputProps, 'ref'> {
  label: string;
  onChangeText(text: string): void;
}

export function SearchBox({
  label,
  onChangeText,
  ...rest
}: SearchProps): ReactElement {
  const {t} = useWords();
  const input = useRef<TextInput>(null);
  const [filled, setFilled] = useState(!!rest.defaultValue);
  const current = useRef(rest.defaultValue ?? '');
  const change = (text: string) => {
    current.current = text;
    setFilled(text !== '');
    // The box holds its own text, so the results may follow behind the typing.
    startTransition(() => onChangeText(text));
  };
  const clear = () => {
    input.current?.clear();
    change('');
  };
  return (
    <BoxedInput
      ref={input}
      aria-label={label}
      placeholder={label}
      returnKeyType="search"
      currentText={() => current.current}
      onChangeText={change}
      before={<Icon name="magnify" tone="muted" />}
      after={
        filled && (
          <IconButton
            icon="close"
            tone="muted"
            label={t('common.clear')}
            onPress={clear}
          />
        )
      }
      {...rest}
    />
  );
}

const useStyles = themedStyles(({colors}) => ({
  input: {
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    includeFontPadding: false,
  },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: 8,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  boxed: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH,
    paddingHorizontal: 12,
    paddingVertical: 8,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  focused: {
    borderColor: colors.accent,
    outlineColor: colors.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: {borderColor: colors.danger, outlineColor: colors.danger},
  led: {paddingLeft: 10},
}));
