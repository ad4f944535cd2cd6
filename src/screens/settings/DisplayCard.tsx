import type {ReactElement} from 'react';
import {OptionChips} from '@/components/Chip';
import {Column} from '@/components/layout';
import {RowsCard} from '@/components/RowsCard';
import {LANGUAGE_NAMES} from '@/i18n';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {preferencesChanged, preferencesSchema} from '@/store/preferencesSlice';

const {shape} = preferencesSchema;

export function DisplayCard(): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const preferences = useAppSelector(state => state.preferences);
  const names = {...LANGUAGE_NAMES, device: t('settings.mode.device')};
  return (
    <RowsCard title={t('settings.display')}>
      <Column pad={12} gap={12}>
        <OptionChips
          label={t('setup.language')}
          options={shape.language.options.map(value => ({
            value,
            label: names[value],
          }))}
          value={preferences.language}
          onChange={language => dispatch(preferencesChanged({language}))}
        />
        <OptionChips
          label={t('settings.appearance')}
          options={shape.appearance.options.map(value => ({
            value,
            label: t(`settings.mode.${value}`),
          }))}
          value={preferences.appearance}
          onChange={appearance => dispatch(preferencesChanged({appearance}))}
        />
      </Column>
    </RowsCard>
  );
}
