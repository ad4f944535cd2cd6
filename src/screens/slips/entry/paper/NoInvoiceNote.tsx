import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {deductibleShare} from '@/domain/invoice';
import {useWords} from '@/i18n/useWords';
import {useFormPart} from '../form/context';
import {LINE_NUMBER_WIDTH} from './columns';

/** Under a marked line, with the share that the slip's date gives. */
export function NoInvoiceNote(): ReactElement {
  const {t} = useWords();
  const share = useFormPart(state => deductibleShare(state.draft.date));
  return (
    <Row gap={4} style={styles.note}>
      <Icon name="file-cancel-outline" size={16} tone="warning" />
      <Text grow size="small" tone="warning">
        {t(share ? 'entry.noInvoiceShare' : 'entry.noInvoiceNone', {share})}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  note: {paddingLeft: LINE_NUMBER_WIDTH + 8, paddingVertical: 2},
});
