import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Confirm, Dialog} from '@/components/Dialog';
import {ErrorText} from '@/components/Field';
import {Column, Row} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {useAttempt, useReported} from '@/components/useAttempt';
import {isEdited, type GridCell} from '@/domain/copyGrid/cells';
import type {CopyGrid, GridRow} from '@/domain/copyGrid/grid';
import {memo} from '@/domain/memo';
import {sum, yen} from '@/domain/money';
import {draftTotal} from '@/domain/slips/draft';
import {draftProblems} from '@/domain/slips/draftCheck';
import {useWords} from '@/i18n/useWords';
import {keepGrid, saveGrid, undoSaveGrid} from '@/store/copying';
import {useAppDispatch, useGetBooks, useToday} from '@/store/hooks';
import {useKeyCommand} from '@/screens/useKeyCommand';
import {headlineOf} from '../list/listed';
import {useGridKeeping} from './useGridKeeping';

const totalOf = memo((row: GridRow) => draftTotal(row.draft));

interface Props {
  grid: CopyGrid;
  /** The rows that Save all would save. */
  included: readonly GridRow[];
  /** It is not known yet which rows are already entered. */
  waiting: boolean;
  onShow(cell: GridCell): void;
}

/** Keeps the grid stored until it is saved or discarded here. */
export function GridFooter({
  grid,
  included,
  waiting,
  onShow,
}: Props): ReactElement {
  const words = useWords();
  const {t} = words;
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const today = useToday();
  const toast = useToast();
  const reported = useReported();
  const finish = useGridKeeping(grid);
  const {run, busy, error} = useAttempt();
  const [asking, ask] = useState<'confirm' | 'discard' | null>(null);
  const unconfirmed = included.filter(row => row.unconfirmed);
  const canSave = included.length > 0 && !waiting;

  const save = () =>
    run(async () => {
      ask(null);
      const drafts = included.map(row => row.draft);
      const posted = await finish(() => dispatch(saveGrid(drafts)));
      toast({
        text: t('grid.saved', {n: drafts.length}),
        action: {
          label: t('common.undo'),
          onPress: () => reported(() => dispatch(undoSaveGrid(posted, grid))),
        },
      });
      navigation.goBack();
    });
  function checkAndSave(): void {
    for (const row of included) {
      const [found] = draftProblems(getBooks(), row.draft, undefined, today);
      if (found) {
        const {field, line = 0} = found;
        const typable =
          field === 'date' || field === 'amount' ? field : 'description';
        onShow({row: grid.rows.indexOf(row), line, field: typable});
        toast({text: t('grid.fixFirst'), failed: true});
        return;
      }
    }
    if (unconfirmed.length > 0) {
      ask('confirm');
    } else {
      void save();
    }
  }
  const discard = () =>
    run(async () => {
      await finish(() => dispatch(keepGrid(null)));
      navigation.goBack();
    });
  const check = () => {
    ask(null);
    onShow({row: grid.rows.indexOf(unconfirmed[0]), line: 0, field: 'amount'});
  };
  useKeyCommand({save: () => canSave && checkAndSave()});

  return (
    <Column grow gap={4}>
      {error ? <ErrorText>{error}</ErrorText> : null}
      <Row>
        <Button
          kind="outline"
          title={t('grid.discard')}
          onPress={() => (isEdited(grid) ? ask('discard') : discard())}
        />
        <Column grow gap={0}>
          <Text bold align="right" testID="grid-summary">
            {t('grid.summary', {
              n: included.length,
              total: yen(sum(included.map(totalOf))),
            })}
          </Text>
          {unconfirmed.length > 0 && (
            <Text size="small" tone="warning" align="right">
              {t('grid.toConfirm', {n: unconfirmed.length})}
            </Text>
          )}
        </Column>
        <Button
          title={t('grid.saveAll')}
          disabled={!canSave}
          busy={busy}
          onPress={checkAndSave}
        />
      </Row>
      {asking === 'discard' && (
        <Confirm
          danger
          title={t('grid.discardTitle')}
          message={t('grid.discardMessage')}
          action={t('grid.discard')}
          onConfirm={discard}
          onClose={() => ask(null)}
        />
      )}
      {asking === 'confirm' && (
        <Dialog
          title={t('grid.confirmTitle')}
          onClose={() => ask(null)}
          footer={
            <>
              <Button kind="outline" title={t('grid.check')} onPress={check} />
              <Button title={t('grid.saveAnyway')} onPress={save} />
            </>
          }>
          <Text>{t('grid.confirmMessage')}</Text>
          <Column gap={0}>
            {unconfirmed.map(row => (
              <ListRow
                key={row.draft.id}
                title={headlineOf(words, row.draft)}
                value={yen(totalOf(row))}
              />
            ))}
          </Column>
        </Dialog>
      )}
    </Column>
  );
}
