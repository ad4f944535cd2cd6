import type {ReactElement, ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {RADIUS} from '@/theme/theme';
import {Button, IconButton} from './Button';
import {OnDialogStack} from './DialogStack';
import type {IconName} from './Icon';
import {Row} from './layout';
import {ListRow} from './ListRow';
import {useTapGuard} from './TapGuard';
import {Heading, Text} from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** Buttons, kept in view. A dialog with them holds input, so a tap outside leaves it open. */
  footer?: ReactNode;
  /** Wide and tall, for children that bring their own list. */
  large?: boolean;
  /** For many chips. */
  wide?: boolean;
  children: ReactNode;
}

/** Shown for as long as it is mounted. Its children do not see their screen's own contexts. */
export function Dialog({
  title,
  onClose,
  footer,
  large,
  wide,
  children,
}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const guard = useTapGuard();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <OnDialogStack onClose={onClose}>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={onClose}
        style={[
          styles.scrim,
          {paddingTop: top + 12, paddingBottom: bottom + 12},
        ]}>
        <KeyboardAvoidingView behavior="padding" style={styles.centre}>
          {!footer && (
            <Pressable
              aria-hidden
              tabIndex={-1}
              style={StyleSheet.absoluteFill}
              onPress={() => guard(onClose)}
            />
          )}
          <View
            style={[styles.box, wide && styles.wide, large && styles.large]}>
            <Row style={styles.head}>
              <Heading grow>{title}</Heading>
              <IconButton
                icon="close"
                tone="muted"
                label={t('common.close')}
                onPress={onClose}
              />
            </Row>
            {large ? (
              <View style={[styles.body, styles.fill]}>{children}</View>
            ) : (
              <ScrollView
                keyboardShouldPersistTaps="handled"
                contentContainerStyle={styles.body}>
                {children}
              </ScrollView>
            )}
            {footer ? (
              <Row justify="flex-end" style={styles.foot}>
                {footer}
              </Row>
            ) : null}
          </View>
        </KeyboardAvoidingView>
      </View>
    </OnDialogStack>
  );
}

interface ConfirmProps {
  title: string;
  message: string;
  /** The verb on the confirming button. */
  action: string;
  danger?: boolean;
  onConfirm(): void;
  onClose(): void;
}

export function Confirm({
  title,
  message,
  action,
  danger,
  onConfirm,
  onClose,
}: ConfirmProps): ReactElement {
  const {t} = useWords();
  const confirm = () => {
    onClose();
    onConfirm();
  };
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button kind="outline" title={t('common.cancel')} onPress={onClose} />
          <Button title={action} danger={danger} onPress={confirm} />
        </>
      }>
      <Text>{message}</Text>
    </Dialog>
  );
}

export interface MenuItem {
  icon: IconName;
  label: string;
  detail?: string;
  danger?: boolean;
  onPress(): void;
}

interface MenuProps {
  title: string;
  /** Items that do not apply may be left as false. */
  items: readonly (MenuItem | false | null | undefined)[];
  onClose(): void;
}

export const Menu = ({title, items, onClose}: MenuProps): ReactElement => (
  <Dialog title={title} onClose={onClose}>
    <View>
      {items.map(
        item =>
          item && (
            <ListRow
              key={item.label}
              icon={item.icon}
              title={item.label}
              detail={item.detail}
              danger={item.danger}
              onPress={() => {
                onClose();
                item.onPress();
              }}
            />
          ),
      )}
    </View>
  </Dialog>
);

const useStyles = themedStyles(({colors}) => ({
  scrim: {flex: 1, backgroundColor: colors.scrim},
  centre: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 12,
  },
  box: {
    width: '100%',
    maxWidth: 480,
    maxHeight: '100%',
    flexShrink: 1,
    borderRadius: RADIUS,
    backgroundColor: colors.dialog,
  },
  wide: {maxWidth: 640},
  large: {maxWidth: 860, maxHeight: 900, flex: 1},
  head: {paddingLeft: 16, paddingRight: 4, paddingVertical: 4},
  body: {paddingHorizontal: 16, paddingBottom: 16, gap: 12},
  fill: {flex: 1},
  foot: {padding: 12, borderTopWidth: 1, borderColor: colors.border},
}));
