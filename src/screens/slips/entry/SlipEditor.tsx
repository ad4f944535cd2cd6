import {
  useCallback,
  useDeferredValue,
  useState,
  type ReactElement,
} from 'react';
import {View} from 'react-native';
import {IconButton} from '../../../components/Button';
import {Row} from '../../../components/layout';
import {Screen, useHeader} from '../../../components/Screen';
import {draftOf, filledLines, type Draft} from '../../../domain/slips/draft';
import {lockOf, type Slip, type SlipRef} from '../../../domain/slips/slip';
import {useWords} from '../../../i18n/useWords';
import {currentHistory} from '../../../store/history';
import {useAppDispatch, useGetBooks} from '../../../store/hooks';
import {refreshToday} from '../../../store/opening';
import {themedStyles, useLayout} from '../../../theme/styles';
import {AddToChart} from './AddToChart';
import {EntryFooter} from './EntryFooter';
import {SlipFormContext} from './form/context';
import {SlipForm} from './form/SlipForm';
import {contentOf, useAutosave} from './form/useAutosave';
import {useKeyCommands} from './form/useKeyCommands';
import {useSaving} from './form/useSaving';
import {Notices, Warnings} from './Notices';
import {Panel} from './panel/Panel';
import {Paper} from './paper/Paper';
import type {EntryParams} from './params';
import {ReceiptSide} from './ReceiptSide';
import {SlipMenu} from './SlipMenu';

interface Props {
  first: Draft;
  saved: Slip | undefined;
  next: SlipRef[] | undefined;
  /** Puts another slip in this one's place. */
  show(params: EntryParams): void;
}

export function SlipEditor({first, saved, next, show}: Props): ReactElement {
  const {t} = useWords();
  const styles = useStyles();
  const layout = useLayout();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const [form] = useState(
    () =>
      new SlipForm(
        first,
        {
          books: getBooks,
          history: () => dispatch(currentHistory()),
          today: () => dispatch(refreshToday()),
          saved: () => saved,
        },
        !!saved && !!lockOf(saved),
      ),
  );
  const isWork = useCallback(
    (draft: Draft) =>
      saved
        ? contentOf(draft) !== contentOf(draftOf(getBooks(), saved))
        : filledLines(draft).length + draft.receiptIds.length > 0,
    [getBooks, saved],
  );
  const autosave = useAutosave(form, isWork);
  const saving = useSaving(form, autosave, next, show);
  useKeyCommands(form, saving.save);

  // The paper is drawn first; the panel and the receipt follow a frame later.
  const whole = useDeferredValue(true, false);
  const [menu, setMenu] = useState(false);
  const [unfolded, setUnfolded] = useState<boolean>();
  const receiptShown =
    unfolded ?? (layout === 'landscape' || first.receiptIds.length > 0);
  const headerRight = useCallback(
    () => (
      <Row gap={0}>
        <IconButton
          icon={receiptShown ? 'receipt-text' : 'receipt-text-plus-outline'}
          tone="onPrimary"
          label={t(receiptShown ? 'entry.hideReceipt' : 'entry.showReceipt')}
          onPress={() => setUnfolded(!receiptShown)}
        />
        <IconButton
          icon="dots-vertical"
          tone="onPrimary"
          label={t('entry.slipActions')}
          onPress={() => setMenu(true)}
        />
      </Row>
    ),
    [receiptShown, t],
  );
  const title = t(`slip.title.${first.type}`);
  useHeader(
    next?.length ? t('entry.withMore', {title, n: next.length}) : title,
    headerRight,
  );

  return (
    <SlipFormContext value={form}>
      <Screen
        footer={
          <EntryFooter
            saved={saved}
            saving={saving}
            autosave={autosave}
            isWork={isWork}
            reviewing={!!next?.length}
            show={show}
          />
        }>
        <View style={layout === 'landscape' ? styles.beside : styles.above}>
          <ReceiptSide
            saved={saved}
            shown={receiptShown}
            ready={whole}
            onUnfold={() => setUnfolded(true)}
          />
          <View style={styles.desk}>
            <Notices saved={saved} />
            <Paper saved={saved} save={saving.save} />
            {!form.readOnly && <Warnings saved={saved} saving={saving} />}
            {!form.readOnly && <Panel ready={whole} />}
          </View>
        </View>
      </Screen>
      <AddToChart />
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
  desk: {flex: 1, minWidth: 0, padding: 8, gap: 6},
}));
