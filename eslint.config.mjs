import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

/** The directories of src/, highest layer first. A layer imports only from the layers after it. */
const LAYERS = ['navigation', 'screens', 'components', 'hooks', 'contexts', 'services', 'database', 'utils'];
const REACT_FREE_LAYERS = ['services', 'database', 'utils'];

const APIS_MISSING_IN_HERMES = [
  'MemberExpression[property.name="toSorted"]',
  'MemberExpression[object.name=/^(Object|Map|Array)$/][property.name=/^(groupBy|fromAsync)$/]',
  'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
  'Literal[regex.flags=/v/]',
];
const GLOBALS_MISSING_ON_PHONES = [
  'Buffer',
  'FinalizationRegistry',
  'Iterator',
  'crypto',
  'document',
  'localStorage',
];

function restrictImports(files, patterns) {
  return { files, rules: { 'no-restricted-imports': ['error', { patterns }] } };
}

const NON_PRODUCTION_IMPORTS = {
  regex: '^[./]+/(dev|test|server)/',
  message: 'Production code must not import dev/, test/ or the other package.',
};

function restrictLayerImports(layer, layerIndex) {
  const forbiddenModules = LAYERS.slice(0, layerIndex).map((higherLayer) => `@/${higherLayer}/**`);
  return restrictImports(
    [`src/${layer}/**`],
    [
      NON_PRODUCTION_IMPORTS,
      { regex: '^\\.\\./', message: 'Import from another directory with the @/ prefix.' },
      { group: ['@/App', ...forbiddenModules], message: `src/${layer} must not import a higher layer.` },
      {
        regex: '^(lucide-react-native|date-fns)$',
        allowTypeImports: true,
        message: 'Import by path: Metro bundles the whole index.',
      },
      ...(REACT_FREE_LAYERS.includes(layer)
        ? [{ regex: '^react$', allowTypeImports: true, message: `src/${layer} must not use React.` }]
        : []),
    ],
  );
}

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/migrations/', 'src/types/api.generated.ts', 'test-results/']),
  expoConfig,
  { files: ['**/*.{ts,tsx}'], extends: [typescriptEslint.configs.recommended] },
  {
    // TypeScript checks these, and much faster.
    rules: {
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/export': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: [
      '*.ts',
      '{src,dev,plugins,benchmark}/**/*.{ts,tsx}',
      'server/{src,dev,scripts,benchmark}/**/*.ts',
    ],
    ignores: ['{drizzle,playwright}.config.ts'],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // Jest and the browser preview have these APIs, so no test would fail.
    files: ['index.ts', 'src/**'],
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
      'no-restricted-syntax': [
        'error',
        ...APIS_MISSING_IN_HERMES.map((selector) => ({
          selector,
          message: 'Hermes does not have this API.',
        })),
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  restrictImports(['index.ts', 'src/**', 'server/src/**'], [NON_PRODUCTION_IMPORTS]),
  LAYERS.map(restrictLayerImports),
);
