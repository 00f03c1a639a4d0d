import {StyleSheet, View} from 'react-native';
import Ornament from '../../components/Ornament';
import Text from '../../components/text/Text';
import {SPACING} from '../../styles/tokens';

export default function SectionHeading({title, caption, testID}) {
  return (
    <View style={styles.heading}>
      <Text testID={testID} role="heading" variant="heading" isCentered>
        {title}
      </Text>
      <Text variant="caption" color="textMuted" isCentered>
        {caption}
      </Text>
      <Ornament />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {paddingBottom: SPACING.xs, paddingTop: SPACING.md},
});
