import {StackActions, useNavigation} from '@react-navigation/native';
import {useState, type ReactElement} from 'react';
import {Button} from '@/components/Button';
import {Chip} from '@/components/Chip';
import {Dialog} from '@/components/Dialog';
import {formatDay} from '@/domain/calendar';
import {refOf, type Slip} from '@/domain/slips/slip';
import {useWords} from '@/i18n/useWords';
import {SlipPreview} from './SlipPreview';

interface Props {
  source: Slip;
  reversal: boolean;
}

/** The link from a copy to its source, which it shows without leaving the copy. */
export function SourceChip({source, reversal}: Props): ReactElement {
  const {t, language} = useWords();
  const navigation = useNavigation();
  const [shown, setShown] = useState(false);
  const label = source.old
    ? t('copy.help.oldSource')
    : t(reversal ? 'copy.help.reversal' : 'copy.help.source', {
        slip: t('slip.number', {number: source.number}),
      });
  const open = () => {
    setShown(false);
    navigation.dispatch(StackActions.push('Entry', {open: refOf(source)}));
  };
  return (
    <>
      <Chip
        icon="link-variant"
        label={label}
        detail={formatDay(source.date, language)}
        onPress={() => setShown(true)}
      />
      {shown && (
        <Dialog title={label} onClose={() => setShown(false)}>
          <SlipPreview slip={source} />
          {!source.old && (
            <Button
              kind="outline"
              title={t('copy.help.openSource')}
              onPress={open}
            />
          )}
        </Dialog>
      )}
    </>
  );
}
