import fc from 'fast-check';
import {parseAddress} from '@/domain/api/address';

const read = (typed, options) => {
  const {value, problem} = parseAddress(typed, options);
  return value ?? problem.code;
};

test.each([
  ['books.example.jp', 'https://books.example.jp'],
  [' HTTPS://Books.Example.JP:443/ \n', 'https://books.example.jp'],
  [
    'ｈｔｔｐｓ：／／ｍｙーｆｉｒｍ。ｅｘａｍｐｌｅ．ｊｐ／',
    'https://my-firm.example.jp',
  ],
  ['example. jp:8443/Books//', 'https://example.jp:8443/Books'],
  ['localhost:8787', 'http://localhost:8787'],
  ['127.0.0.1:8787/', 'http://127.0.0.1:8787'],
  ['http://[::1]:8787', 'http://[::1]:8787'],
  ['192.168.1.5', 'https://192.168.1.5'],
  ['\u3000', 'api.addressMissing'],
  ['http://example.jp', 'api.addressInsecure'],
  ['http://127.0.0.1.example.jp', 'api.addressInsecure'],
  ['http://localhost@example.jp', 'api.addressInvalid'],
  ['name@example.jp', 'api.addressInvalid'],
  ['ftp://example.jp', 'api.addressInvalid'],
  ['https://', 'api.addressInvalid'],
  ['https//example.jp', 'api.addressInvalid'],
  ['https/example.jp', 'api.addressInvalid'],
  ['example.jp:70000', 'api.addressInvalid'],
  ['example.jp/?a=1', 'api.addressInvalid'],
  ['192.168.1', 'api.addressInvalid'],
  ['127.0.0.256', 'api.addressInvalid'],
])('%j reads as %s', (typed, expected) => {
  expect(read(typed)).toBe(expected);
});

test('a debug build may use plain HTTP anywhere', () => {
  expect(read('http://10.0.2.2:8787', {debug: true})).toBe(
    'http://10.0.2.2:8787',
  );
});

test('what is accepted is stable, and plain HTTP only on loopback', () => {
  const piece = fc.constantFrom(
    ...['http://', 'https://', 'localhost', '127.0.0.1', 'example', '.jp'],
    ...['.', ':', '80', '/', '@', '\\', '#', ' ', 'Ａ'],
  );
  fc.assert(
    fc.property(fc.array(piece, {maxLength: 6}), pieces => {
      const {value} = parseAddress(pieces.join(''));
      if (value) {
        expect(read(value)).toBe(value);
        expect(value).toMatch(
          /^(https:|http:\/\/(localhost|127\.0\.0\.\d+)(:\d+)?(\/|$))/,
        );
      }
    }),
    {seed: 1, numRuns: 3000},
  );
});
