const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const devImports = {
  group: ['**/dev/**', '**/e2e/**'],
  message: 'The release must build without dev/ and e2e/.',
};
const deviceImports = {
  group: [
    '**/platform/native',
    '**/platform/native/*',
    '@dr.pogodin/*',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-bootsplash',
    'react-native-config',
    'react-native-image-crop-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-share',
    'react-native-view-shot',
  ],
  message: 'Use the Platform interface.',
};
const iconIndexImports = {
  regex: '^lucide-react-native$',
  allowTypeImports: true,
  message: 'Import lucide-react-native/icons/<name>; the index adds 2 MB.',
};
const screenImports = {
  group: ['**/screens/**'],
  message: 'Only navigation imports screens.',
};
const componentImports = {
  group: ['**/components/**', '**/hooks/**', '**/navigation/**'],
  message: 'State and services do not depend on the user interface.',
};

function restrictImports(files, ...patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [devImports, iconIndexImports, ...patterns] },
      ],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'build/', 'ios/', 'server/', '**/*.gen.ts'] },
  ...reactNativeConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['dev/**', 'e2e/**'],
    languageOptions: { globals: { ...globals.browser, ...globals.node } },
  },
  {
    files: ['src/**/*.tsx'],
    rules: {
      'react-native/no-color-literals': 'error',
      'react-native/no-raw-text': 'error',
      'no-restricted-syntax': [
        'error',
        {
          selector:
            ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > LogicalExpression[operator="&&"]',
          message: "Use a ternary: '' or 0 outside Text crashes on a phone.",
        },
      ],
    },
  },
  restrictImports(['src/**'], deviceImports),
  restrictImports(['src/platform/native/**']),
  restrictImports(['src/{components,hooks}/**'], deviceImports, screenImports),
  restrictImports(
    ['src/{redux,services,utils}/**'],
    deviceImports,
    screenImports,
    componentImports,
  ),
];
