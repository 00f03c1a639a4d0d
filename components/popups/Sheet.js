import {useContext, useEffect} from 'react';
import {Keyboard, ScrollView, StyleSheet, View} from 'react-native';
import {Modal, Portal} from 'react-native-paper';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useContentWidth} from '../../hooks/useContentWidth';
import {translate} from '../../logic/localization/localization';
import {RADIUS, SPACING} from '../../styles/tokens';
import IconButton from '../buttons/IconButton';
import Text from '../text/Text';
import {SheetRegistryContext} from './PopupHost';

/**
 * The shell of every popup. It renders in a portal, so `children` cannot use
 * navigation hooks. `footer` stays visible below the scrolling content.
 */
export default function Sheet({
  isVisible,
  title,
  headerAction,
  footer,
  onClose,
  testID,
  children,
}) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const width = useContentWidth();
  const registerSheet = useContext(SheetRegistryContext);

  useEffect(() => {
    if (!isVisible) {
      return undefined;
    }
    Keyboard.dismiss();
    return registerSheet();
  }, [isVisible, registerSheet]);

  const sheetStyle = {
    backgroundColor: colors.surface,
    maxHeight: frame.height - insets.top - SPACING.xl,
    paddingBottom: insets.bottom,
    width,
  };

  return (
    <Portal>
      <Modal
        testID={testID}
        visible={isVisible}
        onDismiss={onClose}
        overlayAccessibilityLabel={translate('common.close')}
        style={styles.wrapper}
        contentContainerStyle={styles.sheet}>
        <View style={[styles.sheet, sheetStyle]}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            {headerAction}
            <IconButton
              testID={`${testID}.closeButton`}
              icon="close"
              color="textMuted"
              label={translate('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer && <View style={styles.content}>{footer}</View>}
        </View>
      </Modal>
    </Portal>
  );
}

const styles = StyleSheet.create({
  wrapper: {alignItems: 'center', justifyContent: 'flex-end', marginBottom: 0},
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: SPACING.sm,
    paddingStart: SPACING.lg + SPACING.xs,
    paddingTop: SPACING.md,
  },
  title: {flex: 1},
  content: {gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xs},
});
