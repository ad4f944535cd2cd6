import {useState, type ReactElement} from 'react';
import {useReported} from '@/components/useAttempt';
import type {PickedFile} from '@/services/device/types';
import {useServices} from '@/store/hooks';
import {RestoreDialog} from './RestoreDialog';

/** `start` asks for a file; render `dialog` for all that follows. */
export function useRestore(): {start(): void; dialog: ReactElement | null} {
  const {device} = useServices();
  const reported = useReported();
  const [file, setFile] = useState<PickedFile | null>(null);
  return {
    start: () =>
      reported(async () => setFile(await device.fileDialogs.pickFile())),
    dialog: file && <RestoreDialog file={file} onClose={() => setFile(null)} />,
  };
}
