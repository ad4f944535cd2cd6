import {memo, useDeferredValue, type ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from '@/components/Text';
import {isAmountField, type Cell} from '@/domain/entry/cells';
import {useWords} from '@/i18n/useWords';
import {themedStyles} from '@/theme/styles';
import {RADIUS} from '@/theme/theme';
import {useFormPart} from '../form/context';
import {useEntryLayout} from '../useEntryLayout';
import {AmountPad} from './AmountPad';
import {DatePad} from './DatePad';
import {GuidedPanel} from './GuidedPanel';
import {PickList} from './PickList';
import {Toolbar} from './Toolbar';

/** A row of chips and four of keys. */
const KEYPAD_HEIGHT = 244;

function CellTools({cell}: {cell: Cell}): ReactElement {
  if (isAmountField(cell.field)) {
    return <AmountPad key={cell.line} line={cell.line} />;
  }
  return cell.field === 'date' ? <DatePad /> : <PickList />;
}

/** Under the slip, never over it: chips, a list, the keypad, the calendar or Guided. */
export const Panel = memo(function CellPanel({short}: {short: boolean}) {
  const {t} = useWords();
  const styles = useStyles();
  const {layout, sideways} = useEntryLayout();
  const cell = useFormPart(state => state.cell);
  const hidden = useFormPart(state => state.panelHidden) && layout === 'phone';
  // The paper is drawn first, and the panel a frame later.
  const ready = useDeferredValue(true, false);
  // Each start of Guided is drawn anew, for its own line and with the focus.
  const interview = useFormPart(state =>
    state.guiding ? state.revision : undefined,
  );
  if (hidden) {
    return null;
  }
  const guiding = interview !== undefined;
  const keypad = isAmountField(cell?.field);
  return (
    <View
      testID="panel"
      style={[
        styles.panel,
        layout === 'phone' && !keypad && !short && styles.phone,
        guiding && layout === 'phone' && styles.guiding,
        keypad && !sideways && styles.keypad,
        cell?.field === 'date' && styles.tall,
        !cell && styles.idle,
        sideways && styles.beside,
      ]}>
      {!cell && (
        <Text tone="muted" align="center">
          {t('entry.lastLineDone')}
        </Text>
      )}
      {ready && cell && guiding && (
        <GuidedPanel key={interview} line={cell.line} />
      )}
      {ready && cell && !guiding && (
        <>
          {/* On a phone the keypad's own row of chips takes the toolbar's place. */}
          {(layout !== 'phone' || !keypad) && <Toolbar cell={cell} />}
          <CellTools cell={cell} />
        </>
      )}
    </View>
  );
});

const useStyles = themedStyles(({colors}) => ({
  panel: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: KEYPAD_HEIGHT,
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: RADIUS,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  phone: {flexBasis: 286},
  keypad: {minHeight: KEYPAD_HEIGHT},
  idle: {flexBasis: 'auto', justifyContent: 'center', padding: 12},
  guiding: {flexBasis: 310},
  tall: {flexBasis: 420},
  beside: {flexBasis: 0},
}));
