import {createHash} from 'node:crypto';
import fc from 'fast-check';
import {kindOf} from '@/domain/receipts/fileKind';
import {scaledDown} from '@/domain/receipts/imageSize';
import {MAX_RECEIPT_BYTES, receiptSchema} from '@/domain/receipts/receipt';
import {safeFileName} from '@/services/device/fileName';
import {takeIn} from '@/services/receipts/receiptFiles';
import {thumbnailUri} from '@/services/receipts/thumbnails';
import {fakeDevice} from '~/support/standIns/fakeDevice';
import {jpegOf, SAMPLES} from './samples';

let device;
beforeEach(() => {
  device = fakeDevice();
});

async function take(bytes, more = {}) {
  device.fake.picks.push([{name: 'scan.jpg', bytes, ...more}]);
  const origin = {source: 'scan', capturedAt: '2027-01-06T01:00:00.000Z'};
  return takeIn(device, await device.fileDialogs.pickFile(), origin);
}

async function expectRefused(taking, code) {
  await expect(taking).rejects.toMatchObject({code});
  expect([...device.fake.disk.keys()]).toEqual([]);
}

test.each(Object.keys(SAMPLES))('%s is known by its bytes', kind => {
  expect(kindOf(SAMPLES[kind])).toBe(kind);
});

test.each([
  ['jpeg', 'image/jpeg'],
  ['png', 'image/png'],
  ['pdf', 'application/pdf'],
])('%s is stored byte for byte, whatever its name', async (kind, mime) => {
  const bytes = SAMPLES[kind];
  const receipt = receiptSchema.parse(await take(bytes));
  expect(device.fake.disk.get(receipt.localPath)).toEqual(bytes);
  expect(receipt).toMatchObject({
    mime,
    bytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    widthPx: kind === 'pdf' ? 0 : 600,
  });
  expect([...device.fake.disk.keys()].join()).not.toContain('tmp/');
});

test.each(['heic', 'avif', 'webp', 'gif', 'bmp'])(
  '%s becomes a JPEG',
  async kind => {
    const receipt = await take(SAMPLES[kind]);
    expect(receipt).toMatchObject({
      mime: 'image/jpeg',
      bytes: device.fake.jpeg.length,
    });
    expect(device.fake.disk.get(receipt.localPath)).toEqual(device.fake.jpeg);
  },
);

test('a PDF may have stray bytes before it and padding after', async () => {
  const bytes = Buffer.concat([
    Buffer.from('\ufeff\r\n'),
    SAMPLES.pdf,
    Buffer.alloc(8000),
  ]);
  expect((await take(bytes)).mime).toBe('application/pdf');
});

test.each([
  ['an empty file', Buffer.alloc(0), 'empty'],
  ['text', Buffer.from('BMW 点検代,33000'), 'wrongKind'],
  [
    'an SVG, which can hold scripts',
    Buffer.from('<svg onload="x()"/>'),
    'wrongKind',
  ],
  ['a video', Buffer.from('\0\0\0\x18ftypmp42'), 'wrongKind'],
  [
    'a zipped PDF',
    Buffer.concat([Buffer.from('PK\x03\x04'), SAMPLES.pdf]),
    'wrongKind',
  ],
  ['half a PDF', SAMPLES.pdf.subarray(0, 20), 'damaged'],
  ['a TIFF', SAMPLES.tiff, 'tiff'],
])('%s is refused and leaves nothing', (_, bytes, code) =>
  expectRefused(take(bytes), `receipts.${code}`),
);

test('20 MB goes in and one byte more does not, whatever size was reported', async () => {
  for (const size of [undefined, null, 0, 5]) {
    await expectRefused(
      take(jpegOf(MAX_RECEIPT_BYTES + 1), {size}),
      'receipts.tooLarge',
    );
  }
  expect((await take(jpegOf(MAX_RECEIPT_BYTES))).bytes).toBe(MAX_RECEIPT_BYTES);
});

test('a file reported as huge is refused without being copied', async () => {
  device.fake.failNext('picked.copyTo');
  await expect(take(SAMPLES.jpeg, {size: 2 ** 32})).rejects.toMatchObject({
    values: {megabytes: 4096},
  });
});

test('a huge image is scaled down, and an absurd one is not decoded', async () => {
  device.fake.imageSize = {width: 30000, height: 30000};
  await expectRefused(take(SAMPLES.png), 'receipts.tooManyPixels');
  await expectRefused(take(SAMPLES.webp), 'receipts.tooManyPixels');
  device.fake.imageSize = {width: 8064, height: 6048};
  expect((await take(SAMPLES.png)).mime).toBe('image/jpeg');
});

test('an image that does not decode is refused', async () => {
  device.fake.jpeg = null;
  await expectRefused(take(SAMPLES.jpeg), 'receipts.damaged');
  await expectRefused(take(SAMPLES.heic), 'receipts.cannotConvert');
});

test('a disk that fills at any point is named, and nothing is left', async () => {
  for (const capacity of [0, 199, 205]) {
    device.fake.capacity = capacity;
    await expectRefused(take(SAMPLES.jpeg), 'device.full');
  }
});

test('a lost thumbnail is made again, unless its tile has gone', async () => {
  const receipt = await take(SAMPLES.jpeg);
  await device.files.remove('thumbnails');
  await expect(
    thumbnailUri(device, receipt, AbortSignal.abort()),
  ).rejects.toMatchObject({code: 'device.missing'});
  expect(
    await thumbnailUri(device, receipt, new AbortController().signal),
  ).toContain(receipt.id);
});

test('scaling never enlarges, and keeps to the limit', () => {
  const side = fc.integer({min: 1, max: 40000});
  fc.assert(
    fc.property(side, side, (width, height) => {
      const scaled = scaledDown({width, height}, 160_000);
      expect(scaled.width * scaled.height).toBeLessThanOrEqual(160_000);
      expect(scaled.width).toBeLessThanOrEqual(width);
      expect(Math.min(scaled.width, scaled.height)).toBeGreaterThan(0);
    }),
    {seed: 6},
  );
});

test('any text makes one short, visible file name with its extension', () => {
  fc.assert(
    fc.property(
      fc.string({unit: 'binary', maxLength: 200, size: 'max'}),
      text => {
        const name = safeFileName(`../${text}.pdf`);
        expect(name).toMatch(/^[^./\\][^/\\\0\n]*\.pdf$/);
        expect(Buffer.byteLength(name)).toBeLessThan(256);
      },
    ),
    {seed: 6},
  );
});
