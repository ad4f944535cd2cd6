import {transformAsync} from '@babel/core';
import path from 'node:path';
import {defineConfig, type Plugin} from 'vite';

/** Without Babel's worklets plugin, pinch and pan silently do nothing. */
const worklets: Plugin = {
  name: 'worklets',
  enforce: 'pre',
  transform: {
    filter: {
      id: /\.[jt]sx?$/,
      code: /['"]worklet['"]|from ['"]react-native-reanimated['"]|use(Pan|Pinch|Tap)Gesture|Gesture\./,
    },
    async handler(code, filename) {
      const result = await transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {
          plugins: filename.endsWith('.ts')
            ? ['typescript']
            : ['jsx', 'typescript'],
        },
        plugins: ['react-native-worklets/plugin'],
      });
      return {code: result?.code ?? code, map: null};
    },
  },
};

/** Metro's `require('./arrow.png')`, as a browser needs it. */
const requiredImages: Plugin = {
  name: 'required-images',
  enforce: 'pre',
  transform: {
    filter: {id: /node_modules.*\.js$/, code: /require\(['"][^'"]+\.png['"]\)/},
    handler(code) {
      const imports: string[] = [];
      const body = code.replace(
        /require\((['"][^'"]+\.png['"])\)/g,
        (_call, file) => {
          const name = `requiredImage${imports.length}`;
          imports.push(`import ${name} from ${file};`);
          return name;
        },
      );
      return {code: imports.join('') + body, map: null};
    },
  },
};

/** Code that loads on first use is fetched at start, though not run, so that it is there offline. */
const preloadedChunks: Plugin = {
  name: 'preloaded-chunks',
  transformIndexHtml: (html, {bundle = {}}) =>
    Object.values(bundle)
      .filter(file => file.type === 'chunk' && !html.includes(file.fileName))
      .map(file => ({
        tag: 'link',
        attrs: {rel: 'modulepreload', href: `./${file.fileName}`},
      })),
};

const ROOT = path.dirname(import.meta.dirname);
const EXTENSIONS = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig({
  root: import.meta.dirname,
  base: './',
  logLevel: 'error',
  plugins: [worklets, requiredImages, preloadedChunks],
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    alias: [
      {find: /^react-native$/, replacement: 'react-native-web'},
      {find: /^@\//, replacement: `${ROOT}/src/`},
      {find: /^~\//, replacement: `${ROOT}/`},
    ],
    extensions: [
      ...EXTENSIONS.map(extension => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
  },
  build: {
    outDir: '../dist/preview',
    emptyOutDir: true,
    reportCompressedSize: false,
    license: {fileName: 'LICENSES.md'},
    rolldownOptions: {moduleTypes: {'.js': 'jsx'}},
  },
});
