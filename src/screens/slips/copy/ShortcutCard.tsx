import type {ComponentProps, ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/Button';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {themedStyles} from '@/theme/styles';

interface Props {
  wording: string;
  /** Opens the detail line. */
  lead: string;
  detail: string;
  amount: string;
  onPress(): void;
  side: ComponentProps<typeof IconButton>;
  testID: string;
}

/** A slip that one tap starts. */
export function ShortcutCard({
  wording,
  lead,
  detail,
  amount,
  onPress,
  side,
  testID,
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <View testID={testID} style={styles.card}>
      <Touchable onPress={onPress} style={styles.main}>
        <Text bold numberOfLines={2}>
          {wording}
        </Text>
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
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderRadius: 6,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    justifyContent: 'center',
    paddingLeft: 10,
    paddingVertical: 7,
  },
}));
