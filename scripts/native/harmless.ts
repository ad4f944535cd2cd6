/** Names that Hermes lacks, in library code that checks for them or that the app never reaches. */
export const HARMLESS: Record<string, string[]> = {
  // Each is tested for, or defined, before its use.
  'react-native-get-random-values': ['RN$Bridgeless'],
  '@react-navigation/native': ['REACT_NAVIGATION_DEVTOOLS'],
  uuid: ['crypto.randomUUID'],
  axios: ['ReadableStream'],
  // HTMLFormElement is for a form in a browser.
  'react-hook-form': ['crypto.randomUUID', 'HTMLFormElement'],
  // Only TextDecoder is used, not its stream form.
  '@exodus/bytes': ['TransformStream', 'SharedArrayBuffer'],
  // Only its asynchronous calls start a worker.
  fflate: ['Worker', 'postMessage'],
  // It is given text, never a browser's File.
  papaparse: ['FileReaderSync'],
  // It falls back on English plurals, and no text uses its relative time or list formats.
  i18next: [
    'Intl.PluralRules',
    'Intl.Locale',
    'Intl.RelativeTimeFormat',
    'Intl.ListFormat',
  ],
};
