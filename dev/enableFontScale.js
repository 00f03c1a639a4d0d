import {Dimensions} from 'react-native';

// react-native-web has no system font scale, so a query parameter supplies one.
const fontScale = Number(
  new URLSearchParams(location.search).get('fontScale') ?? 1,
);

const getDimensions = Dimensions.get;
Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});
