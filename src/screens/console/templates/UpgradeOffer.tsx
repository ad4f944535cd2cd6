import {useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {ErrorText} from '@/components/Field';
import {Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {useAttempt} from '@/components/useAttempt';
import type {FirmAccount} from '@/domain/guided/firmAccounts';
import {starterUpgrades, type StarterUpgrade} from '@/domain/guided/starters';
import {templateName, type Template} from '@/domain/guided/template';
import {useWords} from '@/i18n/useWords';
import {useGetFirmApi} from '@/store/sessionHooks';
import {upgradeStarter} from '@/store/templatesPublishing';
import {Toggle} from '../editor/Toggle';
import {TryDialog} from '../editor/TryDialog';

interface Props {
  templates: readonly Template[];
  accounts: readonly FirmAccount[];
  onChanged(): void;
}

function UpgradeDialog({
  upgrades,
  accounts,
  onChanged,
  onClose,
}: Omit<Props, 'templates'> & {
  upgrades: StarterUpgrade[];
  onClose(): void;
}): ReactElement {
  const {t, language} = useWords();
  const getApi = useGetFirmApi();
  const toast = useToast();
  const {run, busy, error} = useAttempt();
  const [picks, setPicks] = useState<Record<string, boolean>>({});
  const [tried, setTried] = useState<Template>();
  const isPicked = ({template, edited}: StarterUpgrade) =>
    picks[template.id] ?? !edited;
  const upgrade = () =>
    run(async () => {
      let number = 0;
      for (const each of upgrades.filter(isPicked)) {
        number += (await upgradeStarter(getApi(), each)) ? 1 : 0;
      }
      toast({text: t('console.upgrade.done', {number})});
      onClose();
    }).then(onChanged);
  return (
    <Dialog
      title={t('console.upgrade.title')}
      onClose={onClose}
      footer={
        <>
          <Button kind="outline" title={t('common.cancel')} onPress={onClose} />
          <Button
            title={t('template.publish')}
            busy={busy}
            disabled={!upgrades.some(isPicked)}
            onPress={upgrade}
          />
        </>
      }>
      {error && <ErrorText>{error}</ErrorText>}
      <Text>{t('console.upgrade.help')}</Text>
      {upgrades.map(each => (
        <Row key={each.template.id}>
          <Column gap={0} grow>
            <Toggle
              label={templateName(each.template, language)}
              on={isPicked(each)}
              onChange={on => setPicks({...picks, [each.template.id]: on})}
            />
            <Text size="small" tone={each.edited ? 'warning' : 'muted'}>
              {t(`console.upgrade.${each.edited ? 'beside' : 'replaces'}`)}
            </Text>
          </Column>
          <Button
            kind="clear"
            title={t('template.tryIt')}
            onPress={() =>
              setTried({...each.template, ...each.starter.content})
            }
          />
        </Row>
      ))}
      {tried && (
        <TryDialog
          template={tried}
          accounts={accounts}
          onClose={() => setTried(undefined)}
        />
      )}
    </Dialog>
  );
}

/** For a firm that adopted the first starter set. It stays quiet once only edited templates are left. */
export function UpgradeOffer({templates, ...rest}: Props): ReactElement | null {
  const {t} = useWords();
  const [open, setOpen] = useState(false);
  const upgrades = starterUpgrades(templates);
  const text = t('console.upgrade.offer', {number: upgrades.length});
  const show = () => setOpen(true);
  return upgrades.length === 0 ? null : (
    <>
      {upgrades.every(({edited}) => edited) ? (
        <Button kind="clear" icon="update" title={text} onPress={show} />
      ) : (
        <Banner
          icon="update"
          text={text}
          action={{label: t('console.upgrade.see'), onPress: show}}
        />
      )}
      {open && (
        <UpgradeDialog
          {...rest}
          upgrades={upgrades}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
