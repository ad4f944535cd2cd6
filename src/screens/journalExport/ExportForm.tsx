import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {OptionChips} from '@/components/Chip';
import {Column, ListCard, Row} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {PeriodPicker} from '@/components/PeriodPicker';
import {Text} from '@/components/Text';
import type {ExportPlan} from '@/domain/journalExport/plan';
import {formatPeriod} from '@/domain/calendar';
import {FORMATS} from '@/domain/journalExport/exportJournal';
import {grouped} from '@/domain/money';
import {useWords} from '@/i18n/useWords';
import {useToday} from '@/store/hooks';
import type {Request} from './useExport';

interface Props {
  plan: ExportPlan;
  request: Request;
  onChange(request: Request): void;
  onNames(): void;
}

export function ExportForm({
  plan,
  request,
  onChange,
  onNames,
}: Props): ReactElement {
  const {t, language} = useWords();
  const today = useToday();
  const {format, period, batchId, again} = request;
  const named = Object.keys(plan.names).length;
  return (
    <>
      <Text tone="muted">{t('journalExport.whatComes')}</Text>
      {batchId ? (
        <Text bold>
          {t('journalExport.thisBatch', {
            period: formatPeriod(period, language),
          })}
        </Text>
      ) : (
        <Row justify="center">
          <PeriodPicker
            period={period}
            today={today}
            fiscalStartMonth={plan.business.fiscalStartMonth}
            onChange={chosen => onChange({...request, period: chosen})}
          />
        </Row>
      )}
      <Column gap={0}>
        <OptionChips
          label={t('journalExport.format')}
          options={FORMATS.map(value => ({
            value,
            label: t(`journalExport.formats.${value}`),
          }))}
          value={format}
          onChange={chosen => onChange({...request, format: chosen})}
        />
        <Text size="small" tone="muted">
          {t(`journalExport.formatHints.${format}`)}
        </Text>
      </Column>
      <OptionChips
        label={t('journalExport.exportedBefore')}
        options={[
          {value: false, label: t('journalExport.leaveOut')},
          {value: true, label: t('journalExport.include')},
        ]}
        value={again}
        onChange={chosen => onChange({...request, again: chosen})}
      />
      {again && <Banner tone="warning" text={t('journalExport.doubles')} />}
      <ListCard>
        <ListRow
          chevron
          title={t('journalExport.names')}
          detail={t('journalExport.namesDetail')}
          value={named ? grouped(named) : undefined}
          onPress={onNames}
        />
      </ListCard>
    </>
  );
}
