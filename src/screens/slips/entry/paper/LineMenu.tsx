import type {ReactElement} from 'react';
import {Menu} from '@/components/Dialog';
import {useToast} from '@/components/Toast';
import {firstCell, linesInUse} from '@/domain/entry/cells';
import {
  duplicateLine,
  freeLineCount,
  insertLine,
  moveLine,
  removeLine,
} from '@/domain/entry/edits';
import {emptyLine, type Draft} from '@/domain/slips/draft';
import {useWords} from '@/i18n/useWords';
import {useSlipForm} from '../form/context';

export function LineMenu({
  line,
  onClose,
}: {
  line: number;
  onClose(): void;
}): ReactElement {
  const {t} = useWords();
  const toast = useToast();
  const form = useSlipForm();
  const {draft} = form.state;
  const room = freeLineCount(draft) > 0;
  const hasBelow = linesInUse(draft) > line + 1;
  const follow = (to: number, change: (now: Draft) => Draft) => () =>
    form.edit(change, {line: to, field: 'amount'});
  const blank = emptyLine(draft.preset);
  const clear = () => {
    form.edit(
      now => removeLine(now, line),
      firstCell(removeLine(draft, line), line),
    );
    toast({
      text: t('entry.lineCleared'),
      action: {
        label: t('common.undo'),
        onPress: follow(line, now => insertLine(now, line, draft.lines[line])),
      },
    });
  };
  return (
    <Menu
      title={t('entry.line', {line: line + 1})}
      onClose={onClose}
      items={[
        room && {
          icon: 'content-duplicate',
          label: t('entry.duplicateLine'),
          onPress: follow(Math.min(line + 1, draft.lines.length - 1), now =>
            duplicateLine(now, line),
          ),
        },
        room && {
          icon: 'table-row-plus-before',
          label: t('entry.insertLine'),
          onPress: () =>
            form.edit(
              now => insertLine(now, line, blank),
              firstCell(insertLine(draft, line, blank), line),
            ),
        },
        line > 0 && {
          icon: 'arrow-up',
          label: t('entry.moveUp'),
          onPress: follow(line - 1, now => moveLine(now, line, line - 1)),
        },
        hasBelow && {
          icon: 'arrow-down',
          label: t('entry.moveDown'),
          onPress: follow(line + 1, now => moveLine(now, line, line + 1)),
        },
        {
          icon: 'eraser',
          danger: true,
          label: t('entry.clearLine'),
          onPress: clear,
        },
      ]}
    />
  );
}
