import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {Confirm} from '@/components/Dialog';
import {Card, Column, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import type {OwnFirm} from '@/domain/api/firm';
import {formatInviteCode} from '@/domain/api/inviteCode';
import {useWords} from '@/i18n/useWords';
import {useAppSelector, useServices} from '@/store/hooks';
import {useGetFirmApi} from '@/store/sessionHooks';

interface Props {
  firm: OwnFirm;
  /** Called after a failure too, since the change may have happened all the same. */
  onChanged(): void;
}

export function InviteCard({firm, onChanged}: Props): ReactElement {
  const {t} = useWords();
  const getApi = useGetFirmApi();
  const report = useReported();
  const toast = useToast();
  const {device} = useServices();
  const address = useAppSelector(state => state.session.address);
  const [changing, setChanging] = useState(false);
  const code = formatInviteCode(firm.inviteCode);
  const invitation = t('console.invitation', {firm: firm.name, address, code});
  const share = () =>
    report(async () => {
      if ((await device.fileDialogs.shareText(invitation)) === 'copied') {
        toast({text: t('console.copied')});
      }
    });
  return (
    <Card>
      <Row wrap justify="space-between">
        <Column gap={0}>
          <Text size="small" tone="muted" bold>
            {t('console.inviteCode')}
          </Text>
          <Text selectable size="title" bold style={styles.code}>
            {code}
          </Text>
        </Column>
        <Row>
          <Button
            kind="outline"
            title={t('console.changeCode')}
            onPress={() => setChanging(true)}
          />
          <Button
            icon="share-variant"
            title={t('console.share')}
            onPress={share}
          />
        </Row>
      </Row>
      <Text selectable size="small" tone="muted">
        {t('console.inviteHelp', {address})}
      </Text>
      {changing && (
        <Confirm
          title={t('console.changeCodeTitle')}
          message={t('console.changeCodeMessage')}
          action={t('console.changeCode')}
          onConfirm={() =>
            report(() => getApi().changeInviteCode()).then(onChanged)
          }
          onClose={() => setChanging(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({code: {letterSpacing: 3}});
