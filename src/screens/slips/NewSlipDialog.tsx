import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Chip, Chips} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {Day} from '@/domain/calendar';
import {accountName} from '@/domain/chart/account';
import {passbookDraft} from '@/domain/entry/passbook';
import {kindsFor} from '@/domain/readyMade/kinds';
import {newDraft, type Draft} from '@/domain/slips/draft';
import {waysToPay, type PaidFrom} from '@/domain/slips/paidFrom';
import {SLIP_TYPES, type SlipType} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {refreshToday} from '@/store/opening';
import {selectBooks} from '@/store/state';
import {themedStyles, useTheme} from '@/theme/styles';
import {CardDialog} from './readyMade/CardDialog';

const WAY_ICONS = {
  pettyCash: 'wallet-outline',
  bank: 'bank-outline',
  card: 'credit-card-outline',
  owner: 'account-outline',
} as const;

interface Props {
  /** An empty slip dated today. */
  onChoose(draft: Draft): void;
  /** Given on the slip list, which also offers the ready-made slips. A receipt offers neither. */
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
  const navigation = useNavigation();
  const books = useAppSelector(selectBooks);
  const [addingCard, setAddingCard] = useState(false);
  const start = (draftOn: (today: Day) => Draft) => {
    onClose();
    onChoose(draftOn(dispatch(refreshToday())));
  };
  const choose = (type: SlipType) =>
    start(today => newDraft(books, type, today));
  const payFrom = ({way, account, sub}: PaidFrom) =>
    start(today =>
      way === 'bank'
        ? passbookDraft(books, today, account.id)
        : newDraft(books, 'transfer', today, {
            creditAccountId: account.id,
            creditSubId: sub?.id ?? null,
          }),
    );
  return (
    <Dialog wide title={t('newSlip.title')} onClose={onClose}>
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
          {waysToPay(books).map(from => (
            <Chip
              key={from.sub?.id ?? from.account.id}
              icon={WAY_ICONS[from.way]}
              label={
                from.sub?.name ??
                (from.way === 'card' || from.way === 'owner'
                  ? t(`newSlip.${from.way}`)
                  : accountName(from.account, language))
              }
              onPress={() => payFrom(from)}
            />
          ))}
          <Chip
            icon="plus"
            label={t('newSlip.addCard')}
            onPress={() => setAddingCard(true)}
          />
        </Chips>
      </Column>
      {onCopyPast && (
        <Column gap={2}>
          <Text size="small" tone="muted" bold>
            {t('readyMade.heading')}
          </Text>
          <Chips>
            {kindsFor(books.business.entityType).map(kind => (
              <Chip
                key={kind}
                label={t(`readyMade.kind.${kind}`)}
                onPress={() => {
                  onClose();
                  navigation.navigate('ReadyMade', {kind});
                }}
              />
            ))}
          </Chips>
        </Column>
      )}
      {addingCard && <CardDialog onClose={() => setAddingCard(false)} />}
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
    flexBasis: 110,
    borderWidth: 1,
    borderRadius: 4,
    overflow: 'hidden',
    backgroundColor: colors.paper,
  },
  band: {paddingHorizontal: 8, paddingVertical: 6},
  use: {paddingHorizontal: 8, paddingVertical: 10},
}));
