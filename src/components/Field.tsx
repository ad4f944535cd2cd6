import {
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {TextInput, View, type TextInputProps} from 'react-native';
import {useWords} from '../i18n/useWords';
import {themedStyles, useTheme} from '../theme/styles';
import {FONTS, TOUCH} from '../theme/theme';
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
}

export function Input({
  style,
  defaultValue,
  ...rest
}: InputProps): ReactElement {
  const {colors} = useTheme();
  const styles = useStyles();
  // React Native pushes a changed `defaultValue` into the field, as it would a `value`.
  const [first] = useState(defaultValue);
  return (
    <TextInput
      autoCapitalize="none"
      autoComplete="off"
      maxFontSizeMultiplier={1.6}
      placeholderTextColor={colors.muted}
      defaultValue={first}
      style={[styles.input, style]}
      {...rest}
    />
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
  after,
  grow,
  style,
  ...rest
}: FieldProps): ReactElement {
  const styles = useStyles();
  return (
    <Column gap={4} grow={grow}>
      <Text size="small" tone="muted" bold>
        {label}
      </Text>
      <View style={[styles.box, !!error && styles.wrong]}>
        <Input aria-label={label} style={[styles.boxed, style]} {...rest} />
        {after}
      </View>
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
  const styles = useStyles();
  const input = useRef<TextInput>(null);
  const [filled, setFilled] = useState(!!rest.defaultValue);
  const change = (text: string) => {
    setFilled(text !== '');
    onChangeText(text);
  };
  const clear = () => {
    input.current?.clear();
    change('');
  };
  return (
    <View style={[styles.box, styles.search]}>
      <Icon name="magnify" tone="muted" />
      <Input
        ref={input}
        aria-label={label}
        placeholder={label}
        returnKeyType="search"
        onChangeText={change}
        style={styles.boxed}
        {...rest}
      />
      {filled && (
        <IconButton
          icon="close"
          tone="muted"
          label={t('common.clear')}
          onPress={clear}
        />
      )}
    </View>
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
    borderRadius: 8,
  },
  wrong: {borderColor: colors.danger},
  search: {paddingLeft: 10},
}));
