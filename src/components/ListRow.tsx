import {ListItem} from '@rneui/themed';
import type {Component, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {themedStyles} from '@/theme/styles';
import {Icon, type IconName} from './Icon';
import {Row} from './layout';
import {Text} from './Text';
import {Touchable} from './Touchable';

interface Props {
  title: string;
  detail?: string;
  /** At the end of the row: an amount or a count. */
  value?: string;
  icon?: IconName;
  danger?: boolean;
  onPress?(): void;
  /** Beside the pressable part, so it may be a control of its own. */
  before?: ReactNode;
  after?: ReactNode;
  /** Shows that the row leads to another screen. */
  chevron?: boolean;
}

/** A title, a grey detail line, and a rule below. */
export function ListRow({
  title,
  detail,
  value,
  icon,
  danger,
  onPress,
  before,
  after,
  chevron,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {before}
      <ListItem
        Component={(onPress ? Touchable : View) as typeof Component}
        onPress={onPress && (() => onPress())}
        pad={0}
        style={styles.main}
        containerStyle={styles.content}>
        <Row grow gap={12}>
          {icon && <Icon name={icon} tone={danger ? 'danger' : 'accent'} />}
          <ListItem.Content>
            <Text tone={danger ? 'danger' : 'text'} bold>
              {title}
            </Text>
            {detail ? (
              <Text size="small" tone="muted">
                {detail}
              </Text>
            ) : null}
          </ListItem.Content>
          {value ? <Text tone="muted">{value}</Text> : null}
          {chevron && <Icon name="chevron-right" tone="muted" />}
        </Row>
      </ListItem>
      {after ? <View style={styles.after}>{after}</View> : null}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  main: {flex: 1},
  content: {
    minHeight: 52,
    paddingHorizontal: 12,
    paddingVertical: 6,
    backgroundColor: 'transparent',
  },
  after: {flexDirection: 'row', alignItems: 'center', gap: 8, paddingRight: 8},
}));
