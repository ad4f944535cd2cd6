import {SourceMap, type SourceMapPayload} from 'node:module';
import {relative} from 'node:path';
import {parseSync, traverse, type Node} from '@babel/core';
import {HARMLESS} from './harmless';

const words = (text: string) => new Set(text.trim().split(/\s+/));

/** Hermes 250829098, then what React Native and src/polyfills.ts add. */
const GLOBALS = words(`
  NaN Infinity undefined arguments globalThis eval parseInt parseFloat isNaN isFinite
  escape unescape atob btoa decodeURI decodeURIComponent encodeURI encodeURIComponent
  Object Function String Number BigInt Boolean Symbol Date RegExp Array Promise Proxy
  Reflect Math JSON Intl Map Set WeakMap WeakSet WeakRef TextEncoder HermesInternal
  Error AggregateError EvalError RangeError ReferenceError SyntaxError TypeError URIError
  ArrayBuffer DataView Int8Array Uint8Array Uint8ClampedArray Int16Array Uint16Array
  Int32Array Uint32Array Float32Array Float64Array BigInt64Array BigUint64Array

  global window self process navigator console performance alert ErrorUtils __d __r
  setTimeout clearTimeout setInterval clearInterval setImmediate clearImmediate
  queueMicrotask requestAnimationFrame cancelAnimationFrame requestIdleCallback
  cancelIdleCallback fetch Headers Request Response XMLHttpRequest FormData WebSocket
  Blob File FileReader URL URLSearchParams AbortController AbortSignal Event EventTarget
  CustomEvent DOMRect Node Element HTMLElement

  crypto TextDecoder
`);

/** Missing on any object, and then on one object only. */
const MISSING_MEMBERS = words(`
  toSorted fromAsync throwIfAborted transferToFixedLength
  Object.groupBy Map.groupBy AbortSignal.timeout AbortSignal.any AbortSignal.abort
  crypto.randomUUID crypto.subtle Intl.PluralRules Intl.RelativeTimeFormat
  Intl.ListFormat Intl.Segmenter Intl.DisplayNames Intl.Locale
`);

function missingNames(code: string): [string, Node][] {
  const found: [string, Node][] = [];
  const tree = parseSync(code, {configFile: false, sourceType: 'script'})!;
  traverse(tree, {
    ReferencedIdentifier({node, scope}) {
      if (!GLOBALS.has(node.name) && !scope.getBinding(node.name)) {
        found.push([node.name, node]);
      }
    },
    MemberExpression({node}) {
      const {object, property} = node;
      if (property.type === 'Identifier' && !node.computed) {
        const owner = object.type === 'Identifier' ? object.name : '';
        const name = [property.name, `${owner}.${property.name}`].find(each =>
          MISSING_MEMBERS.has(each),
        );
        if (name) {
          found.push([name, node]);
        }
      }
    },
  });
  return found;
}

/** React Native and the libraries built into its runtime know what they run on. */
const INSIDERS =
  /^node_modules\/(@react-native|react-native|metro-runtime|react-native-(reanimated|worklets))\//;

/** Each use, in a bundle, of something that Hermes lacks and the file does not test for. */
export function gapsIn(code: string, map: SourceMapPayload): string[] {
  const origins = new SourceMap(map);
  return missingNames(code).flatMap(([name, {loc}]) => {
    const origin = origins.findEntry(loc!.start.line - 1, loc!.start.column);
    if (!('originalSource' in origin)) {
      return [];
    }
    const file = relative('.', origin.originalSource).replaceAll('\\', '/');
    const text = map.sourcesContent[map.sources.indexOf(origin.originalSource)];
    const excused =
      INSIDERS.test(file) ||
      text.includes(`typeof ${name}`) ||
      Object.entries(HARMLESS).some(
        ([library, names]) =>
          file.startsWith(`node_modules/${library}/`) && names.includes(name),
      );
    return excused
      ? []
      : [`${file}:${origin.originalLine + 1} uses ${name}, which Hermes lacks`];
  });
}
