import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Card, Column} from '@/components/layout';
import {Heading, Text} from '@/components/Text';
import {
  USUAL_LENGTH,
  canBeShort,
  estimatedLength,
} from '@/domain/guided/pattern';
import {patternProblems} from '@/domain/guided/templateProblems';
import {DESCRIPTION_LIMIT} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import {PatternText} from '../templates/PatternText';
import type {Editing} from './editing';
import {PatternField} from './PatternField';
import {Problems} from './Problems';

/** The pattern, how it reads, and how long it is likely to get. */
export function PatternCard(editing: Editing): ReactElement {
  const {t} = useWords();
  const {content, errorsOf} = editing;
  const size = {length: estimatedLength(content), limit: DESCRIPTION_LIMIT};
  return (
    <Card>
      <Heading>{t('template.description')}</Heading>
      <Text tone="muted">{t('template.patternHelp')}</Text>
      <PatternField {...editing} />
      <Problems of={errorsOf(patternProblems(content))} />
      {content.pattern !== '' && (
        <Column gap={4}>
          <Text size="small" tone="muted" bold>
            {t('template.reads')}
          </Text>
          <PatternText template={content} />
          {canBeShort(content) && (
            <>
              <Text size="small" tone="muted" bold>
                {t('template.readsShort')}
              </Text>
              <PatternText template={content} shortest />
            </>
          )}
          {size.length > size.limit ? (
            <Banner tone="warning" text={t('template.estimateOver', size)} />
          ) : (
            <Banner tone="success" text={t('template.estimate', size)} />
          )}
          <Text size="small" tone="muted">
            {t('template.estimateBasis', USUAL_LENGTH)}
          </Text>
        </Column>
      )}
    </Card>
  );
}
