import {Children} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';

/** A card of rows with a line between each two. */
export default function RowGroup({children, testID}) {
  const {cardStyle, colors} = useAppTheme();

  return (
    <View testID={testID} style={[styles.group, cardStyle]}>
      {Children.toArray(children).map((row, index) => (
        <View
          key={row.key}
          style={
            index > 0 && [styles.separated, {borderColor: colors.outline}]
          }>
          {row}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: {overflow: 'hidden'},
  separated: {borderTopWidth: 1},
});
