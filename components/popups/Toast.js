import {StyleSheet, View} from 'react-native';
import {Snackbar} from 'react-native-paper';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useContentWidth} from '../../hooks/useContentWidth';
import {RADIUS, SPACING} from '../../styles/tokens';
import Button from '../buttons/Button';
import Text from '../text/Text';

/** Sits at the top of the screen, where the keyboard cannot cover it. */
export default function Toast({message, action, onDismiss}) {
  const insets = useSafeAreaInsets();
  const width = useContentWidth() - SPACING.xl;

  function runAction() {
    onDismiss();
    action.onPress();
  }

  return (
    <Snackbar
      testID="toast"
      visible
      duration={action ? Snackbar.DURATION_LONG : Snackbar.DURATION_SHORT}
      onDismiss={onDismiss}
      accessibilityLiveRegion="none"
      wrapperStyle={[styles.wrapper, {top: insets.top}]}
      style={[styles.toast, {width}]}>
      <View style={styles.content}>
        <Text color="surface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Button
            testID="toast.actionButton"
            variant="tonal"
            label={action.label}
            onPress={runAction}
            style={styles.action}
          />
        )}
      </View>
    </Snackbar>
  );
}

const styles = StyleSheet.create({
  wrapper: {alignItems: 'center'},
  toast: {borderRadius: RADIUS.card},
  content: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  message: {flex: 1},
  action: {marginVertical: -SPACING.sm, paddingVertical: 0},
});
