import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useMemo, useRef, useState, type ReactElement} from 'react';
import {Pending} from '@/components/EmptyState';
import {Fill} from '@/components/layout';
import type {RowPress} from '@/components/viewers/HtmlViewRows';
import {HtmlView} from '@/components/viewers/HtmlView';
import type {Report, ReportRequest, RowSource} from '@/domain/reports/report';
import {findRow, isEntry} from '@/domain/reports/rowSource';
import {refOf} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {ROWS_ON_SCREEN, screenHtml} from '@/services/reports/screenHtml';
import {useTheme} from '@/theme/styles';
import {Headline} from './Headline';
import {RowPager, startOf} from './RowPager';
import {useReport} from './useReport';
import {useShortWindow} from './useShortWindow';

/** The stretch of rows that was chosen, or the row that was opened and has been come back to. */
type Place = {from: number} | (RowPress & {source: RowSource; visit: number});

function Book({report, request}: {report: Report; request: ReportRequest}) {
  const {t} = useWords();
  const {colors} = useTheme();
  const navigation = useNavigation();
  const short = useShortWindow();
  const {table} = report;
  const [place, setPlace] = useState<Place>({from: 0});
  const opened = useRef<Place>(null);
  useFocusEffect(
    useCallback(() => {
      if (opened.current) {
        setPlace(opened.current);
        opened.current = null;
      }
    }, []),
  );

  const visited = 'source' in place ? place : undefined;
  const {html, from} = useMemo(() => {
    const found = 'source' in place ? findRow(table, place.source) : undefined;
    // A slip that has left the book gives way to the row that now stands there.
    const wanted = found ?? ('source' in place ? place.row : place.from);
    const row = Math.max(Math.min(wanted, table.length - 1), 0);
    const notes = report.empty ? [t('books.noEntries')] : report.notes;
    return {
      from: startOf(row),
      html: screenHtml({...report, notes}, colors, {
        from: startOf(row),
        current: 'source' in place ? {row, found: found === row} : undefined,
        captioned: !short,
      }),
    };
  }, [report, table, place, colors, short, t]);

  function open(press: RowPress) {
    const source = table.sourceOf?.(press.row);
    // The app's double-tap guard does not see into a web view.
    if (!source || opened.current) {
      return;
    }
    opened.current = {...press, source, visit: (visited?.visit ?? 0) + 1};
    if (isEntry(source)) {
      navigation.navigate('Entry', {open: refOf(source.slip)});
    } else {
      const {accountId, subAccountId} = source;
      const {period} = request;
      navigation.navigate('Ledger', {accountId, subAccountId, period});
    }
  }

  return (
    <>
      {!short && report.headline && <Headline figures={report.headline} />}
      <Fill>
        <HtmlView
          key={visited?.visit}
          html={html}
          title={report.title}
          currentTop={visited?.top}
          onRowPress={open}
        />
      </Fill>
      {table.length > ROWS_ON_SCREEN && (
        <RowPager
          from={from}
          total={table.length}
          onChange={next => setPlace({from: next})}
        />
      )}
    </>
  );
}

export function BookView({request}: {request: ReportRequest}): ReactElement {
  const {report, problem, retry} = useReport(request);
  return report ? (
    <Book key={JSON.stringify(request)} report={report} request={request} />
  ) : (
    <Pending problem={problem} retry={retry} />
  );
}
