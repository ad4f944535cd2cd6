import {useEffect, useState} from 'react';
import {isPdf} from '@/domain/receipts/importRules';
import type {Receipt} from '@/domain/receipts/receipt';
import {thumbnailUri} from '@/services/receipts/thumbnails';
import {useServices} from '@/store/hooks';

/** Undefined while it loads; null when the file is missing, or is a PDF and so has no thumbnail. */
export function useReceiptUri(
  {id, localPath, mime}: Receipt,
  size: 'full' | 'thumbnail',
): string | null | undefined {
  const {device} = useServices();
  const [found, setFound] = useState<{id: string; uri: string | null}>();
  const none = size === 'thumbnail' && isPdf({mime});
  useEffect(() => {
    if (none) {
      return;
    }
    const leaving = new AbortController();
    const {signal} = leaving;
    const finding =
      size === 'full'
        ? device.files.uri(localPath)
        : thumbnailUri(device, {id, localPath}, signal);
    void finding
      .catch(() => null)
      .then(uri => signal.aborted || setFound({id, uri}));
    return () => leaving.abort();
  }, [device, id, localPath, size, none]);
  return none ? null : found?.id === id ? found.uri : undefined;
}
