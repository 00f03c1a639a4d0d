import {StyleSheet} from 'react-native';
import DatedCard from '../../components/prayers/DatedCard';
import ReadingText from '../../components/text/ReadingText';
import {FONTS, SPACING} from '../../styles/tokens';

/** The count of the night, set apart from the text around it. */
export default function OmerCount({title, text}) {
  return (
    <DatedCard testID="prayer.count" icon="weather-night" title={title}>
      <ReadingText isCentered style={styles.count}>
        {text}
      </ReadingText>
    </DatedCard>
  );
}

const styles = StyleSheet.create({
  count: {
    fontFamily: FONTS.serifBold,
    padding: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
});
