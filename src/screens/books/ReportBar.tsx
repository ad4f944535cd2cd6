import {useNavigation} from '@react-navigation/native';
import type {ReactElement, ReactNode} from 'react';
import {Button} from '@/components/Button';
import {Row} from '@/components/layout';
import type {ReportRequest} from '@/domain/reports/report';
import {useWords} from '@/i18n/useWords';

interface Props {
  /** Null when there is nothing to put on paper. */
  choice: ReportRequest | null;
  /** The control that sets the period. */
  children: ReactNode;
}

export function ReportBar({choice, children}: Props): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  return (
    <Row justify="space-between" pad={8}>
      {children}
      <Row>
        <Button
          kind="outline"
          icon="share-variant"
          title={t('books.share')}
          disabled={!choice}
          onPress={() =>
            choice && navigation.navigate('ReportPreview', {choice})
          }
        />
      </Row>
    </Row>
  );
}
