import {useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Confirm} from '@/components/Dialog';
import {ListRow} from '@/components/ListRow';
import {RowsCard} from '@/components/RowsCard';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {formatMonth, type Month} from '@/domain/calendar';
import {grouped, sum} from '@/domain/money';
import {DESCRIPTION_LIMIT} from '@/domain/text';
import {useWords, type Words} from '@/i18n/useWords';
import {useAppDispatch, useBooksPart} from '@/store/hooks';
import {removeOldBooks, type BroughtIn} from '@/store/oldBooksImport';

export function monthSpan(months: Month[], {t, language}: Words): string {
  const sorted = [...months].sort();
  const from = formatMonth(sorted[0], language);
  const to = formatMonth(sorted[sorted.length - 1], language);
  return from === to ? from : t('oldBooks.months', {from, to});
}

export function BroughtInBanners({
  entries,
  leftOut,
  shortened,
}: BroughtIn): ReactElement {
  const {t} = useWords();
  return (
    <>
      <Banner
        tone="success"
        text={t('oldBooks.broughtIn', {entries: grouped(entries)})}
      />
      {leftOut > 0 && (
        <Banner text={t('oldBooks.leftOut', {entries: grouped(leftOut)})} />
      )}
      {shortened > 0 && (
        <Banner
          text={t('oldBooks.shortened', {
            entries: grouped(shortened),
            limit: DESCRIPTION_LIMIT,
          })}
        />
      )}
    </>
  );
}

/** The old slips that the device holds, and the way to remove them. */
export function BroughtInCard({
  onRemoved,
}: {
  onRemoved(): void;
}): ReactElement | null {
  const words = useWords();
  const {t} = words;
  const dispatch = useAppDispatch();
  const reported = useReported();
  const toast = useToast();
  const {months} = useBooksPart('oldBooks');
  const [asking, setAsking] = useState(false);
  const slips = grouped(sum(Object.values(months)));
  const remove = () =>
    reported(async () => {
      await dispatch(removeOldBooks());
      onRemoved();
      toast({text: t('oldBooks.removed')});
    });
  if (!Object.keys(months).length) {
    return null;
  }
  return (
    <RowsCard title={t('oldBooks.here')}>
      <ListRow
        icon="history"
        title={t('oldBooks.slipCount', {slips})}
        detail={monthSpan(Object.keys(months), words)}
        after={
          <Button
            danger
            kind="clear"
            title={t('oldBooks.remove')}
            onPress={() => setAsking(true)}
          />
        }
      />
      {asking && (
        <Confirm
          danger
          title={t('oldBooks.removeTitle')}
          message={t('oldBooks.removeMessage', {slips})}
          action={t('oldBooks.remove')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </RowsCard>
  );
}
