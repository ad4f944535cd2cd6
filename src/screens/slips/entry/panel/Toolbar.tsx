import {memo, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Button, IconButton} from '@/components/Button';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import {isAmountField, sidesInLines, type Cell} from '@/domain/entry/cells';
import {lineAbove} from '@/domain/entry/edits';
import {mainAccountId} from '@/domain/suggestions/descriptions';
import {DESCRIPTION_LIMIT, lengthOf} from '@/domain/text';
import {useWords} from '@/i18n/useWords';
import {addPhraseList} from '@/store/chart';
import {useAppDispatch, useGetBooks} from '@/store/hooks';
import {useFormPart, useSlipForm} from '../form/context';
import {useEntryLayout} from '../useEntryLayout';
import {sameAsAbove} from '../form/lineActions';
import {cellName} from '../paper/cellNames';
import {NoInvoiceChip} from './NoInvoiceChip';

function Count({line}: {line: number}): ReactElement {
  const length = useFormPart(state =>
    lengthOf(state.draft.lines[line].description),
  );
  const over = length > DESCRIPTION_LIMIT;
  return (
    <Text
      size="small"
      bold={over}
      tone={over ? 'danger' : 'muted'}>{`${length}/${DESCRIPTION_LIMIT}`}</Text>
  );
}

function SavePhrase({line}: {line: number}): ReactElement | null {
  const {t} = useWords();
  const form = useSlipForm();
  const dispatch = useAppDispatch();
  const getBooks = useGetBooks();
  const reported = useReported();
  const toast = useToast();
  const phone = useEntryLayout().layout === 'phone';
  const written = useFormPart(
    state => state.draft.lines[line].description.trim() !== '',
  );
  const save = () =>
    reported(async () => {
      const {type, lines} = form.state.draft;
      const text = lines[line].description;
      await dispatch(
        addPhraseList(mainAccountId(getBooks(), type, lines[line]), [
          {text, reading: form.readings.of(text)},
        ]),
      );
      toast({text: t('entry.phraseSaved')});
      form.refocus();
    });
  if (!written) {
    return null;
  }
  return phone ? (
    <IconButton
      icon="star-plus-outline"
      label={t('entry.savePhrase')}
      onPress={save}
    />
  ) : (
    <Button
      kind="clear"
      icon="star-plus-outline"
      title={t('entry.savePhrase')}
      onPress={save}
    />
  );
}

/** The same from cell to cell, so moving on does not redraw it. */
const Onward = memo(function Buttons({typed}: {typed: boolean}) {
  const {t} = useWords();
  const form = useSlipForm();
  const keyboard = useFormPart(state => state.keyboard);
  return (
    <>
      {typed && (
        <IconButton
          icon={keyboard ? 'keyboard-close' : 'keyboard-outline'}
          label={t(keyboard ? 'entry.hideKeyboard' : 'entry.showKeyboard')}
          onPress={() => form.showKeyboard(!keyboard)}
        />
      )}
      <Button
        kind="clear"
        title={t('entry.next')}
        onPress={() => form.goOn()}
      />
    </>
  );
});

/** Names the active cell, and holds what can be done to it. */
export const Toolbar = memo(function Tools({cell}: {cell: Cell}) {
  const {t} = useWords();
  const form = useSlipForm();
  const {draft} = form.state;
  const {line, field} = cell;
  return (
    <Row gap={4} style={styles.bar}>
      <Text grow size="small" bold tone="muted" numberOfLines={2}>
        {cellName(t, cell, sidesInLines(draft).length === 2)}
      </Text>
      {field === 'description' && <Count line={line} />}
      {field === 'description' && <SavePhrase line={line} />}
      {field === 'taxCategory' && <NoInvoiceChip line={line} />}
      {lineAbove(draft, line) && (
        <Button
          kind="clear"
          title={t('entry.sameAsAbove')}
          onPress={() => sameAsAbove(form)}
        />
      )}
      {!isAmountField(field) && <Onward typed={field !== 'taxCategory'} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  bar: {minHeight: 44, paddingLeft: 12},
});
