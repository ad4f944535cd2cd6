import {useFocusEffect} from '@react-navigation/native';
import {useCallback, type ReactElement} from 'react';
import {Screen} from '../../components/Screen';
import {syncWithFirm} from '../../store/firmSync';
import {useAppDispatch} from '../../store/hooks';
import {LinkCard} from './LinkCard';

export function FirmTab(): ReactElement {
  const dispatch = useAppDispatch();
  useFocusEffect(
    useCallback(() => {
      void dispatch(syncWithFirm());
    }, [dispatch]),
  );
  return (
    <Screen within="tab" scroll>
      <LinkCard />
    </Screen>
  );
}
