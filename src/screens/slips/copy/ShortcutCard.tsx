import type {ComponentProps, ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/Button';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {themedStyles} from '@/theme/styles';

interface Props {
  wording: string;
  /** After the wording. */
  badges?: ReactNode;
  /** Opens the detail line. */
  lead: string;
  detail: string;
  amount: string;
  onPress(): void;
  side: ComponentProps<typeof IconButton>;
  /** Across the foot of the card. */
  below?: ReactNode;
  testID: string;
}

/** A slip that one tap starts. */
export function ShortcutCard({
  wording,
  badges,
  lead,
  detail,
  amount,
  onPress,
  side,
  below,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.card}>
      <Row gap={0} style={styles.top}>
        <Touchable onPress={onPress} style={styles.main}>
          <Row gap={6}>
            <Text bold grow numberOfLines={2}>
              {wording}
            </Text>
            {badges}
          </Row>
          <Row gap={6}>
            <Text size="small" bold tone="accent">
              {lead}
            </Text>
            <Text size="small" tone="muted" numberOfLines={1} grow>
              {detail}
            </Text>
            <Text size="small">{amount}</Text>
          </Row>
        </Touchable>
        <IconButton tone="muted" {...side} />
      </Row>
      {below}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {
    flexGrow: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  top: {flexGrow: 1},
  main: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 10,
    paddingVertical: 7,
  },
}));
