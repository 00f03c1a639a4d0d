import {Dimensions, StyleSheet, Text, TextInput} from 'react-native';

// react-native-web has no system font scale. The `fontScale` query parameter
// applies one as a phone does.
const fontScale = Number(
  new URLSearchParams(location.search).get('fontScale') ?? 1,
);

const getDimensions = Dimensions.get;
Dimensions.get = name => Object.assign(getDimensions(name), {fontScale});

function scaleFont({
  style,
  allowFontScaling = true,
  maxFontSizeMultiplier = Infinity,
}) {
  const {fontSize, lineHeight} = StyleSheet.flatten(style);
  const factor = allowFontScaling
    ? Math.min(fontScale, maxFontSizeMultiplier)
    : 1;
  return [
    style,
    fontSize && {fontSize: fontSize * factor},
    lineHeight && {lineHeight: lineHeight * factor},
  ];
}

for (const component of [Text, TextInput]) {
  const {render} = component;
  component.render = (props, ref) =>
    render({...props, style: scaleFont(props)}, ref);
}
