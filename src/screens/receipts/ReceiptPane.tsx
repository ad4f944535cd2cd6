import {useMemo, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button, IconButton} from '../../components/Button';
import {Dialog} from '../../components/Dialog';
import {Icon} from '../../components/Icon';
import {Column, Fill, Row} from '../../components/layout';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {shownReceipts} from '../../domain/receipts/gallery';
import type {Receipt} from '../../domain/receipts/receipt';
import {MAX_RECEIPTS, type Lock} from '../../domain/slips/slip';
import {useWords} from '../../i18n/useWords';
import {useBooksPart} from '../../store/hooks';
import {themedStyles, useLayout} from '../../theme/styles';
import {LinkReceiptDialog} from './LinkReceiptDialog';
import {StoredReceipt} from './StoredReceipt';
import {ThumbnailStrip} from './ThumbnailStrip';

interface Props {
  /** What the form shows now: some of `own`, and some unlinked receipts. */
  receiptIds: readonly string[];
  /** The receipts of the slip as it is saved. */
  own: readonly Receipt[];
  lock: Lock | null;
  onChange(receiptIds: string[]): void;
}

/** Fills its parent: tall beside the slip in landscape, and otherwise wide above it. */
export function ReceiptPane({
  receiptIds,
  own,
  lock,
  onChange,
}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const toast = useToast();
  const tall = useLayout() === 'landscape';
  const unlinked = useBooksPart('unlinkedReceipts');
  const shown = useMemo(
    () => shownReceipts(receiptIds, own, unlinked),
    [receiptIds, own, unlinked],
  );
  const [selected, select] = useState<string>();
  const [dialog, setDialog] = useState<'link' | 'large' | null>(null);
  const current: Receipt | undefined =
    shown.find(({id}) => id === selected) ?? shown[0];
  const ids = shown.map(({id}) => id);
  const close = () => setDialog(null);
  const add = lock ? undefined : () => setDialog('link');

  const link = (receipts: Receipt[]) => {
    const wanted = [...new Set([...ids, ...receipts.map(({id}) => id)])];
    if (wanted.length > MAX_RECEIPTS) {
      const text = t('slip.problem.tooManyReceipts', {limit: MAX_RECEIPTS});
      toast({text, failed: true});
    }
    onChange(wanted.slice(0, MAX_RECEIPTS));
    select(receipts[0].id);
    close();
  };

  const actions = (
    <>
      <IconButton
        icon="arrow-expand"
        label={t('receipts.enlarge')}
        onPress={() => setDialog('large')}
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
    <View style={styles.pane}>
      {current ? (
        <Fill style={!tall && styles.wide}>
          <StoredReceipt receipt={current} actions={actions} />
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
      ) : (
        <Column grow pad={12} style={styles.empty}>
          {tall && <Icon name="receipt-text-outline" size={48} tone="muted" />}
          <Text tone="muted" align="center">
            {t(lock ? 'receipts.noneLinked' : 'receipts.linkHint')}
          </Text>
          {add && (
            <Button
              kind="outline"
              icon="link-variant"
              title={t('receipts.link')}
              onPress={add}
            />
          )}
        </Column>
      )}
      {lock && (
        <Row gap={6} pad={8} justify="center">
          <Icon name="lock-outline" size={16} tone="muted" />
          <Text size="small" tone="muted" style={styles.reason}>
            {t(`receipts.locked.${lock}`)}
          </Text>
        </Row>
      )}
      {dialog === 'link' && !lock && (
        <LinkReceiptDialog
          shown={shown}
          own={own}
          onLink={link}
          onClose={close}
        />
      )}
      {dialog === 'large' && current && (
        <Dialog large title={t('receipts.receipt')} onClose={close}>
          <StoredReceipt receipt={current} />
        </Dialog>
      )}
    </View>
  );
}

const useStyles = themedStyles(({colors}) => ({
  pane: {flex: 1, backgroundColor: colors.card},
  wide: {flexDirection: 'row'},
  empty: {alignItems: 'center', justifyContent: 'center'},
  reason: {flexShrink: 1},
}));
