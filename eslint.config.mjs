import { readdirSync } from 'node:fs';
import js from '@eslint/js';
import { defineConfig } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const SOURCE = 'apps/mobile/src';
const TEST_FILES = [
  '**/*.test.{ts,tsx}',
  '**/*.bench.ts',
  'apps/mobile/test/**',
  'e2e/**',
  'bench/**',
];

/** A layer imports only from its own row and the rows below it. */
const LAYERS = [['app'], ['features'], ['tasks'], ['ui', 'store', 'services', 'i18n'], ['domain']];
/** These compose other features, so no feature imports them. */
const TOP_FEATURES = ['home', 'tools', 'settings'];

const layerZones = LAYERS.flatMap((layer, index) => {
  const forbidden = [...LAYERS.slice(0, index).flat(), 'adapters'];
  return layer.map((name) => ({
    target: `${SOURCE}/${name}`,
    from: forbidden.map((other) => `${SOURCE}/${other}`),
  }));
});

const features = readdirSync(`${import.meta.dirname}/${SOURCE}/features`);
const featureZones = features.flatMap((feature) => {
  const from = `${SOURCE}/features/${feature}`;
  const target = features
    .filter((other) => other !== feature)
    .map((other) => `${SOURCE}/features/${other}`);
  return [
    { target: `${SOURCE}/app`, from, except: ['./index.ts'] },
    { target, from, except: TOP_FEATURES.includes(feature) ? [] : ['./index.ts'] },
  ];
});

const EXPORT_ALL_RESTRICTION = {
  selector: 'ExportAllDeclaration[exportKind="value"]',
  message: 'Name each export: `export *` evaluates its module at once, which slows start-up.',
};

export default defineConfig(
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '**/generated',
      'apps/mobile/{android,ios}',
      'packages/api-client/src/schema.ts',
      '.data',
      'test-results',
    ],
  },
  js.configs.recommended,
  typescript.configs.recommended,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  { files: ['**/*.js'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [reactHooks.configs.flat.recommended],
    plugins: { 'import-x': importX },
    languageOptions: { parserOptions: { projectService: true } },
    settings: {
      'import-x/resolver-next': [createTypeScriptImportResolver()],
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...layerZones,
            ...featureZones,
            {
              target: [SOURCE, 'apps/mobile/index.ts'],
              from: ['apps/mobile/dev', 'apps/mobile/test'],
            },
          ],
        },
      ],
    },
  },
  {
    files: [`${SOURCE}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': ['error', EXPORT_ALL_RESTRICTION],
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', '__DEV__'],
      'no-restricted-properties': [
        'error',
        { object: 'I18nManager', message: 'Use direction from useLocalization().' },
        ...['RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames', 'Locale'].map(
          (property) => ({
            object: 'Intl',
            property,
            message: 'Hermes lacks it.',
          }),
        ),
      ],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'phosphor-react-native',
          allowTypeImports: true,
          message: 'Import phosphor-react-native/src/icons/<Name>.',
        },
      ],
    },
  },
  {
    files: [`${SOURCE}/domain/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', 'node:*'] },
      ],
      'no-restricted-syntax': [
        'error',
        EXPORT_ALL_RESTRICTION,
        {
          selector:
            'NewExpression[callee.name="Date"][arguments.length=0], MemberExpression[object.name="Date"][property.name="now"]',
          message: 'Domain code takes the current time as a parameter.',
        },
      ],
    },
  },
);
