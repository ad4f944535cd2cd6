import {useNavigation} from '@react-navigation/native';
import {useEffect, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Card} from '@/components/layout';
import {Heading, Text} from '@/components/Text';
import {useWords} from '@/i18n/useWords';
import {useAppDispatch, useAppSelector} from '@/store/hooks';
import {statusChanged} from '@/store/statusSlice';

/** In Setup. The slips need a chart, so `start` makes the books first. */
export function OldBooksCard({start}: {start(): Promise<void>}): ReactElement {
  const {t} = useWords();
  const dispatch = useAppDispatch();
  async function startAndBringIn(): Promise<void> {
    dispatch(statusChanged({oldBooksNext: true}));
    await start();
    dispatch((_dispatch, getState) => {
      if (!getState().books) {
        dispatch(statusChanged({oldBooksNext: false}));
      }
    });
  }
  return (
    <Card>
      <Heading>{t('oldBooks.changingOver')}</Heading>
      <Text tone="muted">{t('oldBooks.afterStart')}</Text>
      <Button
        kind="outline"
        icon="history"
        title={t('oldBooks.title')}
        onPress={startAndBringIn}
      />
    </Card>
  );
}

/** In Home: goes on to the past slips when Setup asked for that. */
export function useOldBooksAfterSetup(): void {
  const {navigate} = useNavigation();
  const dispatch = useAppDispatch();
  const wanted = useAppSelector(state => state.status.oldBooksNext);
  useEffect(() => {
    if (wanted) {
      dispatch(statusChanged({oldBooksNext: false}));
      navigate('OldBooks');
    }
  }, [wanted, dispatch, navigate]);
}
