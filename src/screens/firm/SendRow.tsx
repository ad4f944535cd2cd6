import {useNavigation} from '@react-navigation/native';
import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {grouped} from '@/domain/money';
import {sendableCount} from '@/domain/sending/unsent';
import {useWords} from '@/i18n/useWords';
import {useShownBooks} from '../slips/list/useShownBooks';

export function SendRow(): ReactElement {
  const {t} = useWords();
  const navigation = useNavigation();
  const books = useShownBooks();
  const n = sendableCount(books);
  const none = books.history.batches.some(batch => batch.paused)
    ? 'firm.onlyPaused'
    : 'firm.allSent';
  return (
    <Row>
      <Text grow tone={n ? 'text' : 'muted'}>
        {n ? t('firm.unsent', {n: grouped(n)}) : t(none)}
      </Text>
      <Button
        kind={n ? 'solid' : 'outline'}
        icon="send"
        title={t('firm.send')}
        onPress={() => navigation.navigate('Send')}
      />
    </Row>
  );
}
