import {useState, type ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {Field} from '@/components/Field';
import {Column, ListCard} from '@/components/layout';
import {ListRow} from '@/components/ListRow';
import {Text} from '@/components/Text';
import {
  listedChoices,
  retypedChoices,
  type ChoiceDraft,
} from '@/domain/guided/choiceDrafts';
import {changeQuestion} from '@/domain/guided/templateEdits';
import {choiceProblems} from '@/domain/guided/templateProblems';
import {useWords} from '@/i18n/useWords';
import {choiceSummary} from '../templates/labels';
import {ChoiceDialog} from './ChoiceDialog';
import type {Editing} from './editing';

/** The choices as text, and under it a row for each that says what it does. */
export function ChoicesField({
  draft,
  content,
  accounts,
  english,
  errorsOf,
  edit,
  index,
}: Editing & {index: number}): ReactElement {
  const words = useWords();
  const {t} = words;
  const [openKey, setOpenKey] = useState<string>();
  const {key, choices} = draft.questions[index];
  const number = index + 1;
  const listed = listedChoices(choices);
  const open = listed.find(choice => choice.key === openKey);
  const change = (next: (old: ChoiceDraft[]) => ChoiceDraft[]) =>
    edit(old =>
      changeQuestion(old, key, {choices: next(old.questions[index].choices)}),
    );
  return (
    <Column gap={4}>
      <Field
        multiline
        label={t('template.choices', {number})}
        defaultValue={choices
          .flatMap(({label, deleted}) => (deleted ? [] : label))
          .join('\n')}
        error={errorsOf(choiceProblems(content.questions[index], number))[0]}
        onChangeText={text => change(old => retypedChoices(old, text))}
        style={styles.choices}
      />
      {listed.length > 0 && (
        <>
          <Text size="small" tone="muted">
            {t('template.choice.help')}
          </Text>
          <ListCard>
            {listed.map(choice => (
              <ListRow
                chevron
                key={choice.key}
                title={choice.label}
                detail={choiceSummary(words, accounts, choice.settings)}
                onPress={() => setOpenKey(choice.key)}
              />
            ))}
          </ListCard>
        </>
      )}
      {open && (
        <ChoiceDialog
          choice={open}
          accounts={accounts}
          english={english}
          onChange={settings =>
            change(old =>
              old.map(each =>
                each.key === open.key
                  ? {...each, settings: {...each.settings, ...settings}}
                  : each,
              ),
            )
          }
          onClose={() => setOpenKey(undefined)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  choices: {minHeight: 136, textAlignVertical: 'top'},
});
