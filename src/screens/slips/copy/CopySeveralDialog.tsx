import {useMemo, useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {ErrorText} from '@/components/Field';
import {Icon} from '@/components/Icon';
import {Column, Row} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {MonthStepper} from '@/components/MonthStepper';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {useAttempt} from '@/components/useAttempt';
import {addMonths, formatDay, formatMonth, monthOf} from '@/domain/calendar';
import {copiesInto} from '@/domain/copying/copies';
import {periodWordsOf} from '@/domain/copying/periodWords';
import {yen} from '@/domain/money';
import {draftTotal, type Draft} from '@/domain/slips/draft';
import {dateProblem} from '@/domain/slips/draftCheck';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {storeCopies} from '@/store/copying';
import {useAppDispatch, useBooksPart, useChart, useToday} from '@/store/hooks';
import {TOUCH} from '@/theme/theme';
import {headlineOf} from '../list/listed';

interface Props {
  sources: readonly Slip[];
  /** The drafts, once they are stored. */
  onMade(drafts: Draft[]): void;
  onClose(): void;
}

/** Shows each copy's date and wording before any is made. */
export function CopySeveralDialog({
  sources,
  onMade,
  onClose,
}: Props): ReactElement {
  const words = useWords();
  const {t, language, explain} = words;
  const dispatch = useAppDispatch();
  const chart = useChart();
  const business = useBooksPart('business');
  const today = useToday();
  const current = monthOf(today);
  const [month, setMonth] = useState(() =>
    sources.every(slip => monthOf(slip.date) === current)
      ? addMonths(current, 1)
      : current,
  );
  const [moveWords, setMoveWords] = useState(false);
  const {run, busy, error} = useAttempt();
  const hasWords = useMemo(
    () =>
      sources.some(({lines, date}) =>
        lines.some(line => periodWordsOf(line.description, date)),
      ),
    [sources],
  );
  const copies = useMemo(
    () => copiesInto(chart, sources, month, moveWords),
    [chart, sources, month, moveWords],
  );
  const wrongMonth = dateProblem({business}, copies[0], today);
  const make = () =>
    run(async () => {
      await dispatch(storeCopies(copies));
      onClose();
      onMade(copies);
    });
  return (
    <Dialog
      title={t('copy.several.title', {n: sources.length})}
      onClose={onClose}
      footer={
        <Column grow>
          {error ? <ErrorText>{error}</ErrorText> : null}
          <Row justify="flex-end">
            <Button
              kind="outline"
              title={t('common.cancel')}
              onPress={onClose}
            />
            <Button
              title={t('copy.several.make')}
              disabled={!!wrongMonth}
              busy={busy}
              onPress={make}
            />
          </Row>
        </Column>
      }>
      <Text tone="muted">{t('copy.several.explain')}</Text>
      <MonthStepper month={month} onChange={setMonth} />
      {wrongMonth && <ErrorText>{explain(wrongMonth)}</ErrorText>}
      {hasWords && (
        <Touchable
          role="checkbox"
          aria-checked={moveWords}
          onPress={() => setMoveWords(!moveWords)}
          style={styles.choice}>
          <Icon
            name={moveWords ? 'checkbox-marked' : 'checkbox-blank-outline'}
          />
          <Text grow>
            {t('copy.several.moveWords', {month: formatMonth(month, language)})}
          </Text>
        </Touchable>
      )}
      <View>
        {copies.map(copy => (
          <ListRow
            key={copy.copiedFrom?.id}
            title={headlineOf(words, copy)}
            detail={`${formatDay(copy.date, language)}  ${t(`slip.title.${copy.type}`)}`}
            value={yen(draftTotal(copy))}
          />
        ))}
      </View>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  choice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    minHeight: TOUCH,
    paddingHorizontal: 12,
  },
});
