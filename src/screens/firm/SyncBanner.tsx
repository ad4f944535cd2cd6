import type {ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {syncWithFirm} from '@/store/firmSync';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {selectProfile} from '@/store/role';
import {TransferBar} from './TransferBar';
import {useOtherLogin} from './useOtherLogin';

/** What keeps the app from being up to date with the firm, if anything does. */
export function SyncBanner(): ReactElement | null {
  const {t, explain} = useWords();
  const dispatch = useAppDispatch();
  const catchingUp = useAppSelector(state => state.firm.catchingUp);
  const problem = useAppSelector(state =>
    selectProfile(state) && !state.firm.transfer ? state.firm.problem : null,
  );
  const waiting = useAppSelector(state => state.firm.waiting);
  const otherLogin = useOtherLogin(problem);
  if (catchingUp) {
    return <TransferBar />;
  }
  if (!problem) {
    return null;
  }
  const action = otherLogin ?? {
    label: t('common.retry'),
    onPress: () => dispatch(syncWithFirm()),
  };
  return waiting ? (
    <>
      <Banner
        tone="warning"
        icon="cloud-off-outline"
        text={t('firm.waiting')}
        action={action}
      />
      {problem.code !== 'api.unreachable' && (
        <Text size="small" tone="muted">
          {explain(problem)}
        </Text>
      )}
    </>
  ) : (
    <Banner tone="danger" text={explain(problem)} action={action} />
  );
}
