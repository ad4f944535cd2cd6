import {useNavigation} from '@react-navigation/native';
import {memo, type ReactElement} from 'react';
import {View} from 'react-native';
import {Button} from '@/components/Button';
import {Icon} from '@/components/Icon';
import {Row} from '@/components/layout';
import {Text} from '@/components/Text';
import {formatDay, localDay} from '@/domain/calendar';
import {useWords} from '@/i18n/useWords';
import {
  selectBackupDue,
  selectBackupMisdated,
  selectLastBackup,
} from '@/store/backup';
import {reminderPutOff} from '@/store/backupSlice';
import {useAppDispatch, useAppSelector, useToday} from '@/store/hooks';
import {themedStyles} from '@/theme/styles';
import {RADIUS} from '@/theme/theme';

/** On Home, when there is work that no recent backup holds. */
export const BackupReminder = memo(function Reminder(): ReactElement | null {
  const {t, language} = useWords();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const today = useToday();
  const due = useAppSelector(selectBackupDue);
  const last = useAppSelector(selectLastBackup);
  const misdated = useAppSelector(selectBackupMisdated);
  const {navigate} = useNavigation();
  return due ? (
    <View role="status" style={styles.notice}>
      <Row style={styles.words}>
        <Icon name="content-save-alert-outline" size={20} tone="warning" />
        <Text grow tone="warning">
          {last
            ? t(misdated ? 'backup.remindMisdated' : 'backup.remindSince', {
                day: formatDay(localDay(new Date(last)), language),
              })
            : t('backup.remind')}
        </Text>
      </Row>
      <Row gap={0}>
        <Button
          kind="clear"
          title={t('backup.later')}
          onPress={() => dispatch(reminderPutOff(today))}
        />
        <Button
          kind="clear"
          title={t('backup.make')}
          onPress={() => navigate('Backup')}
        />
      </Row>
    </View>
  ) : null;
});

const useStyles = themedStyles(({colors}) => ({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: RADIUS,
    backgroundColor: colors.warningTint,
  },
  words: {
    flexGrow: 1,
    flexBasis: 260,
    paddingHorizontal: 12,
    paddingVertical: 6,
  },
}));
