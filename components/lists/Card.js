import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {SPACING} from '../../styles/tokens';

export default function Card({style, ...viewProps}) {
  const {cardStyle} = useAppTheme();

  return <View style={[styles.card, cardStyle, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  card: {gap: SPACING.lg, padding: SPACING.lg},
});
