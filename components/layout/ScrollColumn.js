import {ScrollView, StyleSheet} from 'react-native';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';

/** The scrolling body of a page: one centered column of spaced children. */
export default function ScrollColumn(scrollViewProps) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[CONTENT_COLUMN, styles.column]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingTop: SPACING.xs,
  },
});
