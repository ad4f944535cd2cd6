import type {ReactElement} from 'react';
import type {FirmAccount} from '@/domain/guided/firmAccounts';
import {templateName, type Template} from '@/domain/guided/template';
import {
  asNewTemplate,
  templateDraft,
  type TemplateDraft,
} from '@/domain/guided/templateDraft';
import {useWords} from '@/i18n/useWords';
import {withdrawTemplate} from '@/store/templatesPublishing';
import {TryDialog} from '../editor/TryDialog';
import {RowActions} from '../RowActions';

interface Props {
  template: Template;
  accounts: readonly FirmAccount[];
  onEdit(draft: TemplateDraft): void;
  onChanged(): void;
}

export function TemplateActions({
  template,
  accounts,
  onEdit,
  onChanged,
}: Props): ReactElement {
  const {t, language} = useWords();
  const name = templateName(template, language);

  const duplicate = () => {
    const {englishName} = template;
    onEdit({
      ...asNewTemplate(templateDraft(template)),
      name: t('template.copyOf', {name: template.name}),
      englishName: englishName
        ? t('template.copyOf', {name: englishName, lng: 'en'})
        : '',
    });
  };
  const trial = (close: () => void) => (
    <TryDialog template={template} accounts={accounts} onClose={close} />
  );
  return (
    <RowActions
      title={name}
      items={[
        {
          icon: 'pencil-outline',
          label: t('common.edit'),
          onPress: () => onEdit(templateDraft(template)),
        },
        {icon: 'play-outline', label: t('template.tryIt'), dialog: trial},
        {
          icon: 'content-copy',
          label: t('template.duplicate'),
          onPress: duplicate,
        },
      ]}
      removal={{
        icon: 'archive-arrow-down-outline',
        label: t('template.withdraw'),
        question: t('template.withdrawTitle', {name}),
        consequence: t('template.withdrawMessage'),
        run: api => withdrawTemplate(api, template),
        done: t('template.withdrawn', {name}),
      }}
      onChanged={onChanged}
    />
  );
}
