const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const globals = require('globals');

const APP_FILES = ['index.js', 'app/**', 'src/**'];
const TEST_FILES = ['**/*.test.js', 'test/**'];

const PHYSICAL_CLASS = String.raw`/(^|[\s:])-?(m[lr]-|p[lr]-|left-|right-|(border|rounded)-[tb]?[lr](-|\s|$))/`;
const DIRECTION_VARIANT = String.raw`/(^|\s)(rtl|ltr):/`;
const PHYSICAL_STYLE = '/^(margin|padding|border|borderTop|borderBottom)(Left|Right)/';
const METHODS_MISSING_FROM_HERMES = ['toSorted', 'toWellFormed', 'isWellFormed', 'groupBy', 'fromAsync'];
const INTL_CLASSES_MISSING_FROM_HERMES = ['Segmenter', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'];

const devImports = { regex: '(^|/)(dev|e2e|test)/', message: 'Production code must not import development tooling.' };
const deviceImports = { regex: '/device(/|$)', message: 'Only index.js imports src/device; call useDevice().' };
const packageRootImports = {
  regex: '^(lucide-react-native|date-fns|date-fns/locale|@expo-google-fonts/[a-z]+)$',
  message: 'Import a subpath: the package root adds every icon, font or function to the bundle.',
};

module.exports = defineConfig([
  // The server has its own configuration.
  { ignores: ['server/', '**/dist/', '**/.expo/', '**/*.d.ts', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: { 'import/named': 'error', 'no-shadow': 'error', 'prefer-const': 'error', 'no-nested-ternary': 'error' },
  },
  { ignores: APP_FILES, languageOptions: { globals: globals.node } },
  { files: TEST_FILES, ignores: ['common/**'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: [...APP_FILES, 'common/src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': ['error', { patterns: [devImports, deviceImports, packageRootImports] }],
      'no-restricted-properties': [
        'error',
        ...METHODS_MISSING_FROM_HERMES.map((property) => ({ property, message: 'Hermes lacks it.' })),
        ...INTL_CLASSES_MISSING_FROM_HERMES.map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes lacks it.',
        })),
      ],
    },
  },
  { files: ['index.js'], rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] } },
  {
    files: APP_FILES,
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': {
            include: ['aria-label', 'label', 'title', 'placeholder', 'text', 'message', 'description'],
          },
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${PHYSICAL_CLASS}], TemplateElement[value.raw=${PHYSICAL_CLASS}]`,
          message: 'Use a logical class (ms-, pe-, start-, rounded-s-), which mirrors in a right-to-left layout.',
        },
        {
          selector: `Literal[value=${DIRECTION_VARIANT}], TemplateElement[value.raw=${DIRECTION_VARIANT}]`,
          message: "NativeWind applies both 'rtl:' and 'ltr:' on a phone, whatever the direction.",
        },
        {
          selector: `Property[key.name=${PHYSICAL_STYLE}]`,
          message: 'Use the Start or End property, which mirrors in a right-to-left layout.',
        },
      ],
    },
  },
]);
