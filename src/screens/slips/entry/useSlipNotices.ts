import {useMemo} from 'react';
import type {Action} from '@/components/Banner';
import type {IconName} from '@/components/Icon';
import type {Books} from '@/domain/books';
import {formatShortDay, type Day} from '@/domain/calendar';
import {accountName} from '@/domain/chart/account';
import {totalDifference} from '@/domain/entry/amounts';
import {freeLineCount} from '@/domain/entry/edits';
import {
  balanceAfterSlip,
  lookAlike,
  newNumberOf,
} from '@/domain/entry/warnings';
import {byId} from '@/domain/memo';
import {yen} from '@/domain/money';
import {shownReceipts} from '@/domain/receipts/gallery';
import type {Draft} from '@/domain/slips/draft';
import type {Slip} from '@/domain/slips/slip';
import {useWords, type Words} from '@/i18n/useWords';
import {useToday} from '@/store/hooks';
import {useFigures, useFormPart, useSlipForm} from './form/context';
import type {Saving} from './form/useSaving';

export interface Notice {
  tone: 'accent' | 'warning' | 'danger';
  icon?: IconName;
  text: string;
  action?: Action;
}

export const differenceText = ({t}: Words, difference: number): string =>
  t(difference > 0 ? 'amounts.short' : 'amounts.over', {
    amount: yen(Math.abs(difference)),
  });

/** What the slip's date, accounts and amounts give reason to point out. */
function figureWarnings(
  words: Words,
  books: Books,
  draft: Draft,
  saved: Slip | undefined,
  today: Day,
): string[] {
  const {t, language} = words;
  const warnings: string[] = [];
  const number = saved && newNumberOf(books, draft, saved);
  if (saved && number) {
    warnings.push(
      t(saved.type === draft.type ? 'entry.newYear' : 'entry.newType', {
        title: t(`slip.title.${draft.type}`),
        number,
        oldTitle: t(`slip.title.${saved.type}`),
        oldNumber: saved.number,
      }),
    );
  }
  if (draft.date > today) {
    const day = formatShortDay(draft.date, language);
    warnings.push(t('entry.futureDate', {day}));
  }
  const difference = totalDifference(draft);
  if (difference && draft.lines.some(line => line.amount)) {
    warnings.push(differenceText(words, difference));
  }
  const after = balanceAfterSlip(books, draft, saved);
  if (after?.overdrawn) {
    warnings.push(
      t('entry.overdrawn', {
        account: accountName(after.account, language),
        balance: yen(after.balance),
      }),
    );
  }
  const twin = lookAlike(books, draft);
  if (twin) {
    warnings.push(
      t('entry.lookAlike', {
        title: t(`slip.title.${twin.type}`),
        number: twin.number,
      }),
    );
  }
  return warnings;
}

/** All that there is to say about a slip being written, the most pressing first. Only a failed write stands in the way of anything. */
export function useSlipNotices(
  saved: Slip | undefined,
  saving: Saving,
): Notice[] {
  const words = useWords();
  const {t} = words;
  const form = useSlipForm();
  const today = useToday();
  const draft = useFigures();
  const full = useFormPart(state => freeLineCount(state.draft) === 0);
  const receiptIds = useFormPart(state => state.draft.receiptIds);
  const resumed = useMemo(
    () => !!saved && byId(form.books().drafts).has(saved.id),
    [form, saved],
  );
  // The books are not watched, or this slip's own Save would seem to take its receipts and to double it.
  const taken = useMemo(
    () =>
      shownReceipts(
        receiptIds,
        saved?.receipts ?? [],
        form.books().unlinkedReceipts,
      ).length < receiptIds.length,
    [form, receiptIds, saved],
  );
  const warnings = useMemo(
    () => figureWarnings(words, form.books(), draft, saved, today),
    [words, form, draft, saved, today],
  );

  const notices: Notice[] = [];
  if (saving.error) {
    notices.push({tone: 'danger', text: saving.error});
  }
  warnings.forEach(text => notices.push({tone: 'warning', text}));
  if (taken) {
    notices.push({tone: 'warning', text: t('entry.receiptTaken')});
  }
  if (saved?.status === 'returned') {
    const returned = {tone: 'warning', icon: 'undo-variant'} as const;
    if (saved.slipNote) {
      notices.push({
        ...returned,
        text: t('entry.slipNote', {note: saved.slipNote}),
      });
    }
    notices.push({
      ...returned,
      text: t('entry.returned', {note: saved.returnNote ?? ''}),
    });
  }
  if (full) {
    notices.push({
      tone: 'accent',
      text: t('entry.full'),
      action: {label: t('entry.continue'), onPress: () => saving.save('new')},
    });
  }
  if (resumed) {
    notices.push({
      tone: 'accent',
      icon: 'file-clock-outline',
      text: t('entry.changesResumed'),
    });
  }
  return notices;
}
