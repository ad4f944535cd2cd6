import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Confirm} from '@/components/Dialog';
import {ListCard} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {signOut} from '@/store/session';
import {PasswordDialog} from './PasswordDialog';

/** Who is signed in, for either role, with sign-out and the password. */
export function SessionCard(): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const {address, profile} = useAppSelector(state => state.session);
  const [dialog, setDialog] = useState<'password' | 'signOut' | null>(null);
  const close = () => setDialog(null);
  const leave = () => dispatch(signOut());
  if (!profile) {
    return (
      <ListCard>
        <ListRow
          icon="login"
          title={t('auth.signIn')}
          detail={t('auth.whySignIn')}
          chevron
          onPress={() => navigation.navigate('SignIn')}
        />
      </ListCard>
    );
  }
  return (
    <ListCard>
      <ListRow
        icon="account-circle-outline"
        title={profile.email}
        detail={[profile.firmName, address].filter(Boolean).join(' · ')}
      />
      <ListRow
        icon="key-outline"
        title={t('auth.changePassword')}
        onPress={() => setDialog('password')}
      />
      <ListRow
        icon="logout"
        danger
        title={t('auth.signOut')}
        onPress={
          profile.role === 'firmStaff' ? leave : () => setDialog('signOut')
        }
      />
      {dialog === 'password' && <PasswordDialog onClose={close} />}
      {dialog === 'signOut' && (
        <Confirm
          title={t('auth.signOut')}
          message={t('auth.signOutMessage')}
          action={t('auth.signOut')}
          onConfirm={leave}
          onClose={close}
        />
      )}
    </ListCard>
  );
}
