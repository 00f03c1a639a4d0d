const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');
const addTimeZoneControl = require('./addTimeZoneControl');

module.exports = addTimeZoneControl(ReactNativeEnvironment);
