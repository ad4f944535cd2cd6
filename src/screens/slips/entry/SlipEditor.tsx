import {useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {Screen} from '@/components/Screen';
import type {Draft} from '@/domain/slips/draft';
import type {Slip, SlipRef} from '@/domain/slips/slip';
import {themedStyles} from '@/theme/styles';
import {AddToChart} from './AddToChart';
import {EntryFooter} from './EntryFooter';
import {SlipFormContext} from './form/context';
import {useAutosave} from './form/useAutosave';
import {useClearedLines} from './form/useClearedLines';
import {useOpenedForm} from './form/useOpenedForm';
import {useSaving} from './form/useSaving';
import {KeyCommands} from './KeyCommands';
import {NoticeRows} from './NoticeRows';
import {NoticesAbove} from './Notices';
import {Panel} from './panel/Panel';
import {Paper} from './paper/Paper';
import type {Show} from './params';
import {PassbookBar} from './PassbookBar';
import {RetypedAnswers} from './RetypedAnswers';
import {SlipHeader} from './SlipHeader';
import {TotalDiffers} from './TotalDiffers';
import {useEntryLayout} from './useEntryLayout';
import {useReceiptPane} from './useReceiptPane';

/** Under this height the slip can spare one row for its notices, and above it three. */
const SHORT_BELOW = 640;

interface Props {
  first: Draft;
  saved: Slip | undefined;
  next: SlipRef[] | undefined;
  guide: number | undefined;
  show: Show;
}

export function SlipEditor({
  first,
  saved,
  next,
  guide,
  show,
}: Props): ReactElement {
  const styles = useStyles();
  const {layout, sideways} = useEntryLayout();
  const form = useOpenedForm(first, saved, guide);
  const autosave = useAutosave(form, saved);
  const saving = useSaving(form, autosave, next, show);
  const clearedLines = useClearedLines(form, saved);

  const [short, setShort] = useState(false);
  const receipts = useReceiptPane(form, saved);
  const beside = layout === 'landscape' || sideways;
  const panel = !form.readOnly && <Panel short={short} />;
  return (
    <SlipFormContext value={form}>
      <SlipHeader
        saved={saved}
        autosave={autosave}
        waiting={next?.length ?? 0}
        leave={saving.leave}
        show={show}>
        {receipts.button}
      </SlipHeader>
      <Screen
        footer={
          <EntryFooter
            saved={saved}
            saving={saving}
            autosave={autosave}
            onDiscard={clearedLines.withdrawUndo}
            reviewing={!!next?.length}
            show={show}
          />
        }>
        <View style={beside ? styles.beside : styles.above}>
          {receipts.pane}
          <View
            style={[styles.workArea, sideways && styles.row]}
            onLayout={({nativeEvent}) =>
              setShort(nativeEvent.layout.height < SHORT_BELOW)
            }>
            <View
              style={[
                styles.slip,
                layout === 'phone' && styles.phoneSlip,
                sideways && styles.half,
              ]}>
              <NoticesAbove saved={saved} />
              <PassbookBar />
              <Paper
                saved={saved}
                save={saving.save}
                onClearLine={clearedLines.clear}
              />
              {!form.readOnly && (
                <NoticeRows
                  saved={saved}
                  saving={saving}
                  rows={short ? 1 : 3}
                />
              )}
            </View>
            {panel}
          </View>
        </View>
      </Screen>
      {!form.readOnly && <KeyCommands save={saving.save} />}
      <AddToChart />
      <RetypedAnswers saving={saving} />
      <TotalDiffers saving={saving} />
    </SlipFormContext>
  );
}

const useStyles = themedStyles(() => ({
  beside: {flex: 1, flexDirection: 'row-reverse'},
  above: {flex: 1},
  workArea: {flex: 1, minWidth: 0, padding: 8, gap: 6},
  row: {flexDirection: 'row'},
  // It gives up its height before the panel does, down to the share that the active line needs.
  slip: {flexShrink: 1000, minHeight: '30%', gap: 4},
  phoneSlip: {minHeight: '35%'},
  half: {flex: 1, flexBasis: 0, minWidth: 0},
}));
