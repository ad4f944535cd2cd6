import type {SentSlip} from '@/domain/api/batch';
import {formatDay} from '@/domain/calendar';
import {postingName, type Chart} from '@/domain/chart/account';
import {answersText} from '@/domain/guided/report';
import {yen} from '@/domain/money';
import {
  differences,
  type LinePart,
  type SlipPart,
} from '@/domain/review/differences';
import type {SlipLine} from '@/domain/slips/slip';
import type {Words} from '@/i18n/useWords';
import {markText} from '@/screens/firm/batchWords';

/** "Amount: ¥3,300 → ¥3,000", one for each thing that the client changed. */
export function differenceTexts(
  words: Words,
  chart: Chart,
  before: SentSlip,
  now: SentSlip,
): string[] {
  const {t, language} = words;
  const ofSlip: Record<SlipPart, (slip: SentSlip) => string> = {
    date: slip => formatDay(slip.date, language),
    number: slip => markText(words, slip),
    receipts: slip => String(slip.receipts.length),
  };
  const ofLine: Record<LinePart, (line: SlipLine) => string> = {
    debit: line =>
      postingName(chart, line.debitAccountId, line.debitSubId, language),
    credit: line =>
      postingName(chart, line.creditAccountId, line.creditSubId, language),
    description: line => line.description,
    amount: line => yen(line.amount),
    tax: line =>
      t(`slip.tax.${line.taxCategory}`) +
      (line.noInvoice ? ` (${t('inbox.flag.noInvoice')})` : ''),
    answers: line => answersText(line, language),
  };
  const arrow = (part: SlipPart | LinePart, from: string, to: string) =>
    from === to
      ? t('inbox.replaced', {part: t(`inbox.part.${part}`)})
      : `${t(`inbox.part.${part}`)}: ${from || '—'} → ${to || '—'}`;

  return differences(before, now).map(difference => {
    if ('line' in difference) {
      const {line} = difference;
      const {debit, credit, amount} = ofLine;
      return t(`inbox.${difference.part}`, {
        line: `${debit(line)} ｜ ${credit(line)} ${line.description} ${amount(line)}`,
      });
    }
    if (!('before' in difference)) {
      const {part} = difference;
      return arrow(part, ofSlip[part](before), ofSlip[part](now));
    }
    const valueOf = ofLine[difference.part];
    const text = arrow(
      difference.part,
      valueOf(difference.before),
      valueOf(difference.now),
    );
    return now.lines.length > 1
      ? t('inbox.onLine', {line: difference.now.lineNo, text})
      : text;
  });
}
