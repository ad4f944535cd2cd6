import {useCallback, useState, type ReactElement} from 'react';
import {View} from 'react-native';
import {IconButton} from '@/components/Button';
import {Screen} from '@/components/Screen';
import {draftOf, filledLines, type Draft} from '@/domain/slips/draft';
import {lockOf, type Slip, type SlipRef} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {currentHistory} from '@/store/history';
import {useAppDispatch, useGetBooks} from '@/store/hooks';
import {refreshToday} from '@/store/opening';
import {themedStyles} from '@/theme/styles';
import {AddToChart} from './AddToChart';
import {EntryFooter} from './EntryFooter';
import {EntryHeader} from './EntryHeader';
import {SlipFormContext} from './form/context';
import {startGuided} from './form/guiding';
import {SlipForm} from './form/SlipForm';
import {draftFingerprint, useAutosave} from './form/useAutosave';
import {useKeyCommands} from './form/useKeyCommands';
import {useSaving} from './form/useSaving';
import {Notices, Warnings} from './Notices';
import {Panel} from './panel/Panel';
import {Paper} from './paper/Paper';
import type {EntryParams} from './params';
import {SlipMenu} from './SlipMenu';
import {UnfinishedGuided} from './UnfinishedGuided';
import {useEntryLayout} from './useEntryLayout';
import {useReceiptPane} from './useReceiptPane';

/** Under this height the slip's foot would take the room of the line being written. */
const CRAMPED_BELOW = {upright: 460, sideways: 220};

interface Props {
  first: Draft;
  saved: Slip | undefined;
  next: SlipRef[] | undefined;
  guide: number | undefined;
  /** Puts another slip in this one's place. */
  show(params: EntryParams): void;
}

export function SlipEditor({
  first,
  saved,
  next,
  guide,
  show,
}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const {layout, sideways} = useEntryLayout();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const [form] = useState(() => {
    const made = new SlipForm(
      first,
      {
        books: getBooks,
        history: () => dispatch(currentHistory()),
        today: () => dispatch(refreshToday()),
        saved: () => saved,
      },
      !!saved && !!lockOf(saved),
    );
    if (guide !== undefined && !made.readOnly) {
      startGuided(made, guide);
    }
    return made;
  });
  const isWork = useCallback(
    (draft: Draft) =>
      saved
        ? draftFingerprint(draft) !==
          draftFingerprint(draftOf(getBooks(), saved))
        : // A copied cash sale with its amount cleared is blank, and still waits to be entered.
          !!draft.copiedFrom ||
          filledLines(draft).length + draft.receiptIds.length > 0,
    [getBooks, saved],
  );
  const autosave = useAutosave(form, isWork);
  const saving = useSaving(form, autosave, next, show);
  useKeyCommands(form, saving.save);

  const [menu, setMenu] = useState(false);
  const [cramped, setCramped] = useState(false);
  const receipts = useReceiptPane(form, saved);
  const title = t(`slip.title.${first.type}`);
  const panel = !form.readOnly && <Panel />;
  return (
    <SlipFormContext value={form}>
      <EntryHeader
        title={
          next?.length ? t('entry.withMore', {title, n: next.length}) : title
        }>
        {receipts.button}
        <IconButton
          icon="dots-vertical"
          tone="onPrimary"
          label={t('entry.slipActions')}
          onPress={() => setMenu(true)}
        />
      </EntryHeader>
      <Screen
        footer={
          <EntryFooter
            saved={saved}
            saving={saving}
            autosave={autosave}
            isWork={isWork}
            reviewing={!!next?.length}
            followsOn={!!next}
            show={show}
          />
        }>
        <View
          style={
            layout === 'landscape' || sideways ? styles.beside : styles.above
          }>
          {receipts.pane}
          <View
            style={styles.desk}
            onLayout={({nativeEvent}) =>
              setCramped(
                nativeEvent.layout.height <
                  CRAMPED_BELOW[sideways ? 'sideways' : 'upright'],
              )
            }>
            <View style={styles.sheet}>
              <Notices saved={saved} />
              <Paper saved={saved} cramped={cramped} save={saving.save} />
              {!form.readOnly && <Warnings saved={saved} saving={saving} />}
              {!sideways && panel}
            </View>
            {sideways && panel}
          </View>
        </View>
      </Screen>
      <AddToChart />
      <UnfinishedGuided saving={saving} />
      <SlipMenu
        open={menu}
        saved={saved}
        autosave={autosave}
        leave={saving.leave}
        show={show}
        onClose={() => setMenu(false)}
      />
    </SlipFormContext>
  );
}

const useStyles = themedStyles(() => ({
  beside: {flex: 1, flexDirection: 'row-reverse'},
  above: {flex: 1},
  desk: {flex: 1, flexDirection: 'row', minWidth: 0, padding: 8, gap: 6},
  sheet: {flex: 1, minWidth: 0, gap: 6},
}));
