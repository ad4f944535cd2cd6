import {useState, type ReactElement} from 'react';
import {Confirm, Menu} from '../../../components/Dialog';
import {useToast} from '../../../components/Toast';
import {useReported} from '../../../components/useAttempt';
import {templateName, type Template} from '../../../domain/guided/template';
import {
  asNewTemplate,
  templateDraft,
  type TemplateDraft,
} from '../../../domain/guided/templateDraft';
import {useWords} from '../../../i18n/useWords';
import {useGetFirmApi} from '../../../store/sessionHooks';
import {TryDialog} from '../editor/TryDialog';

interface Props {
  template: Template;
  onEdit(draft: TemplateDraft): void;
  /** The server's list may no longer be the one on show. */
  onChanged(): void;
}

/** A template's menu and what it leads to. Mount it anew to open the menu again. */
export function TemplateActions({
  template,
  onEdit,
  onChanged,
}: Props): ReactElement | null {
  const {t, language} = useWords();
  const getApi = useGetFirmApi();
  const report = useReported();
  const toast = useToast();
  const [shown, setShown] = useState<'menu' | 'try' | 'withdraw' | null>(
    'menu',
  );
  const close = () => setShown(null);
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
  const withdraw = () =>
    report(async () => {
      await getApi().withdrawTemplate(template.id, template.version);
      toast({text: t('template.withdrawn', {name})});
    }).then(onChanged);

  switch (shown) {
    case 'menu':
      return (
        <Menu
          title={name}
          onClose={close}
          items={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => onEdit(templateDraft(template)),
            },
            {
              icon: 'play-outline',
              label: t('template.tryIt'),
              onPress: () => setShown('try'),
            },
            {
              icon: 'content-copy',
              label: t('template.duplicate'),
              onPress: duplicate,
            },
            {
              icon: 'archive-arrow-down-outline',
              label: t('template.withdraw'),
              danger: true,
              onPress: () => setShown('withdraw'),
            },
          ]}
        />
      );
    case 'try':
      return <TryDialog template={template} onClose={close} />;
    case 'withdraw':
      return (
        <Confirm
          danger
          title={t('template.withdrawTitle', {name})}
          message={t('template.withdrawMessage')}
          action={t('template.withdraw')}
          onConfirm={withdraw}
          onClose={close}
        />
      );
    default:
      return null;
  }
}
