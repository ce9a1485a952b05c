import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { readdirSync } from 'node:fs';
import tseslint from 'typescript-eslint';

/** Each layer may import those after it, and the leaves. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'store', 'services', 'domain'];
const LEAVES = ['theme', 'content'];

const zone = (target, from, message, except) => ({ target: `src/${target}`, from: `src/${from}`, except, message });

const ZONES = [
  ...LAYERS.flatMap((layer, depth) =>
    LAYERS.slice(0, depth).map((above) =>
      zone(layer, above, `Imports run one way: ${LAYERS.join(' → ')}.`, layer === 'screens' ? ['routes.ts'] : []),
    ),
  ),
  ...LEAVES.map((leaf) => zone(leaf, '', `${leaf} is a leaf.`, [leaf])),
  ...readdirSync(new URL('src/screens', import.meta.url)).map((area) =>
    zone(`screens/${area}`, 'screens', 'What two areas share belongs in components.', [area]),
  ),
];

const NOT_IN_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Intl', property: 'Segmenter' },
];
const EXTENSIONS = ['.ts', '.tsx', '.js', '.json'];

export default tseslint.config(
  { ignores: ['dist', '.cache', '.expo', 'android', 'ios', 'test-results'] },
  js.configs.recommended,
  tseslint.configs.strict,
  { languageOptions: { globals: { ...globals.node, ...globals.browser } } },
  {
    plugins: { 'import-x': importX },
    rules: {
      'sort-imports': ['error', { ignoreCase: true, ignoreDeclarationSort: true }],
      'import-x/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['metro.config.js'],
    rules: { '@typescript-eslint/no-require-imports': ['error', { allow: ['^expo/metro-config$'] }] },
  },
  { files: ['tests/phone/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['App.tsx', 'src/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    settings: {
      'import-x/extensions': EXTENSIONS,
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import-x/resolver-next': [createNodeResolver({ extensions: EXTENSIONS })],
    },
    rules: {
      'import-x/no-restricted-paths': ['error', { zones: ZONES }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': [
        'error',
        ...NOT_IN_HERMES.map((entry) => ({ ...entry, message: 'Hermes, the engine on phones, lacks it.' })),
        { property: 'localeCompare', message: 'It builds a collator per call on phones. Use byName.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@react*', 'zustand*'] }] },
  },
);
