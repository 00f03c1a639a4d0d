import {Text as NativeText, StyleSheet} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {TYPOGRAPHY} from '../../styles/tokens';

/**
 * `variant` names a TYPOGRAPHY entry and `color` a palette role. The size
 * follows the interface size unless `scale` is given. Both already include the
 * system font scale, because Android does not apply a limit to line height.
 */
export default function Text({
  variant = 'body',
  color = 'text',
  isCentered = false,
  scale,
  style,
  ...textProps
}) {
  const {colors, interfaceTextScale} = useAppTheme();
  const {fontFamily, fontSize, lineHeight} = TYPOGRAPHY[variant];
  const sizeFactor = scale ?? interfaceTextScale;

  return (
    <NativeText
      allowFontScaling={false}
      style={[
        isCentered ? styles.centered : styles.startAligned,
        {
          color: colors[color],
          fontFamily,
          fontSize: fontSize * sizeFactor,
          lineHeight: Math.round(lineHeight * sizeFactor),
        },
        style,
      ]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  // In a right-to-left layout, React Native reads 'left' as the start edge.
  startAligned: {textAlign: 'left', writingDirection: 'rtl'},
  centered: {textAlign: 'center', writingDirection: 'rtl'},
});
