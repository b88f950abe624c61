import {readFileSync, writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {fileURLToPath} from 'node:url';
import {gzipSync} from 'node:zlib';
import {transformAsync} from '@babel/core';
import {defineConfig} from 'vite';

const beside = (path) => fileURLToPath(new URL(path, import.meta.url));
const EXTENSIONS = ['.mjs', '.js', '.tsx', '.ts'];

/** Reanimated finds what an animation depends on through this Babel plugin. */
const worklets = {
  name: 'worklets',
  transform: {
    filter: {
      id: {include: /\.js$/, exclude: /react-native-(reanimated|worklets)\//},
      code: /from ['"]react-native-reanimated['"]/,
    },
    handler: (code, filename) =>
      transformAsync(code, {
        filename,
        configFile: false,
        parserOpts: {plugins: ['jsx']},
        plugins: [['react-native-worklets/plugin', {omitNativeOnlyData: true}]],
      }),
  },
};

/** The server sends the .gz twin of a file to a browser that accepts it. */
const compressed = {
  name: 'compressed',
  writeBundle({dir}, files) {
    for (const name of Object.keys(files)) {
      if (!/\.(js|css|ttf)$/.test(name)) continue;
      const path = join(dir, name);
      writeFileSync(`${path}.gz`, gzipSync(readFileSync(path)));
    }
  },
};

export default defineConfig({
  root: beside('web'),
  plugins: [worklets, compressed],
  define: {__DEV__: 'false', global: 'globalThis'},
  resolve: {
    alias: {'react-native': 'react-native-web', '#domain': beside('../domain')},
    extensions: [
      ...EXTENSIONS.map((extension) => `.web${extension}`),
      ...EXTENSIONS,
      '.json',
    ],
  },
  build: {
    outDir: beside('dist'),
    emptyOutDir: true,
    assetsInlineLimit: 0,
    chunkSizeWarningLimit: 4000,
    reportCompressedSize: false,
    rolldownOptions: {
      moduleTypes: {'.js': 'jsx'},
      checks: {moduleLevelDirective: false},
      // Or every part of the kit is bundled, and compiles its styles at the start.
      treeshake: {moduleSideEffects: [{test: /@rneui/, sideEffects: false}]},
    },
  },
});
