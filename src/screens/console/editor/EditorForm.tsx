import {useState, type ReactElement} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '@/components/Button';
import {Row} from '@/components/layout';
import {MAX_CHECKS, MAX_QUESTIONS} from '@/domain/guided/template';
import {addCheck, addQuestion} from '@/domain/guided/templateEdits';
import {useWords} from '@/i18n/useWords';
import {useLayout} from '@/theme/styles';
import {AboutCard} from './AboutCard';
import {CheckCard} from './CheckCard';
import type {Editing} from './editing';
import {PatternCard} from './PatternCard';
import {QuestionCard} from './QuestionCard';

/** On a wide screen the pattern and the checks stay in view beside the questions. */
export function EditorForm(given: Omit<Editing, 'english'>): ReactElement {
  const {t} = useWords();
  const wide = useLayout() === 'landscape';
  const {draft, edit} = given;
  const [opened] = useState(draft.questions.map(({key}) => key));
  const [english, setEnglish] = useState(
    !!draft.englishName || draft.questions.some(each => each.englishPrompt),
  );
  const editing = {...given, english};
  const outcome = (
    <>
      <PatternCard {...editing} />
      {draft.checks.map(({key}, index) => (
        <CheckCard key={key} {...editing} index={index} />
      ))}
      <Button
        kind="outline"
        icon="plus"
        title={t('template.check.add')}
        disabled={draft.checks.length >= MAX_CHECKS}
        onPress={() => edit(addCheck)}
      />
    </>
  );
  return (
    <Row grow gap={0} align="stretch">
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.column}
        contentContainerStyle={styles.cards}>
        <AboutCard {...editing} onShowEnglish={() => setEnglish(true)} />
        {draft.questions.map(({key}, index) => (
          <QuestionCard
            key={key}
            {...editing}
            index={index}
            fresh={!opened.includes(key)}
          />
        ))}
        <Button
          kind="outline"
          icon="plus"
          title={t('template.addQuestion')}
          disabled={draft.questions.length >= MAX_QUESTIONS}
          onPress={() => edit(addQuestion)}
        />
        {!wide && outcome}
      </ScrollView>
      {wide && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.column}
          contentContainerStyle={[styles.cards, styles.second]}>
          {outcome}
        </ScrollView>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: {flex: 1},
  cards: {padding: 12, gap: 12},
  second: {paddingLeft: 0},
});
