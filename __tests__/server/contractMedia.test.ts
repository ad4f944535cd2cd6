import {mediaKey} from '@/domain/api/media';
import {MAX_RECEIPT_BYTES} from '@/domain/receipts/receipt';
import {backendOn, BACKENDS, outcome} from './support/backends';
import {sampleFile, sha256Of} from './support/samples';

describe.each(BACKENDS)('receipt files on %s', name => {
  const server = backendOn(name);
  let firm, api, business;
  beforeEach(async () => {
    firm = await server.createFirm();
    ({api, business} = await server.createClient(firm));
  });
  const keyOf = file => mediaKey(business.id, file.sha256);
  const upload = (text, mime) => {
    const body = Buffer.from(text, 'latin1');
    return api.uploadMedia({
      businessId: business.id,
      body,
      mime,
      sha256: sha256Of(body),
    });
  };

  test('a file comes back as it went, and may go twice', async () => {
    const file = sampleFile(business.id, 300_000);
    const key = keyOf(file);
    const progress = [];
    expect(await api.missingMedia([key])).toEqual([key]);
    const stored = await api.uploadMedia({
      ...file,
      onProgress: part => progress.push(part),
    });
    expect(stored).toEqual({key, mime: 'image/jpeg', bytes: 300_000});
    expect(progress.at(-1)).toBe(1);
    expect(await api.uploadMedia(file)).toEqual(stored);
    expect(await api.missingMedia([key])).toEqual([]);
    const {bytes, mime} = await api.media(key);
    expect([sha256Of(bytes), mime]).toEqual([file.sha256, 'image/jpeg']);
  });

  test('bytes may be a view into a larger buffer', async () => {
    const file = sampleFile(business.id);
    const larger = new Uint8Array(file.body.length + 20);
    larger.set(file.body, 10);
    const body = larger.subarray(10, -10);
    expect(await outcome(api.uploadMedia({...file, body}))).toBe('ok');
  });

  test('any number of keys can be asked after', async () => {
    const keys = Array.from({length: 2100}, (_, at) =>
      keyOf({sha256: String(at).padStart(64, '0')}),
    );
    expect(await api.missingMedia(keys)).toEqual(keys);
  });

  test('a key cannot be given other bytes', async () => {
    const file = sampleFile(business.id);
    await api.uploadMedia(file);
    const forged = {...file, body: sampleFile(business.id).body};
    expect(await outcome(api.uploadMedia(forged))).toBe('400 api.mediaDamaged');
    expect(sha256Of((await api.media(keyOf(file))).bytes)).toBe(file.sha256);
  });

  test.each([
    ['%PDF-1.7\n', 'application/pdf', 'ok'],
    ['\x89PNG\r\n\x1A\n\0\0\0\rIHDR', 'image/png', 'ok'],
    ['%PDF-1.7\n', 'image/png', '415 api.mediaType'],
    ['<html><script>1</script>', 'text/html', '415 api.mediaType'],
    ['<html><script>1</script>', 'image/jpeg', '415 api.mediaType'],
    [
      '<svg xmlns="http://www.w3.org/2000/svg"/>',
      'image/svg+xml',
      '415 api.mediaType',
    ],
    ['{"uri":"file:///a.jpg"}', 'application/json', '415 api.mediaType'],
    ['', 'image/jpeg', '415 api.mediaType'],
  ])('%j as %s: %s', async (text, mime, expected) => {
    expect(await outcome(upload(text, mime))).toBe(expected);
  });

  test('one byte over 20 MiB is refused, not mistaken for a lost connection', async () => {
    await expect(
      api.uploadMedia(sampleFile(business.id, MAX_RECEIPT_BYTES + 1)),
    ).rejects.toMatchObject({kind: 'refused', code: 'api.tooLarge'});
  });

  test('the firm cannot read a file before a batch brings it', async () => {
    const {key} = await api.uploadMedia(sampleFile(business.id));
    expect(await outcome(firm.staff.api.media(key))).toBe('404 api.notFound');
  });

  test('an aborted upload is cancelled and stores nothing', async () => {
    const file = sampleFile(business.id);
    await expect(
      api.uploadMedia({...file, signal: AbortSignal.abort()}),
    ).rejects.toMatchObject({kind: 'cancelled'});
    expect(await api.missingMedia([keyOf(file)])).toHaveLength(1);
  });
});
