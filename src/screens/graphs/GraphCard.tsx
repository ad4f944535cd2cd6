import type {ReactElement} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {GraphView} from '@/components/graphs/GraphView';
import {ValueTable} from '@/components/graphs/ValueTable';
import {EmptyState, Pending} from '@/components/EmptyState';
import {Card, Column} from '@/components/layout';
import {Heading, Text} from '@/components/Text';
import type {ReportRequest, GraphKind} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import {useLayout} from '@/theme/styles';
import {useReport} from '../books/useReport';

export function GraphCard({
  request,
}: {
  request: ReportRequest & {kind: GraphKind};
}): ReactElement {
  const {t} = useWords();
  const layout = useLayout();
  const {report, problem, retry} = useReport(request);
  if (!report?.graph) {
    return <Pending problem={problem} retry={retry} />;
  }
  const {graph, title, period} = report;
  const beside = graph.kind === 'pie' && layout === 'landscape';
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.page}>
      <Card style={layout === 'phone' && styles.narrow}>
        <Column gap={0}>
          <Heading align="center">{title}</Heading>
          <Text size="small" tone="muted" align="center">
            {`${period} · ${report.unit}`}
          </Text>
        </Column>
        {report.empty ? (
          <EmptyState
            icon="chart-bar"
            text={t(`graphs.empty.${request.kind}`)}
          />
        ) : (
          <Column gap={16} style={beside && styles.beside}>
            <View style={beside && styles.half}>
              <GraphView
                graph={graph}
                label={t('graphs.picture', {title, period})}
                height={layout === 'phone' ? 300 : 400}
              />
            </View>
            <Column style={beside ? styles.half : styles.below}>
              <ValueTable table={report.table} />
              <Text size="small" tone="muted">
                {report.notes.join('\n')}
              </Text>
            </Column>
          </Column>
        )}
      </Card>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  page: {paddingHorizontal: 8, paddingBottom: 8},
  narrow: {paddingLeft: 8, paddingRight: 8},
  beside: {flexDirection: 'row', alignItems: 'center'},
  half: {flex: 1},
  below: {width: '100%', maxWidth: 600, alignSelf: 'center'},
});
