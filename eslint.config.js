const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Highest first. A layer imports only from itself and the layers after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store', 'api', 'services', 'theme', 'i18n'],
  ['domain'],
];
const convertToPaths = (directories) => directories.map((directory) => `./src/${directory}`);

const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: convertToPaths(layer),
    from: convertToPaths(LAYERS.slice(0, index + 1).flat()),
  })),
  { target: convertToPaths([...LAYERS.flat(), 'navigation', 'App.tsx']), from: './src/platform' },
  { target: ['./src', './modules', './index.ts'], from: ['./dev', './test', './scripts'] },
];

/** Props and properties whose value is shown or spoken. */
const TEXT_NAME =
  '/^(label|title|subtitle|overline|description|message|placeholder|aria-label|accessibilityHint)$|(Label|Title|Message)$/';
const WORD_LITERAL = 'Literal[value=type(string)][value=/\\p{L}{2}/u]';
const WORD_TEMPLATE = 'TemplateLiteral > TemplateElement[value.raw=/\\p{L}{2}/u]';
const TEXT_PARENTS = [
  `JSXAttribute[name.name=${TEXT_NAME}]`,
  `JSXAttribute[name.name=${TEXT_NAME}] > JSXExpressionContainer`,
  `JSXAttribute Property[key.name=${TEXT_NAME}]`,
  `CallExpression[callee.name='showToast'] Property[key.name=${TEXT_NAME}]`,
  ':matches(JSXElement, JSXFragment) > JSXExpressionContainer',
  'CallExpression:matches([callee.name=/Announcement$/], [callee.property.name=/^announceFor/])',
];
/** The cases that i18next/no-literal-string misses: one lowercase word, other scripts, and text outside JSX. */
const LITERAL_TEXT_SELECTORS = [
  'JSXText[value=/\\p{L}/u]',
  ...TEXT_PARENTS.flatMap((parent) => [parent, `${parent} > ConditionalExpression`]).flatMap((parent) => [
    `${parent} > ${WORD_LITERAL}`,
    `${parent} > ${WORD_TEMPLATE}`,
  ]),
];

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      '**/.expo',
      '.cache',
      'dev/public',
      'ios',
      'android',
      'server',
      'src/api/schema.d.ts',
    ],
  },
  expoConfig,
  {
    // TypeScript reports these, and the rules parse every imported package.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['{src,modules}/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    plugins: { i18next },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      'no-restricted-globals': ['error', 'window', 'document', 'navigator', 'localStorage', '__DEV__'],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>; the index bundles every icon.',
        },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: "BinaryExpression > Literal[value='web']", message: 'Browser code belongs in dev/.' },
        { selector: LITERAL_TEXT_SELECTORS.join(), message: 'User-facing text must come from i18next.' },
      ],
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          // Identifiers, such as a colour name or a test id, and text without letters.
          words: { exclude: ['[a-z][\\w:.-]*', '[^A-Za-z]+'] },
          callees: { exclude: ['t', 'navigate', 'navigation\\.\\w+'] },
          'jsx-attributes': {
            include: [
              'label',
              'title',
              'subtitle',
              'message',
              'placeholder',
              'accessibilityLabel',
              'accessibilityHint',
            ],
          },
        },
      ],
    },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ regex: '^(?!\\.|zod$|dayjs)', message: 'domain imports only domain, zod and dayjs.' }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "MemberExpression[property.name='now'], :matches(NewExpression, CallExpression)[callee.name=/^(Date|dayjs)$/][arguments.length=0]",
          message: 'domain does not read the clock. Pass the time as a parameter.',
        },
      ],
    },
  },
]);
