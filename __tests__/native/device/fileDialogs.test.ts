import {readdirSync, readFileSync} from 'node:fs';
import {basename} from 'node:path';
import {fileURLToPath} from 'node:url';
import {
  keepLocalCopy,
  pick,
  saveDocuments,
} from '@react-native-documents/picker';
import Share from 'react-native-share';
import {fileDialogs} from '@/services/device/fileDialogs';
import {files} from '@/services/device/files';
import {CachesDirectoryPath} from './nativeFs';
import {cached, onPlatforms} from './onPlatforms';

jest.mock('@dr.pogodin/react-native-fs', () => require('./nativeFs'));
jest.mock('react-native-share', () => ({open: jest.fn()}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {OPERATION_CANCELED: 'OPERATION_CANCELED'},
  isErrorWithCode: error => 'code' in error,
  types: {images: 'image/*', pdf: 'application/pdf'},
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));

const CANCELLED = {code: 'OPERATION_CANCELED'};
const BOOK = {
  path: 'tmp/book',
  name: 'A/B 商店 現金出納帳.pdf',
  mime: 'application/pdf',
};

async function pickedWith(copy) {
  pick.mockResolvedValue([{uri: 'content://scans/42', name: null, size: null}]);
  keepLocalCopy.mockResolvedValue([copy]);
  return (await fileDialogs.pickScans())[0];
}

onPlatforms(os => {
  beforeEach(() => files.write(BOOK.path, Buffer.from('book')));

  test('cancelling is no error, and any other failure is one', async () => {
    pick.mockRejectedValue(CANCELLED);
    saveDocuments.mockRejectedValue(CANCELLED);
    Share.open.mockResolvedValue({success: false, dismissedAction: true});
    expect(await fileDialogs.pickScans()).toEqual([]);
    expect(await fileDialogs.pickFile()).toBeNull();
    expect(await fileDialogs.save(BOOK)).toBe('cancelled');
    expect(await fileDialogs.shareText('ABCD2345')).toBe('cancelled');
    expect(Share.open).toHaveBeenCalledWith({
      message: 'ABCD2345',
      failOnCancel: false,
    });

    pick.mockRejectedValue({code: 'ASYNC_OP_IN_PROGRESS'});
    await expect(fileDialogs.pickScans()).rejects.toEqual({
      code: 'ASYNC_OP_IN_PROGRESS',
    });
  });

  test('a file without a name or size is copied in, leaving nothing in the cache', async () => {
    const localUri = cached('1234/picked', 'scan');
    const file = await pickedWith({status: 'success', localUri});
    await file.copyTo('tmp/in');
    expect(file).toMatchObject({name: '42', size: null});
    expect(await files.size('tmp/in')).toBe(4);
    expect(readdirSync(CachesDirectoryPath)).toEqual([]);
  });

  test.each([
    ['Permission denied', 'device.unreadable'],
    ['sendfile failed: ENOSPC (No space left on device)', 'device.full'],
  ])('a copy that resolves with "%s" is refused', async (copyError, code) => {
    const file = await pickedWith({status: 'error', copyError});
    await expect(file.copyTo('tmp/in')).rejects.toMatchObject({code});
  });

  test('an empty file arrives as empty, not as unreadable', async () => {
    const copyError = 'No data was copied to the destination file';
    await (await pickedWith({status: 'error', copyError})).copyTo('tmp/in');
    expect(await files.size('tmp/in')).toBe(0);
  });

  test('a saved file gets its name, and stays with the app', async () => {
    saveDocuments.mockResolvedValue([{error: null}]);
    expect(await fileDialogs.save(BOOK)).toBe('done');
    const [{sourceUris, fileName, copy}] = saveDocuments.mock.lastCall;
    const source = fileURLToPath(sourceUris[0]);
    expect(os === 'ios' ? basename(source) : fileName).toBe(
      'A_B 商店 現金出納帳.pdf',
    );
    expect([readFileSync(source, 'utf8'), copy]).toEqual(['book', true]);
    expect(await files.size(BOOK.path)).toBe(4);
  });

  test('a save that resolves with an error is not done', async () => {
    saveDocuments.mockResolvedValue([{error: 'No output stream found'}]);
    await expect(fileDialogs.save(BOOK)).rejects.toMatchObject({
      code: 'device.notSaved',
    });
  });

  test('a file is shared from the cache, twice running, and outlives its source', async () => {
    Share.open.mockResolvedValue({success: true});
    await fileDialogs.share(BOOK);
    expect(await fileDialogs.share(BOOK)).toBe('done');
    await files.remove(BOOK.path);
    const shared = fileURLToPath(Share.open.mock.lastCall[0].url);
    expect(shared.startsWith(CachesDirectoryPath)).toBe(true);
    expect(readFileSync(shared, 'utf8')).toBe('book');
  });
});
