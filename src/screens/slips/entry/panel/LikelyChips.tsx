import {memo, type ReactElement} from 'react';
import {Chip, Chips} from '@/components/Chip';
import {Column} from '@/components/layout';
import {Text} from '@/components/Text';
import type {PickItem} from '@/domain/entry/pickItems';
import {useWords} from '@/i18n/useWords';
import {useFormPart, useSlipForm} from '../form/context';
import {groupName, itemLabel, matchedWord} from './itemWords';

interface Props {
  chips: readonly PickItem[];
  /** One scrolling line for each group, without headings, where height is short. */
  compact: boolean;
}

/** The likely items, by group. */
export const LikelyChips = memo(function Likely({
  chips,
  compact,
}: Props): ReactElement {
  const words = useWords();
  const form = useSlipForm();
  const highlighted = useFormPart(state => chips[state.highlighted]);
  const groups = [...new Set(chips.map(item => item.group))];
  return (
    <>
      {groups.map(group => (
        <Column
          key={group}
          gap={0}
          role="group"
          aria-label={groupName(words, group)}>
          {!compact && (
            <Text aria-hidden size="small" tone="muted">
              {groupName(words, group)}
            </Text>
          )}
          <Chips scroll={compact}>
            {chips.map(
              (item, at) =>
                item.group === group && (
                  <Chip
                    key={at}
                    label={itemLabel(words, item)}
                    detail={matchedWord(words, item)}
                    // Without headings, the icon tells an entry from an account.
                    icon={
                      compact && item.kind === 'suggestion'
                        ? 'history'
                        : undefined
                    }
                    highlighted={item === highlighted}
                    onPress={() => form.choose(item)}
                  />
                ),
            )}
          </Chips>
        </Column>
      ))}
    </>
  );
});
