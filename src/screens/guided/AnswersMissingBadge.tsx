import type {ReactElement} from 'react';
import {Badge} from '@/components/Badge';
import {lacksAnswers} from '@/domain/guided/report';
import {isUnsent, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useAppSelector} from '@/store/hooks';
import {selectTemplates} from '@/store/templates';

/** Marks a slip that lacks answers which the firm requires, for as long as they can be given. */
export function AnswersMissingBadge({slip}: {slip: Slip}): ReactElement | null {
  const {t} = useWords();
  const templates = useAppSelector(selectTemplates);
  return isUnsent(slip) && lacksAnswers(slip, templates) ? (
    <Badge tone="warning" label={t('guided.missing.badge')} />
  ) : null;
}
