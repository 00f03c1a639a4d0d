import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useIsFocused} from '@react-navigation/native';
import {useContext} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../hooks/useAppTheme';

/**
 * The root of a page. It keeps the content clear of the system bars and the
 * keyboard. With `hasHero`, the page draws under the status bar and applies the
 * insets itself.
 */
export default function Screen({
  background = 'background',
  hasHero = false,
  isStatusBarHidden = false,
  testID,
  children,
}) {
  const {colors, dark} = useAppTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const insetStyle = {
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingHorizontal: Math.max(insets.left, insets.right),
    paddingTop: insets.top,
  };

  return (
    <KeyboardAvoidingView
      testID={testID}
      behavior="padding"
      style={[styles.fill, {backgroundColor: colors[background]}]}>
      {isFocused && (
        <StatusBar
          barStyle={dark || hasHero ? 'light-content' : 'dark-content'}
          hidden={isStatusBarHidden}
        />
      )}
      <View style={[styles.fill, !hasHero && insetStyle]}>{children}</View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
