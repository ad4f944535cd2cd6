import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {Row} from '@/components/layout';
import type {ReportRequest} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';
import {useShortWindow} from './useShortWindow';

interface Props {
  /** Null when there is nothing to put on paper. */
  request: ReportRequest | null;
  /** The controls that say what is shown. */
  children: ReactNode;
}

export function ReportBar({request, children}: Props): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const short = useShortWindow();
  return (
    <Row justify="space-between" style={[styles.bar, short && styles.short]}>
      {children}
      <Button
        kind="outline"
        icon="share-variant"
        title={t('books.share')}
        disabled={!request}
        onPress={() =>
          request && navigation.navigate('ReportPreview', {request})
        }
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: {padding: 8},
  short: {paddingVertical: 2},
});
