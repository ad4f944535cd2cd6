import type {ReactElement} from 'react';
import {templateName, type Template} from '@/domain/guided/template';
import {
  asNewTemplate,
  templateDraft,
  type TemplateDraft,
} from '@/domain/guided/templateDraft';
import {useWords} from '@/i18n/useWords';
import {TryDialog} from '../editor/TryDialog';
import {RowActions} from '../RowActions';

interface Props {
  template: Template;
  onEdit(draft: TemplateDraft): void;
  onChanged(): void;
}

export function TemplateActions({
  template,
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
    <TryDialog template={template} onClose={close} />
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
        run: api => api.withdrawTemplate(template.id, template.version),
        done: t('template.withdrawn', {name}),
      }}
      onChanged={onChanged}
    />
  );
}
