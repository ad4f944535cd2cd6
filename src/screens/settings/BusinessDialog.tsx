import {useState, type ReactElement} from 'react';
import {OptionChips} from '@/components/Chip';
import {Field} from '@/components/Field';
import {FormDialog} from '@/components/FormDialog';
import {MONTH_NUMBERS} from '@/components/MonthStepper';
import {Text} from '@/components/Text';
import {monthName} from '@/domain/calendar';
import {isFiscalStartFixed} from '@/domain/settings/business';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useBooksPart} from '@/store/hooks';
import {saveBusiness} from '@/store/settings';

export function BusinessDialog({onClose}: {onClose(): void}): ReactElement {
  const {t, language} = useWords();
  const dispatch = useAppDispatch();
  const business = useBooksPart('business');
  const fixed = isFiscalStartFixed(useBooksPart('counters'));
  const [name, setName] = useState(business.name);
  const [fiscalStartMonth, setStart] = useState(business.fiscalStartMonth);
  return (
    <FormDialog
      title={t('settings.business')}
      changed={name !== business.name}
      onSave={() => dispatch(saveBusiness({name, fiscalStartMonth}))}
      onClose={onClose}>
      {({save, error}) => (
        <>
          <Field
            label={t('setup.name')}
            defaultValue={name}
            error={error}
            onChangeText={setName}
            onSubmitEditing={save}
          />
          <OptionChips
            even={!fixed}
            label={t('setup.fiscalStart')}
            options={(fixed ? [fiscalStartMonth] : MONTH_NUMBERS).map(
              value => ({value, label: monthName(value, language)}),
            )}
            value={fiscalStartMonth}
            onChange={setStart}
          />
          <Text size="small" tone="muted">
            {t(
              fixed
                ? 'settings.problem.fiscalStartFixed'
                : 'settings.fiscalStartHint',
            )}
          </Text>
        </>
      )}
    </FormDialog>
  );
}
