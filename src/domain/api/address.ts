import {problem, type Parsed} from '../problem';

// React Native's URL class accepts any text and checks nothing, hence a pattern.
const ADDRESS =
  /^(?:(https?):\/\/)?([a-z\d_-]+(?:\.[a-z\d_-]+)*|\[[a-f\d:.]+\])\.?(?::(\d{1,5}))?((?:\/[\w.~%-]+)*)\/*$/i;
const LOOPBACK = /^(localhost|127(\.\d{1,3}){3}|\[::1\])$/;
const DEFAULT_PORT: Record<string, number> = {http: 80, https: 443};

const isBadNumericHost = (host: string): boolean =>
  /^[\d.]+$/.test(host) &&
  !/^((25[0-5]|(2[0-4]|1\d|[1-9])?\d)(\.(?!$)|$)){4}$/.test(host);

/**
 * A server's address as typed, to the form that calls are made on:
 * `ｅｘａｍｐｌｅ。ｊｐ／` gives `https://example.jp`. Passwords and books
 * travel over plain HTTP only on loopback or in a debug build.
 */
export function parseAddress(
  typed: string,
  {debug = false}: {debug?: boolean} = {},
): Parsed<string> {
  const text = typed
    .normalize('NFKC')
    .replace(/[\s\p{Cf}]/gu, '')
    .replace(/\u3002/g, '.')
    .replace(/\u30FB/g, '/')
    .replace(/[\p{Pd}\u2212\u30FC]/gu, '-');
  if (!text) {
    return {problem: problem('api.addressMissing')};
  }
  const [, typedScheme, typedHost = '', typedPort, path] =
    (text.length <= 300 && ADDRESS.exec(text)) || [];
  const host = typedHost.toLowerCase();
  const loopback = LOOPBACK.test(host);
  const scheme = typedScheme?.toLowerCase() ?? (loopback ? 'http' : 'https');
  const port = Number(typedPort ?? DEFAULT_PORT[scheme]);
  if (
    /^(https?)?$/.test(host) ||
    isBadNumericHost(host) ||
    port < 1 ||
    port > 65535
  ) {
    return {problem: problem('api.addressInvalid')};
  }
  if (scheme === 'http' && !loopback && !debug) {
    return {problem: problem('api.addressInsecure')};
  }
  const portPart = port === DEFAULT_PORT[scheme] ? '' : `:${port}`;
  return {value: `${scheme}://${host}${portPart}${path}`};
}
