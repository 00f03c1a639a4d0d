const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const DEVELOPMENT_CODE = {
  regex: '^[./]+/(dev|test)/',
  message: 'App code must not import dev/ or test/.',
};
const NATIVE_ADAPTERS = {
  regex: '^[./]+/services/',
  message: 'Only index.js imports native adapters; call useServices().',
};
const CALENDAR_LIBRARY = {
  regex: '^@hebcal/',
  message: 'Only logic/calendar/ imports @hebcal packages.',
};
const REACT = {
  regex: '^(react($|-)|@react-)',
  message: 'logic/ must not depend on React or React Native.',
};
const APP_RESTRICTIONS = [DEVELOPMENT_CODE, NATIVE_ADAPTERS, CALENDAR_LIBRARY];

function createLayerPattern(upperLayers) {
  return {
    regex: `^(\\.\\./)+(${upperLayers.join('|')})/`,
    message: 'Imports go one way: pages, components, hooks, store, logic.',
  };
}

function restrictImports(files, patterns) {
  return {files, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

const UI_LAYERS = ['pages', 'components', 'hooks'];
const LOGIC_RESTRICTIONS = [
  DEVELOPMENT_CODE,
  NATIVE_ADAPTERS,
  REACT,
  createLayerPattern([...UI_LAYERS, 'data/store']),
];

module.exports = [
  {ignores: ['android/', 'ios/', 'build/', 'data/generated/', 'coverage/']},
  ...reactNativeConfig,
  {
    languageOptions: {globals: globals.es2023},
    rules: {'no-unused-vars': ['error', {ignoreRestSiblings: true}]},
  },
  {
    files: ['*.config.js', '{bench,dev,e2e,scripts,test,__tests__}/**'],
    languageOptions: {globals: globals.node},
  },
  {files: ['{dev,e2e}/**'], languageOptions: {globals: globals.browser}},
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
  restrictImports(
    ['index.js', 'services/**'],
    [DEVELOPMENT_CODE, CALENDAR_LIBRARY],
  ),
  restrictImports(['App*.js', 'pages/**', 'styles/**'], APP_RESTRICTIONS),
  restrictImports(
    ['components/**', 'hooks/**'],
    [...APP_RESTRICTIONS, createLayerPattern(['pages'])],
  ),
  restrictImports(
    ['data/**'],
    [...APP_RESTRICTIONS, createLayerPattern(UI_LAYERS)],
  ),
  restrictImports(['logic/**'], [...LOGIC_RESTRICTIONS, CALENDAR_LIBRARY]),
  restrictImports(['logic/calendar/**'], LOGIC_RESTRICTIONS),
];
