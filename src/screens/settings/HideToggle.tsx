import type {ReactElement} from 'react';
import {Badge} from '@/components/Badge';
import {IconButton} from '@/components/Button';
import {useReported} from '@/components/useAttempt';
import {useWords} from '@/i18n/useWords';

interface Props {
  name: string;
  hidden: boolean;
  onChange(hidden: boolean): Promise<unknown>;
}

export function HideToggle({name, hidden, onChange}: Props): ReactElement {
  const {t} = useWords();
  const reported = useReported();
  return (
    <>
      {hidden && <Badge tone="muted" label={t('settings.hidden')} />}
      <IconButton
        icon={hidden ? 'eye-off-outline' : 'eye-outline'}
        tone={hidden ? 'muted' : 'accent'}
        label={t(hidden ? 'settings.show' : 'settings.hide', {name})}
        onPress={() => reported(() => onChange(!hidden))}
      />
    </>
  );
}
