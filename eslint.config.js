const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Top to bottom: a layer imports only from itself and the layers after it. */
const LAYERS =
  'navigation screens components hooks stores services repositories lib data theme constants'.split(' ');
const PURE = ['lib', 'data'];
const VIEWS = ['navigation', 'screens', 'components', 'hooks'];

const layerRules = LAYERS.map((layer, depth) => {
  const patterns = [{ group: ['../*'], message: 'Import other folders through @/.' }];
  if (depth > 0) {
    patterns.push({
      group: LAYERS.slice(0, depth).map((above) => `@/${above}/*`),
      message: 'Imports point down the layers.',
    });
  }
  if (VIEWS.includes(layer)) patterns.push({ group: ['@/repositories/*'], message: 'Go through a store.' });
  if (PURE.includes(layer)) {
    patterns.push({
      group: ['react', 'react-*', 'expo', 'expo-*', 'zustand'],
      message: 'This layer is pure TypeScript.',
    });
  }
  return { files: [`src/${layer}/**`], rules: { 'no-restricted-imports': ['error', { patterns }] } };
});

/** What ES2022 has and Hermes lacks. The type check refuses whatever is newer. */
const message = 'Hermes, the phones’ engine, lacks it.';
const hermesRules = {
  files: ['src/**', 'App.tsx', 'index.ts', 'test/hermes.ts'],
  rules: {
    'no-restricted-globals': [
      'error',
      ...['Atomics', 'FinalizationRegistry', 'SharedArrayBuffer', 'WebAssembly'].map((name) => ({
        name,
        message,
      })),
    ],
    'no-restricted-properties': [
      'error',
      { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'], message },
    ],
  },
};

module.exports = defineConfig([
  { ignores: ['dist', 'dist-phones', '.expo', '.cache', 'android', 'ios', 'test-results'] },
  expo,
  ...layerRules,
  hermesRules,
  // Playwright reads a fixture's needs from its first parameter, so `{}` means none.
  { files: ['e2e/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
]);
