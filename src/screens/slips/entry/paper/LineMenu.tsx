import type {ReactElement} from 'react';
import {Menu} from '@/components/Dialog';
import {linesInUse} from '@/domain/entry/cells';
import {freeLineCount} from '@/domain/entry/edits';
import {useWords} from '@/i18n/useWords';
import {useSlipForm} from '../form/context';
import {duplicateLine, insertLineAbove, moveLine} from '../form/lineActions';
import {useSlipGrid} from './slipGrid';

export function LineMenu({
  line,
  onClose,
}: {
  line: number;
  onClose(): void;
}): ReactElement {
  const {t} = useWords();
  const {clearLine} = useSlipGrid();
  const form = useSlipForm();
  const {draft} = form.state;
  const room = freeLineCount(draft) > 0;
  const hasBelow = linesInUse(draft) > line + 1;
  return (
    <Menu
      title={t('entry.line', {line: line + 1})}
      onClose={onClose}
      items={[
        room && {
          icon: 'content-duplicate',
          label: t('entry.duplicateLine'),
          onPress: () => duplicateLine(form, line),
        },
        room && {
          icon: 'table-row-plus-before',
          label: t('entry.insertLine'),
          onPress: () => insertLineAbove(form, line),
        },
        line > 0 && {
          icon: 'arrow-up',
          label: t('entry.moveUp'),
          onPress: () => moveLine(form, line, line - 1),
        },
        hasBelow && {
          icon: 'arrow-down',
          label: t('entry.moveDown'),
          onPress: () => moveLine(form, line, line + 1),
        },
        {
          icon: 'eraser',
          danger: true,
          label: t('entry.clearLine'),
          onPress: () => clearLine(line),
        },
      ]}
    />
  );
}
