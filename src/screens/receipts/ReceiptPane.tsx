import {useMemo, useState, type ReactElement} from 'react';
import {View, useWindowDimensions, type ScaledSize} from 'react-native';
import {IconButton} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Icon} from '@/components/Icon';
import {Fill, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {shownReceipts} from '@/domain/receipts/gallery';
import type {Receipt} from '@/domain/receipts/receipt';
import {MAX_RECEIPTS, type Lock} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useBooksPart} from '@/store/hooks';
import {themedStyles} from '@/theme/styles';
import {LinkReceiptButton} from './LinkReceiptButton';
import {LinkReceiptDialog} from './LinkReceiptDialog';
import {StoredReceipt} from './StoredReceipt';
import {ThumbnailStrip} from './ThumbnailStrip';

interface Props {
  /** What the form shows now: some of `own`, and some unlinked receipts. */
  receiptIds: readonly string[];
  /** The receipts of the slip as it is saved. */
  own: readonly Receipt[];
  lock: Lock | null;
  /** Beside the slip, and not above it. */
  tall: boolean;
  /** There is room for a Link receipt button while none is linked. */
  invites: boolean;
  folded: boolean;
  /** The dialog that links receipts is open. */
  linking: boolean;
  onLinking(linking: boolean): void;
  onChange(receiptIds: string[]): void;
}

const LOW_BELOW = 700;

/** Above the slip, a phone can spare less than a tablet. */
const heightAbove = ({height}: ScaledSize) =>
  height < LOW_BELOW ? '20%' : height < 950 ? '27%' : '34%';

/** Without a receipt it leaves the room to the slip. */
export function ReceiptPane({
  receiptIds,
  own,
  lock,
  tall,
  invites,
  folded,
  linking,
  onLinking,
  onChange,
}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const window = useWindowDimensions();
  const toast = useToast();
  const unlinked = useBooksPart('unlinkedReceipts');
  const shown = useMemo(
    () => shownReceipts(receiptIds, own, unlinked),
    [receiptIds, own, unlinked],
  );
  const [selected, select] = useState<string>();
  const [enlarged, setEnlarged] = useState(false);
  const current: Receipt | undefined =
    shown.find(({id}) => id === selected) ?? shown[0];
  const ids = shown.map(({id}) => id);
  const add = lock ? undefined : () => onLinking(true);

  const link = (receipts: Receipt[]) => {
    const wanted = [...new Set([...ids, ...receipts.map(({id}) => id)])];
    if (wanted.length > MAX_RECEIPTS) {
      const text = t('slip.problem.tooManyReceipts', {limit: MAX_RECEIPTS});
      toast({text, failed: true});
    }
    onChange(wanted.slice(0, MAX_RECEIPTS));
    select(receipts[0].id);
    onLinking(false);
  };

  const actions = (
    <>
      <IconButton
        icon="arrow-expand"
        label={t('receipts.enlarge')}
        onPress={() => setEnlarged(true)}
      />
      {!lock && (
        <IconButton
          icon="link-off"
          label={t('receipts.unlink')}
          onPress={() => onChange(ids.filter(id => id !== current.id))}
        />
      )}
    </>
  );

  return (
    <>
      {current && !folded && (
        <View
          style={[
            styles.pane,
            tall ? styles.beside : styles.above,
            !tall && {height: heightAbove(window)},
          ]}>
          <Fill style={!tall && styles.wide}>
            <StoredReceipt
              receipt={current}
              fitsWidth
              actions={actions}
              low={!tall && window.height < LOW_BELOW}
            />
            {(add || shown.length > 1) && (
              <ThumbnailStrip
                receipts={shown}
                current={current}
                horizontal={tall}
                onSelect={select}
                onAdd={add}
              />
            )}
          </Fill>
          {lock && (
            <Row gap={6} pad={8} justify="center">
              <Icon name="lock-outline" size={16} tone="muted" />
              <Text size="small" tone="muted" style={styles.reason}>
                {t(`receipts.locked.${lock}`)}
              </Text>
            </Row>
          )}
        </View>
      )}
      {!current && add && invites && (
        <LinkReceiptButton tall={tall} onPress={add} />
      )}
      {linking && !lock && (
        <LinkReceiptDialog
          shown={shown}
          own={own}
          onLink={link}
          onClose={() => onLinking(false)}
        />
      )}
      {enlarged && current && (
        <Dialog
          large
          title={t('receipts.receipt')}
          onClose={() => setEnlarged(false)}>
          <StoredReceipt receipt={current} />
        </Dialog>
      )}
    </>
  );
}

const useStyles = themedStyles(({colors}) => ({
  pane: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  beside: {width: '30%', borderLeftWidth: 1},
  above: {borderBottomWidth: 1},
  wide: {flexDirection: 'row'},
  reason: {flexShrink: 1},
}));
