import {useMemo, useState, type ReactElement} from 'react';
import {useWindowDimensions} from 'react-native';
import {Pending} from '@/components/EmptyState';
import {Fill} from '@/components/layout';
import {HtmlView} from '@/components/viewers/HtmlView';
import type {ReportRequest, Report} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import {ROWS_ON_SCREEN, screenHtml} from '@/services/reports/screenHtml';
import {useTheme} from '@/theme/styles';
import {Headline} from './Headline';
import {lastStart, RowPager} from './RowPager';
import {useReport} from './useReport';

/** A phone on its side has room for the rows alone, which hold the same figures. */
const SHORT_WINDOW = 500;

function Book({report, choice}: {report: Report; choice: ReportRequest}) {
  const {t} = useWords();
  const {colors} = useTheme();
  const {height} = useWindowDimensions();
  const [place, setPlace] = useState({choice, from: 0});
  const total = report.table.length;
  const from =
    place.choice === choice ? Math.min(place.from, lastStart(total)) : 0;
  const html = useMemo(() => {
    const notes = report.empty ? [t('books.noEntries')] : report.notes;
    return screenHtml({...report, notes}, colors, from);
  }, [report, colors, from, t]);
  return (
    <>
      {height > SHORT_WINDOW && <Headline figures={report.headline} />}
      <Fill>
        <HtmlView html={html} title={report.title} />
      </Fill>
      {total > ROWS_ON_SCREEN && (
        <RowPager
          from={from}
          total={total}
          onChange={next => setPlace({choice, from: next})}
        />
      )}
    </>
  );
}

export function BookView({choice}: {choice: ReportRequest}): ReactElement {
  const {report, problem, retry} = useReport(choice);
  return report ? (
    <Book report={report} choice={choice} />
  ) : (
    <Pending problem={problem} retry={retry} />
  );
}
