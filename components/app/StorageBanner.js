import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useContentWidth} from '../../hooks/useContentWidth';
import {translate} from '../../logic/localization/localization';
import Banner from '../Banner';

export default function StorageBanner({status, onRecover}) {
  const {colors} = useAppTheme();
  const insets = useSafeAreaInsets();
  const width = useContentWidth();
  const action = status !== 'newerVersion' && {
    testID: 'storageBanner.recoverButton',
    label: translate(
      status === 'damaged' ? 'common.storage.startOver' : 'common.retry',
    ),
    onPress: onRecover,
  };

  return (
    <View
      style={[
        styles.bar,
        {backgroundColor: colors.errorContainer, paddingBottom: insets.bottom},
      ]}>
      <View style={{width}}>
        <Banner
          testID="storageBanner"
          icon="content-save-alert-outline"
          message={translate(`common.storage.${status}`)}
          action={action}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center'},
});
