import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/buttons/IconButton';
import ListRow from '../../components/lists/ListRow';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {translate} from '../../logic/localization/localization';
import {SPACING} from '../../styles/tokens';

export default function DismissibleRow({
  title,
  onDismiss,
  testID,
  ...rowProps
}) {
  const isSavingEnabled = useIsSavingEnabled();

  return (
    <View style={styles.container}>
      <ListRow
        testID={testID}
        title={title}
        trailing={null}
        style={styles.row}
        {...rowProps}
      />
      <IconButton
        testID={`${testID}.dismissButton`}
        icon="close"
        color="textMuted"
        label={translate('home.dismiss', {title})}
        isDisabled={!isSavingEnabled}
        onPress={onDismiss}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexDirection: 'row',
    paddingEnd: SPACING.xs,
  },
  row: {flex: 1},
});
