import {StyleSheet, View} from 'react-native';
import {ActivityIndicator} from 'react-native-paper';
import Banner from '../../components/Banner';
import ListRow from '../../components/lists/ListRow';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useOpenExternal} from '../../hooks/useOpenExternal';
import {useServices} from '../../hooks/useServices';
import {translate} from '../../logic/localization/localization';
import {SPACING} from '../../styles/tokens';

const BANNER_PROPS = {
  current: {icon: 'check-circle-outline', tone: 'primary'},
  newer: {icon: 'download-outline', tone: 'accent'},
  offline: {icon: 'wifi-off', tone: 'error'},
};

/** `updateCheck` comes from useUpdateCheck. */
export default function UpdateRow({updateCheck}) {
  const {isRunning, outcome, startCheck} = updateCheck;
  const {scaleSize} = useAppTheme();
  const {device, links} = useServices();
  const openExternal = useOpenExternal();
  const storeAction = {
    testID: 'settings.storeButton',
    label: translate('about.update.install'),
    onPress: () => openExternal('store', links.openStorePage),
  };

  return (
    <>
      <ListRow
        testID="settings.updateCheck"
        icon="update"
        title={translate('about.update.title')}
        caption={
          isRunning
            ? translate('about.update.running')
            : translate('about.version', {version: device.getAppVersion()})
        }
        aria-busy={isRunning}
        trailing={isRunning && <ActivityIndicator size={scaleSize(22)} />}
        onPress={startCheck}
      />
      {outcome && (
        <View style={styles.outcome}>
          <Banner
            testID="settings.updateOutcome"
            {...BANNER_PROPS[outcome.status]}
            message={outcome.message}
            action={outcome.status === 'newer' && storeAction}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  outcome: {padding: SPACING.lg - 2, paddingTop: 0},
});
