// What Hermes lacks and the libraries need. `npm run bundle` looks for more.
import 'react-native-get-random-values';
import {TextDecoder} from '@exodus/bytes/encoding-lite.js';

// fontkit asks for ASCII as it loads, and for UTF-16 and Mac Roman in a font's names.
Object.assign(globalThis, {TextDecoder});
