import {useState, type ReactElement} from 'react';
import {Confirm, Menu, type MenuItem} from '@/components/Dialog';
import {useToast} from '@/components/Toast';
import {useReported} from '@/components/useAttempt';
import type {FirmApi} from '@/services/firmApi/firmApi';
import {useGetFirmApi} from '@/store/sessionHooks';

type Labelled = Pick<MenuItem, 'icon' | 'label'>;
type Opener = Labelled & {dialog(close: () => void): ReactElement};

/** The menu's last item, which asks first. */
interface Removal extends Labelled {
  question: string;
  consequence: string;
  run(api: FirmApi): Promise<void>;
  done: string;
}

interface Props {
  title: string;
  items: readonly (MenuItem | Opener)[];
  removal?: Removal;
  /** The server's list may no longer be the one on show. */
  onChanged(): void;
}

/** A row's menu and what it leads to. Mount it anew to open the menu again. */
export function RowActions({
  title,
  items,
  removal,
  onChanged,
}: Props): ReactElement | null {
  const getApi = useGetFirmApi();
  const report = useReported();
  const toast = useToast();
  const [shown, setShown] = useState<'menu' | 'removal' | Opener | null>(
    'menu',
  );
  const close = () => setShown(null);
  const remove = ({run, done}: Removal) =>
    report(async () => {
      await run(getApi());
      toast({text: done});
    }).then(onChanged);

  if (shown === 'menu') {
    return (
      <Menu
        title={title}
        onClose={close}
        items={[
          ...items.map(item =>
            'dialog' in item ? {...item, onPress: () => setShown(item)} : item,
          ),
          removal && {
            ...removal,
            danger: true,
            onPress: () => setShown('removal'),
          },
        ]}
      />
    );
  }
  if (shown === 'removal') {
    return removal ? (
      <Confirm
        danger
        title={removal.question}
        message={removal.consequence}
        action={removal.label}
        onConfirm={() => remove(removal)}
        onClose={close}
      />
    ) : null;
  }
  return shown && shown.dialog(close);
}
