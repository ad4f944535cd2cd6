import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {FlatList, View} from 'react-native';
import {EmptyState} from '@/components/EmptyState';
import {Row} from '@/components/layout';
import {Touchable} from '@/components/Touchable';
import {refOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {Thumbnail} from '../receipts/Thumbnail';
import {ReturnNotes} from './ReturnNotes';
import {SlipRow} from '../slips/list/SlipRow';

const UnsentSlip = memo(function Unsent({slip}: {slip: Slip}) {
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.row}
      onPress={() => navigation.navigate('Entry', {open: refOf(slip)})}>
      <Row>
        <SlipRow item={slip} />
      </Row>
      {slip.receipts && (
        <Row wrap gap={6} justify="flex-end">
          {slip.receipts.map(receipt => (
            <View key={receipt.id} style={styles.thumbnail}>
              <Thumbnail receipt={receipt} />
            </View>
          ))}
        </Row>
      )}
    </Touchable>
  );
});

const renderSlip = ({item}: {item: Slip}) => <UnsentSlip slip={item} />;

/** The slips that would go, each with its images; a tap opens one for a last correction. */
export function SendList({slips}: {slips: readonly Slip[]}): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  return slips.length ? (
    <FlatList
      data={slips}
      renderItem={renderSlip}
      ListHeaderComponent={<ReturnNotes slips={slips} />}
      initialNumToRender={15}
      windowSize={7}
      style={styles.list}
    />
  ) : (
    <EmptyState icon="send-check-outline" text={t('firm.noneInPeriod')} />
  );
}

const useStyles = themedStyles(({colors}) => ({
  list: {
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
  row: {
    gap: 4,
    paddingHorizontal: 12,
    paddingVertical: 8,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  thumbnail: {width: 48, height: 48, borderRadius: 4, overflow: 'hidden'},
}));
