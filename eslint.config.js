import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import globals from 'globals';

const inApp = (config) => ({ ...config, files: ['mobile/**/*.js'] });

export default [
  { ignores: ['backend/web', 'mobile/dist', 'mobile/ios', 'mobile/android'] },
  js.configs.recommended,
  ...expo.filter(({ files }) => !files || JSON.stringify(files).includes('.js')).map(inApp),
  inApp({ rules: { 'import/no-unresolved': ['error', { ignore: ['^#domain/'] }] } }),
  inApp({
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXElement[openingElement.name.name!=/^(Text|Emoji|Arrow|Figure)$/] > :matches(JSXText[value=/\\S|^ +$/], JSXExpressionContainer[expression.type='Literal'])`,
          message: 'A phone cannot draw text, even a space, outside a Text.',
        },
      ],
    },
  }),
  { rules: { 'no-unused-vars': ['error', { argsIgnorePattern: '^_', varsIgnorePattern: '^_' }] } },
  { ignores: ['domain/**', 'mobile/src/**'], languageOptions: { globals: globals.node } },
  { files: ['e2e/**', 'bench/**', '**/*.web.js'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.{test,tour}.js', '**/testing/**', 'e2e/**'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
];
