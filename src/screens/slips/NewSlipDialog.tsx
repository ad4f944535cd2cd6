import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Chip, Chips} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {accountName} from '@/domain/chart/account';
import {newDraft, type Draft} from '@/domain/slips/draft';
import {waysToPay} from '@/domain/slips/paidFrom';
import {SLIP_TYPES, type SlipType} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useChart} from '@/store/hooks';
import {refreshToday} from '@/store/opening';
import {themedStyles, useTheme} from '@/theme/styles';

const WAY_ICONS = {
  pettyCash: 'wallet-outline',
  bank: 'bank-outline',
  card: 'credit-card-outline',
  owner: 'account-outline',
} as const;

interface Props {
  /** An empty slip dated today. */
  onChoose(draft: Draft): void;
  onCopyPast?(): void;
  onClose(): void;
}

export function NewSlipDialog({
  onChoose,
  onCopyPast,
  onClose,
}: Props): ReactElement {
  const {t, language} = useWords();
  const {bands} = useTheme();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const chart = useChart();
  const choose = (type: SlipType, creditAccountId?: string) => {
    onClose();
    onChoose(
      newDraft(
        chart,
        type,
        dispatch(refreshToday()),
        creditAccountId ? {creditAccountId} : {},
      ),
    );
  };
  return (
    <Dialog title={t('newSlip.title')} onClose={onClose}>
      <Row wrap align="stretch">
        {SLIP_TYPES.map(type => (
          <Touchable
            key={type}
            aria-label={t(`slip.title.${type}`)}
            onPress={() => choose(type)}
            style={[styles.slip, {borderColor: bands[type]}]}>
            <View style={[styles.band, {backgroundColor: bands[type]}]}>
              <Text bold tone="onPrimary">
                {t(`slip.title.${type}`)}
              </Text>
            </View>
            <Text size="small" style={styles.use}>
              {t(`newSlip.use.${type}`)}
            </Text>
          </Touchable>
        ))}
      </Row>
      <Column gap={2}>
        <Text size="small" tone="muted" bold>
          {t('newSlip.paidFrom')}
        </Text>
        <Chips>
          {waysToPay(chart).map(({way, account}) => (
            <Chip
              key={account.id}
              icon={WAY_ICONS[way]}
              label={
                way === 'card' || way === 'owner'
                  ? t(`newSlip.${way}`)
                  : accountName(account, language)
              }
              onPress={() => choose('transfer', account.id)}
            />
          ))}
        </Chips>
      </Column>
      {onCopyPast && (
        <Button
          kind="outline"
          icon="content-copy"
          title={t('newSlip.copyPast')}
          onPress={() => {
            onClose();
            onCopyPast();
          }}
        />
      )}
    </Dialog>
  );
}

const useStyles = themedStyles(({colors}) => ({
  slip: {
    flexGrow: 1,
    flexBasis: '40%',
    borderWidth: 1,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
  band: {paddingHorizontal: 12, paddingVertical: 6},
  use: {paddingHorizontal: 12, paddingVertical: 10},
}));
