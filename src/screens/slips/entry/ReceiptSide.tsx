import {memo, useCallback} from 'react';
import {View} from 'react-native';
import {Button} from '../../../components/Button';
import {lockOf, type Slip} from '../../../domain/slips/slip';
import {useWords} from '../../../i18n/useWords';
import {themedStyles, useLayout} from '../../../theme/styles';
import {ReceiptPane} from '../../receipts/ReceiptPane';
import {useFormPart, useSlipForm} from './form/context';

const NONE: never[] = [];

interface Props {
  saved: Slip | undefined;
  shown: boolean;
  /** False for the form's first frame. */
  ready: boolean;
  onUnfold(): void;
}

/** Beside the slip in landscape, and above it otherwise. */
export const ReceiptSide = memo(function Side({
  saved,
  shown,
  ready,
  onUnfold,
}: Props) {
  const {t} = useWords();
  const styles = useStyles();
  const layout = useLayout();
  const form = useSlipForm();
  const receiptIds = useFormPart(state => state.draft.receiptIds);
  const change = useCallback(
    (ids: string[]) => form.edit(draft => ({...draft, receiptIds: ids})),
    [form],
  );
  if (!shown) {
    return (
      layout === 'portrait' && (
        <View style={styles.folded}>
          <Button
            kind="clear"
            icon="chevron-down"
            title={t('entry.receipts', {n: receiptIds.length})}
            onPress={onUnfold}
          />
        </View>
      )
    );
  }
  return (
    <View style={[styles.pane, styles[layout]]}>
      {ready && (
        <ReceiptPane
          receiptIds={receiptIds}
          own={saved?.receipts ?? NONE}
          lock={saved ? lockOf(saved) : null}
          onChange={change}
        />
      )}
    </View>
  );
});

const useStyles = themedStyles(({colors}) => ({
  pane: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    overflow: 'hidden',
  },
  landscape: {width: '27%', borderLeftWidth: 1},
  portrait: {height: '28%', borderBottomWidth: 1},
  phone: {height: '30%', borderBottomWidth: 1},
  folded: {
    backgroundColor: colors.card,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
