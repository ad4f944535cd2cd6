import {useState, type ReactElement} from 'react';
import {promptOf, templateName, type Template} from '@/domain/guided/template';
import {useWords} from '@/i18n/useWords';
import {KeyCatcher} from './KeyCatcher';
import {StepFrame} from './StepFrame';
import {Tiles} from './Tiles';

interface Props {
  templates: readonly Template[];
  chosen?: Template;
  onChoose(template: Template): void;
  onCancel(): void;
}

/** The templates that fit the line, each with what it will ask. */
export function ChooserStep({
  templates,
  chosen,
  onChoose,
  onCancel,
}: Props): ReactElement {
  const {t, language} = useWords();
  const [marked, setMarked] = useState(
    Math.max(
      0,
      templates.findIndex(({id}) => id === chosen?.id),
    ),
  );
  const pick = (index: number) => onChoose(templates[index]);
  return (
    <StepFrame
      caption={t('guided.title')}
      title={t('guided.choose')}
      onCancel={onCancel}>
      <KeyCatcher
        label={t('guided.choose')}
        count={templates.length}
        marked={marked}
        onMark={setMarked}
        onEnter={() => pick(marked)}
        onCancel={onCancel}
      />
      <Tiles
        tiles={templates.map(template => ({
          title: templateName(template, language),
          detail: template.questions
            .map(question => promptOf(question, language))
            .join(' / '),
        }))}
        minWidth={300}
        marked={marked}
        onPick={pick}
      />
    </StepFrame>
  );
}
