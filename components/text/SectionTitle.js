import {StyleSheet} from 'react-native';
import {FONTS, SPACING} from '../../styles/tokens';
import Text from './Text';

export default function SectionTitle({children}) {
  return (
    <Text role="heading" variant="label" color="primary" style={styles.title}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: {
    fontFamily: FONTS.sansBold,
    marginTop: SPACING.sm,
    paddingHorizontal: SPACING.xs,
  },
});
