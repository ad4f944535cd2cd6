import type {StaticScreenProps} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Column, Row} from '@/components/layout';
import {Screen, useHeader} from '@/components/Screen';
import {useToast} from '@/components/Toast';
import {useAttempt} from '@/components/useAttempt';
import {useLeaveGuard} from '@/components/useLeaveGuard';
import type {FirmAccount} from '@/domain/guided/firmAccounts';
import {templateName, type Template} from '@/domain/guided/template';
import {
  templateFromDraft,
  draftProblems,
  sameContent,
  templateDraft,
  type TemplateDraft,
} from '@/domain/guided/templateDraft';
import {useWords} from '@/i18n/useWords';
import {useGetFirmApi} from '@/store/sessionHooks';
import {publishDraft} from '@/store/templatesPublishing';
import {ConflictDialog} from './ConflictDialog';
import {EditorForm} from './EditorForm';
import {TryDialog} from './TryDialog';

type Props = StaticScreenProps<{
  draft: TemplateDraft;
  accounts: readonly FirmAccount[];
}>;

export function TemplateEditorScreen({route: {params}}: Props): ReactElement {
  const {t, language, explain} = useWords();
  const getApi = useGetFirmApi();
  const toast = useToast();
  const {run, busy, error} = useAttempt();
  const [opened, setOpened] = useState(params.draft);
  const [draft, setDraft] = useState(opened);
  const [checked, setChecked] = useState(false);
  const [trying, setTrying] = useState(false);
  const [conflict, setConflict] = useState<{theirs?: Template}>();
  const edited = !sameContent(draft, opened);
  const {question, leave} = useLeaveGuard(edited, t('template.discardMessage'));
  useHeader(t(draft.baseVersion ? 'template.edit' : 'template.new'));

  const content = templateFromDraft(draft);
  const [problem] = draftProblems(draft);
  const ifSound = (action: () => void) => () =>
    problem ? setChecked(true) : action();
  const publish = (sent: TemplateDraft) =>
    run(async () => {
      setConflict(undefined);
      // Keeps the id, so that trying again after a lost answer cannot publish a second copy.
      setDraft(sent);
      const outcome = await publishDraft(getApi(), sent);
      if ('theirs' in outcome) {
        return setConflict(outcome);
      }
      const {published} = outcome;
      const name = templateName(published, language);
      toast({
        text: t('template.published', {name, version: published.version}),
      });
      leave();
    });
  const open = (template: Template) => {
    const theirs = templateDraft(template);
    setOpened(theirs);
    setDraft(theirs);
    setConflict(undefined);
  };
  const failure = checked && problem ? explain(problem) : error;
  return (
    <Screen
      footer={
        <Column grow gap={6}>
          {failure && <Banner tone="danger" text={failure} />}
          <Row justify="flex-end">
            <Button
              kind="outline"
              icon="play-outline"
              title={t('template.tryIt')}
              onPress={ifSound(() => setTrying(true))}
            />
            <Button
              icon="publish"
              title={t('template.publish')}
              busy={busy}
              disabled={draft.baseVersion > 0 && !edited && !error}
              onPress={ifSound(() => publish(draft))}
            />
          </Row>
        </Column>
      }>
      <EditorForm
        key={opened.baseVersion}
        draft={draft}
        content={content}
        errorsOf={problems => (checked ? problems.map(explain) : [])}
        accounts={params.accounts}
        edit={setDraft}
      />
      {trying && (
        <TryDialog
          template={{...content, id: draft.id, firmId: '', version: 0}}
          accounts={params.accounts}
          onClose={() => setTrying(false)}
        />
      )}
      {conflict && (
        <ConflictDialog
          draft={draft}
          theirs={conflict.theirs}
          onPublish={publish}
          onOpen={open}
          onClose={() => setConflict(undefined)}
        />
      )}
      {question}
    </Screen>
  );
}
