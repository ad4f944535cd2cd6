import type {ReactElement} from 'react';
import {Column, Row} from '@/components/layout';
import {ProgressBar} from '@/components/ProgressBar';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';

export function Working({
  label,
  percent,
}: {
  label: string;
  percent: number;
}): ReactElement {
  const {t} = useWords();
  return (
    <Column>
      <Row>
        <Text grow>{label}</Text>
        <Text tone="muted">{percent}%</Text>
      </Row>
      <ProgressBar label={label} done={percent / 100} />
      <Text size="small" tone="muted">
        {t('backup.keepOpen')}
      </Text>
    </Column>
  );
}
