import {StyleSheet} from 'react-native';
import {RADIUS} from '../../styles/tokens';

/** Makes the rows of a virtualized list look like one card. */
export function getCardRowStyle({isFirst, isLast}, colors) {
  return [
    {backgroundColor: colors.surface, borderColor: colors.outline},
    isFirst ? styles.first : styles.separated,
    isLast && styles.last,
  ];
}

const styles = StyleSheet.create({
  first: {borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card},
  separated: {borderTopWidth: 1},
  last: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
});
