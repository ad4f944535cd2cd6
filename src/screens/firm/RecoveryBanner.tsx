import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {Banner} from '@/components/Banner';
import {useReported} from '@/components/useAttempt';
import {grouped, sum} from '@/domain/money';
import {pausedBatches} from '@/domain/sending/batchLog';
import {useWords} from '@/i18n/useWords';
import {syncWithFirm} from '@/store/firmSync';
import {useAppDispatch, useAppSelector, useBooksPart} from '@/store/hooks';
import {selectProfile} from '@/store/role';
import {dismissRestored, sendPaused} from '@/store/sending/queue';
import {QuestionDialog} from './QuestionDialog';
import {RecoveryDialog} from './RecoveryDialog';

/** Restored books lack what was sent after their backup, until they have asked the server. */
function SignInFirst(): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const reported = useReported();
  const signedIn = useAppSelector(state => !!selectProfile(state));
  const linked = useBooksPart('business').linkStatus !== 'none';
  if (!linked) {
    return (
      <Banner
        text={t('firm.restored.ifLinked')}
        action={{
          label: t('common.close'),
          onPress: () => reported(() => dispatch(dismissRestored())),
        }}
      />
    );
  }
  return (
    <Banner
      tone="warning"
      text={t(signedIn ? 'firm.restored.connect' : 'firm.restored.signIn')}
      action={
        signedIn
          ? {label: t('common.retry'), onPress: () => dispatch(syncWithFirm())}
          : {
              label: t('auth.signIn'),
              onPress: () => navigation.navigate('SignIn'),
            }
      }
    />
  );
}

/** What the user must know or answer after a restore, of this tablet or of the firm's server. */
export function RecoveryBanner(): ReactElement | null {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  const reported = useReported();
  const history = useBooksPart('history');
  const recovery = useBooksPart('recovery');
  const {length: questions} = useBooksPart('conflicts');
  const catchingUp = useAppSelector(state => state.firm.catchingUp);
  const [dialog, setDialog] = useState<'details' | 'questions' | null>(null);
  const close = () => setDialog(null);
  const lost = pausedBatches(history, 'lost');
  if (!history.restored && !recovery && !questions && !lost.length && !dialog) {
    return null;
  }
  if (catchingUp) {
    return (
      <View style={styles.banners}>
        <Banner text={t('firm.catchingUp')} />
      </View>
    );
  }
  return (
    <View style={styles.banners}>
      {history.restored && !recovery?.unfinished && <SignInFirst />}
      {lost.length > 0 && (
        <Banner
          tone="danger"
          text={t('firm.lostBanner', {
            n: grouped(sum(lost.map(batch => batch.slipCount))),
          })}
          action={{
            label: t('firm.sendAgain'),
            onPress: () => reported(() => dispatch(sendPaused(lost))),
          }}
        />
      )}
      {recovery && (
        <Banner
          tone="warning"
          text={t(
            recovery.unfinished
              ? 'firm.recovery.unfinished'
              : 'firm.recovery.banner',
          )}
          action={
            recovery.unfinished
              ? {
                  label: t('common.retry'),
                  onPress: () => dispatch(syncWithFirm()),
                }
              : {
                  label: t('firm.recovery.details'),
                  onPress: () => setDialog('details'),
                }
          }
        />
      )}
      {questions > 0 && !recovery?.unfinished && (
        <Banner
          tone="danger"
          icon="help-circle"
          text={t('firm.question.banner', {n: grouped(questions)})}
          action={{
            label: t('firm.question.answer'),
            onPress: () => setDialog('questions'),
          }}
        />
      )}
      {dialog === 'details' && recovery && (
        <RecoveryDialog recovery={recovery} onClose={close} />
      )}
      {dialog === 'questions' && <QuestionDialog onClose={close} />}
    </View>
  );
}

const styles = StyleSheet.create({banners: {gap: 4, padding: 4}});
