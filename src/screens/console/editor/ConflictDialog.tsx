import type {ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Card} from '@/components/layout';
import {Text} from '@/components/Text';
import {promptOf, templateName, type Template} from '@/domain/guided/template';
import {asNewTemplate, type TemplateDraft} from '@/domain/guided/templateDraft';
import {useWords} from '@/i18n/useWords';

interface Props {
  draft: TemplateDraft;
  /** What is published now; absent when it has been withdrawn. */
  theirs?: Template;
  onPublish(draft: TemplateDraft): void;
  onOpen(template: Template): void;
  onClose(): void;
}

/** Shows a colleague's version, and leaves the choice between the two to the user. */
export function ConflictDialog({
  draft,
  theirs,
  onPublish,
  onOpen,
  onClose,
}: Props): ReactElement {
  const {t, language} = useWords();
  return (
    <Dialog
      title={t(`template.conflict.${theirs ? 'changed' : 'withdrawn'}`)}
      onClose={onClose}>
      <Text>{t('template.conflict.kept')}</Text>
      {theirs && (
        <>
          <Card>
            <Text bold>
              {t('template.conflict.theirs', {version: theirs.version})}:{' '}
              {templateName(theirs, language)}
            </Text>
            <Text size="small">
              {theirs.questions
                .map((question, index) =>
                  [
                    `{${index + 1}} ${promptOf(question, language)}`,
                    ...question.choices,
                  ].join(' · '),
                )
                .join('\n')}
            </Text>
            <Text>{theirs.pattern}</Text>
          </Card>
          <Button
            kind="outline"
            title={t('template.conflict.replace')}
            onPress={() => onPublish({...draft, baseVersion: theirs.version})}
          />
        </>
      )}
      <Button
        kind="outline"
        title={t('template.conflict.asNew')}
        onPress={() => onPublish(asNewTemplate(draft))}
      />
      {theirs && (
        <Button
          danger
          kind="outline"
          title={t('template.conflict.takeTheirs')}
          onPress={() => onOpen(theirs)}
        />
      )}
    </Dialog>
  );
}
