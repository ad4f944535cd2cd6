import {useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {FlatList} from 'react-native';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Icon} from '@/components/Icon';
import {Column, ListCard, Row} from '@/components/layout';
import {Text} from '@/components/Text';
import type {Books} from '@/domain/books';
import {grouped} from '@/domain/money';
import {returnedSlips} from '@/domain/review/returnedSlips';
import {refOf, type Slip} from '@/domain/slips/slip';
import {en, ja} from '@/i18n/inbox';
import {useWords} from '@/i18n/useWords';
import {useReading} from '../books/useReading';
import {themedStyles, useLayout} from '@/theme/styles';
import {ReturnedRow} from './ReturnedRow';

/** Slips with notes that the card itself lists; the dialog has them all. */
const ON_CARD = 3;

/** What stands in when staff wrote only on slips. The card says that itself, for as long as it is true. */
const USUAL_NOTES = [en.seeSlipNotes, ja.seeSlipNotes];

/** Home's word that a batch came back. It leads to the slips with notes, and then to Send. */
export function ReturnedSlips({books}: {books: Books}): ReactElement | null {
  const {t} = useWords();
  const styles = useStyles();
  const navigation = useNavigation();
  const phone = useLayout() === 'phone';
  const [listing, setListing] = useState(false);
  const {result} = useReading(books, returnedSlips);
  if (!result?.slips.length) {
    return null;
  }
  const {slips, withNotes, batchNotes} = result;
  const open = (slip: Slip) => {
    setListing(false);
    navigation.navigate('Entry', {open: refOf(slip)});
  };
  const notes = batchNotes
    .filter(note => !USUAL_NOTES.includes(note))
    .map(note => t('firm.note', {note}))
    .join('\n');
  const send = withNotes === 0 && (
    <Button
      kind="clear"
      icon="send"
      title={t('inbox.cameBack.send')}
      onPress={() => {
        setListing(false);
        navigation.navigate('Send');
      }}
    />
  );
  const dialog = listing && (
    <Dialog
      large
      title={t('inbox.cameBack.title')}
      footer={send}
      onClose={() => setListing(false)}>
      <FlatList
        data={slips}
        ListHeaderComponent={<Text style={styles.notes}>{notes}</Text>}
        renderItem={({item}) => <ReturnedRow slip={item} onOpen={open} />}
      />
    </Dialog>
  );
  if (phone) {
    return (
      <>
        <Banner
          tone="warning"
          icon="undo-variant"
          text={t('inbox.cameBack.title')}
          action={{
            label: t('inbox.cameBack.show'),
            onPress: () => setListing(true),
          }}
        />
        {dialog}
      </>
    );
  }
  return (
    <ListCard testID="returned-slips" style={styles.card}>
      <Column gap={4} pad={12} role="status" style={styles.head}>
        <Row>
          <Icon name="undo-variant" size={20} tone="warning" />
          <Text role="heading" bold grow tone="warning">
            {t('inbox.cameBack.title')}
          </Text>
        </Row>
        {notes !== '' && <Text numberOfLines={4}>{notes}</Text>}
        {withNotes > 0 && (
          <Text size="small" tone="warning">
            {t('inbox.cameBack.toCorrect', {n: grouped(withNotes)})}
          </Text>
        )}
      </Column>
      {slips.slice(0, Math.min(withNotes, ON_CARD)).map(slip => (
        <ReturnedRow key={slip.id} slip={slip} onOpen={open} />
      ))}
      <Row wrap gap={0} pad={4} justify="space-between">
        <Button
          kind="clear"
          title={t('inbox.cameBack.all', {n: grouped(slips.length)})}
          onPress={() => setListing(true)}
        />
        {send}
      </Row>
      {dialog}
    </ListCard>
  );
}

const useStyles = themedStyles(({colors}) => ({
  card: {borderColor: colors.warning},
  head: {backgroundColor: colors.warningTint},
  notes: {paddingBottom: 8},
}));
