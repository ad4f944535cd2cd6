import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Badge} from '@/components/Badge';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Card, Row} from '@/components/layout';
import {Heading, Text} from '@/components/Text';
import {formatInviteCode} from '@/domain/api/inviteCode';
import {useWords} from '@/i18n/useWords';
import {useAppSelector, useBooksPart} from '@/store/hooks';
import {selectProfile} from '@/store/role';
import {InviteCodeForm} from './InviteCodeForm';
import {SendRow} from './SendRow';

const TONES = {none: 'muted', pending: 'warning', linked: 'success'} as const;

export function LinkCard(): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const {linkStatus} = useBooksPart('business');
  const {firmName, pendingCode} = useBooksPart('firmLink');
  const signedIn = useAppSelector(state => !!selectProfile(state));
  const linked = linkStatus === 'linked';
  const signIn = () => navigation.navigate('SignIn');
  return (
    <Card>
      <Row>
        <Icon name="office-building-outline" size={26} />
        <Heading grow>{(linked && firmName) || t('firm.yourFirm')}</Heading>
        <Badge
          label={t(`firm.status.${linkStatus}`)}
          tone={TONES[linkStatus]}
        />
      </Row>
      {linkStatus === 'none' &&
        (firmName ? (
          <Banner tone="warning" text={t('firm.ended', {firm: firmName})} />
        ) : (
          <Text tone="muted">{t('firm.intro')}</Text>
        ))}
      {pendingCode && (
        <Text tone="muted">
          {t('firm.pendingCode', {code: formatInviteCode(pendingCode)})}
        </Text>
      )}
      {linked && <SendRow />}
      {signedIn && !linked && <InviteCodeForm />}
      {!signedIn && linked && (
        <Banner
          tone="warning"
          text={t('firm.signInToSend')}
          action={{label: t('auth.signIn'), onPress: signIn}}
        />
      )}
      {!signedIn && !linked && (
        <Row wrap>
          <Button
            title={t('firm.enterCode')}
            onPress={() => navigation.navigate('SignIn', {registering: true})}
          />
          <Button kind="outline" title={t('auth.signIn')} onPress={signIn} />
        </Row>
      )}
    </Card>
  );
}
