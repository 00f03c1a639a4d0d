import {StyleSheet, View} from 'react-native';
import IconBadge from '../../components/IconBadge';
import Card from '../../components/lists/Card';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {SPACING} from '../../styles/tokens';

/** `sources` is `[{name, detail}]`: the works that the section credits. */
export default function CreditCard({
  icon,
  title,
  paragraphs,
  sources = [],
  testID,
}) {
  const {colors} = useAppTheme();

  return (
    <Card testID={testID} style={styles.card}>
      <View style={styles.heading}>
        <IconBadge name={icon} />
        <Text role="heading" variant="strong" style={styles.title}>
          {title}
        </Text>
      </View>
      {paragraphs.map(paragraph => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      {sources.map(({name, detail}) => (
        <View key={name} style={[styles.source, {borderColor: colors.outline}]}>
          <Text variant="label">{name}</Text>
          <Text selectable variant="caption" color="textMuted">
            {detail}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  heading: {alignItems: 'center', flexDirection: 'row', gap: SPACING.md},
  title: {flex: 1},
  source: {borderTopWidth: 1, paddingTop: SPACING.md},
});
