import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {ErrorText} from '@/components/Field';
import {Column, Row} from '@/components/layout';
import {useToast} from '@/components/Toast';
import {useAttempt} from '@/components/useAttempt';
import {missingStarters} from '@/domain/guided/starters';
import type {Template} from '@/domain/guided/template';
import {useWords} from '@/i18n/useWords';
import {useGetFirmApi} from '@/store/sessionHooks';
import {adoptStarters} from '@/store/templatesPublishing';

interface Props {
  templates: readonly Template[];
  onChanged(): void;
}

/** Absent once the firm has the whole starter set. */
export function AdoptButton({
  templates,
  onChanged,
}: Props): ReactElement | null {
  const {t} = useWords();
  const getApi = useGetFirmApi();
  const toast = useToast();
  const {run, busy, error} = useAttempt();
  const missing = missingStarters(templates).length;
  const adopt = () =>
    run(async () => {
      const number = await adoptStarters(getApi());
      toast({text: t('template.adopted', {number})});
      onChanged();
    });
  const first = templates.length === 0;
  return missing === 0 ? null : (
    <Column pad={6}>
      <Row justify="center">
        <Button
          kind={first ? 'solid' : 'clear'}
          icon="playlist-plus"
          title={
            first
              ? t('template.adoptAll')
              : t('template.adoptRest', {number: missing})
          }
          busy={busy}
          onPress={adopt}
        />
      </Row>
      {error && <ErrorText>{error}</ErrorText>}
    </Column>
  );
}
