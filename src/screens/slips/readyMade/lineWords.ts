import {formatPeriod, monthName, monthNumberOf} from '@/domain/calendar';
import type {LineWords} from '@/domain/readyMade/drafting';
import {KINDS} from '@/domain/readyMade/kinds';
import {narrow} from '@/domain/typing/width';
import type {Words} from '@/i18n/useWords';

export const lineWords = ({
  t,
  language,
}: Pick<Words, 't' | 'language'>): LineWords => ({
  language,
  describe: (line, {day, period, given: {kind, values}}) =>
    t(`readyMade.line.${line}`, {
      name: values[KINDS[kind].fields[0].id] ?? '',
      month: monthName(monthNumberOf(day), language),
      percent: parseFloat(narrow(values.privatePercent ?? '')),
      period: formatPeriod(period, language),
    }),
});
