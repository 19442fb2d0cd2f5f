const expo = require('eslint-config-expo/flat');
const globals = require('globals');

const TESTS = ['**/*.test.*', 'tests/**'];
const from = (layers, message) => ({ regex: `^(\\.\\./)+(${layers.join('|')})(/|$)`, message });

const wholePackages = {
  regex: '^(lucide-react-native|@expo-google-fonts/[^/]+|chrono-node)$',
  allowTypeImports: true,
  message: 'Import one icon, font weight or locale: the whole package adds megabytes to the bundle.',
};
const native = {
  regex: '^(react$|react-|expo|@expo|@react-native|@gorhom|@shopify|@reduxjs)',
  message: 'Rules are plain TypeScript: take the clock, storage and services as arguments.',
};
const entryData = {
  regex:
    '(^|/)(entr(y|ies)|categor(y|ies)|storage|drafts?|editor|detail|lists?|notice|fields|reminders?|stats|win-card)([/-]|$)|async-storage|react-redux|/store/(hooks|create-store|services)$',
  message: 'Ad code must not be able to reach entry data.',
};

const restrict = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns: [wholePackages, ...patterns] }] },
});
const oneWay = 'Imports run one way: app, components, store, lib. Device files import only lib.';
const libRules = [native, from(['app', 'components', 'store', 'device'], oneWay)];
const deviceRules = [from(['app', 'components', 'store'], oneWay)];
const componentRules = [from(['app'], oneWay)];

const notInHermes = (object, property) => ({
  object,
  property,
  message: 'Hermes, the engine on phones, lacks this.',
});
const iteratorHelper =
  'CallExpression[callee.property.name=/^(map|filter|reduce|flatMap|some|every|find|forEach|take|drop|toArray)$/]' +
  '[callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]' +
  ':not([callee.object.callee.object.name="Object"])';

module.exports = [
  { ignores: ['dist*/**', '.expo/**', 'ios/**', 'android/**', 'test-results/**'] },
  ...expo,
  { files: ['*.js', 'plugins/**', 'scripts/**', 'bench/**', 'e2e/**'], languageOptions: { globals: globals.node } },
  {
    files: TESTS,
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-globals': ['error', 'Temporal', 'Iterator', 'crypto', 'fetch', 'XMLHttpRequest', 'WebSocket'],
      'no-restricted-properties': [
        'error',
        notInHermes(undefined, 'toSorted'),
        notInHermes(undefined, 'toHuman'),
        notInHermes('Object', 'groupBy'),
        notInHermes('Map', 'groupBy'),
        notInHermes('Array', 'fromAsync'),
        ...['Segmenter', 'RelativeTimeFormat', 'PluralRules', 'ListFormat', 'Locale', 'DisplayNames'].map((name) =>
          notInHermes('Intl', name),
        ),
      ],
      'no-restricted-syntax': ['error', { selector: iteratorHelper, message: 'Hermes lacks iterator helpers.' }],
    },
  },
  restrict(['src/**/*.{ts,tsx}']),
  restrict(['src/components/**/*.{ts,tsx}'], ...componentRules),
  restrict(['src/store/**/*.ts'], from(['app', 'components', 'device'], oneWay)),
  restrict(['src/device/**/*.{ts,tsx}'], ...deviceRules),
  restrict(['src/lib/**/*.ts'], ...libRules),
  restrict(['src/lib/ads/**/*.ts'], ...libRules, entryData),
  restrict(['src/device/ad-*.ts'], ...deviceRules, entryData),
  restrict(['src/components/ads/**/*.{ts,tsx}'], ...componentRules, entryData, from(['store'], entryData.message)),
];
