import {ScrollView, StyleSheet, View} from 'react-native';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';

/** The scrolling body of a page: one centered column of spaced children. */
export default function ScrollColumn({children, ...scrollViewProps}) {
  // In a right-to-left layout, iOS does not center the content container itself.
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      {...scrollViewProps}>
      <View style={[CONTENT_COLUMN, styles.column]}>{children}</View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1},
  column: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
