module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Leaves the unused parts of Paper out of a release bundle.
  env: {production: {plugins: ['react-native-paper/babel']}},
};
