import { transformAsync } from '@babel/core';
import { defineConfig } from 'vite';

// Files that hold JSX under a .js name, or worklets that Metro would compile.
const BABEL_FILES = /\/(src|dev)\/.*\.js$/;
const BABEL_PACKAGES =
  /\/node_modules\/react-native-(keyboard-controller|reanimated|worklets)\/.*\.js$/;

const EXTENSIONS = ['.web.js', '.js', '.mjs', '.jsx', '.json'];

const babelPlugin = {
  name: 'babel',
  enforce: 'pre',
  async transform(code, id) {
    const isSelected = id.includes('/node_modules/')
      ? BABEL_PACKAGES.test(id)
      : BABEL_FILES.test(id);
    if (!isSelected) {
      return null;
    }
    const result = await transformAsync(code, {
      filename: id,
      configFile: false,
      sourceMaps: true,
      plugins: [
        ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
        'react-native-worklets/plugin',
      ],
    });
    return { code: result.code, map: result.map };
  },
};

export default defineConfig(({ mode }) => {
  const define = { __DEV__: String(mode === 'development'), global: 'globalThis' };
  return {
    root: import.meta.dirname,
    cacheDir: '../../node_modules/.vite/preview',
    plugins: [babelPlugin],
    define,
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    server: { port: 5173, strictPort: true },
    build: { minify: false, rolldownOptions: { moduleTypes: { '.js': 'jsx' } } },
    optimizeDeps: {
      include: ['react/jsx-runtime'],
      rolldownOptions: {
        plugins: [babelPlugin],
        moduleTypes: { '.js': 'jsx' },
        resolve: { extensions: EXTENSIONS },
      },
    },
  };
});
