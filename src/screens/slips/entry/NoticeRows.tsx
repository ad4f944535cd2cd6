import {memo, useState, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {Banner} from '@/components/Banner';
import {Button} from '@/components/Button';
import {Dialog} from '@/components/Dialog';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {useTheme} from '@/theme/styles';
import {TOUCH} from '@/theme/theme';
import type {Saving} from './form/useSaving';
import {textWidth} from './paper/columns';
import {useEntryLayout} from './useEntryLayout';
import {useSlipNotices, type Notice} from './useSlipNotices';

const ICONS = {
  accent: 'information',
  warning: 'alert',
  danger: 'alert-circle',
} as const;

interface RowProps {
  notice: Notice;
  /** How many more there is no room for. */
  more: number;
  onOpen(): void;
}

function NoticeRow({notice, more, onOpen}: RowProps): ReactElement {
  const {t} = useWords();
  const {colors} = useTheme();
  const {width} = useWindowDimensions();
  const {layout, sideways} = useEntryLayout();
  const {tone, icon, action} = notice;
  const text = notice.text.replace(/\s*\n\s*/g, ' ');
  // The slip has at least this share of the window's width.
  const room = width * (sideways ? 0.3 : 0.65);
  const opens = more > 0 || textWidth(text, 13) > 2 * room - 60;
  const content = (
    <>
      <Icon name={icon ?? ICONS[tone]} size={20} tone={tone} />
      <Text grow size="small" tone={tone} numberOfLines={2}>
        {text}
      </Text>
    </>
  );
  return (
    <Row
      gap={0}
      role={tone === 'danger' ? 'alert' : 'status'}
      style={[styles.row, {backgroundColor: colors[`${tone}Tint`]}]}>
      {opens ? (
        <Touchable style={[styles.text, styles.target]} onPress={onOpen}>
          {content}
          <Text size="small" bold tone={tone}>
            {more ? t('entry.moreNotices', {n: more}) : t('entry.readAll')}
          </Text>
        </Touchable>
      ) : (
        <View style={styles.text}>{content}</View>
      )}
      {action && layout !== 'phone' && (
        <Button kind="clear" title={action.label} onPress={action.onPress} />
      )}
    </Row>
  );
}

interface Props {
  saved: Slip | undefined;
  saving: Saving;
  /** The most rows that the slip can spare. */
  rows: number;
}

/** Below the slip, two lines of text each at most, so that no notice can push the active line or a key out of view. */
export const NoticeRows = memo(function Notices({saved, saving, rows}: Props) {
  const {t} = useWords();
  const notices = useSlipNotices(saved, saving);
  const [open, setOpen] = useState(false);
  return (
    <>
      {notices.slice(0, rows).map((notice, at) => (
        <NoticeRow
          key={at}
          notice={notice}
          more={at === rows - 1 ? notices.length - rows : 0}
          onOpen={() => setOpen(true)}
        />
      ))}
      {open && (
        <Dialog title={t('entry.notices')} onClose={() => setOpen(false)}>
          {notices.map(({tone, icon, text}) => (
            <Banner key={text} tone={tone} icon={icon} text={text} />
          ))}
        </Dialog>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  row: {borderRadius: 8},
  text: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 32,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  target: {minHeight: TOUCH},
});
