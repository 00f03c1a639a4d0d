import {useEffect, useState} from 'react';
import {AccessibilityInfo, StyleSheet, TextInput, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {FONTS, RADIUS, SPACING} from '../../styles/tokens';
import Icon from '../Icon';
import Text from '../text/Text';

/** `label` is the accessibility label; `trailing` is drawn inside the outline. */
export default function TextField({
  label,
  icon,
  trailing,
  errorMessage,
  fontSize = 17,
  style,
  onFocus,
  onBlur,
  testID,
  ...inputProps
}) {
  const {colors, interfaceTextScale, dark, targetSize} = useAppTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primary : colors.outline;
  const outlineStyle = {
    backgroundColor: colors.surface,
    borderColor: errorMessage ? colors.error : validBorderColor,
  };
  const inputStyle = {
    color: colors.text,
    fontSize: fontSize * interfaceTextScale,
    minHeight: targetSize + SPACING.xs,
  };

  useEffect(() => {
    if (errorMessage) {
      AccessibilityInfo.announceForAccessibility(errorMessage);
    }
  }, [errorMessage]);

  return (
    <View style={styles.field}>
      <View style={[styles.outline, outlineStyle]}>
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} color="textMuted" />
          </View>
        )}
        <TextInput
          testID={testID}
          aria-label={label}
          disableFullscreenUI
          keyboardAppearance={dark ? 'dark' : 'light'}
          allowFontScaling={false}
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          style={[styles.input, inputStyle, style]}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          {...inputProps}
        />
        {trailing}
      </View>
      {errorMessage ? (
        <Text
          testID={`${testID}.error`}
          role="alert"

          variant="label"
          color="error">
          {errorMessage}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: SPACING.xs},
  outline: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    flexDirection: 'row',
  },
  icon: {paddingStart: SPACING.md},
  input: {
    flex: 1,
    fontFamily: FONTS.sans,
    minWidth: 0,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    // Unlike Text, TextInput does not mirror this value in a right-to-left layout.
    textAlign: 'right',
  },
});
