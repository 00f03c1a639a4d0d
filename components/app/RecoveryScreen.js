import {StatusBar, StyleSheet} from 'react-native';
import {SafeAreaView} from 'react-native-safe-area-context';
import {useAppTheme} from '../../hooks/useAppTheme';
import {translate} from '../../logic/localization/localization';
import EmptyState from '../EmptyState';
import ScrollColumn from '../layout/ScrollColumn';

/** Replaces the pages after a render error. */
export default function RecoveryScreen({resetErrorBoundary}) {
  const {dark} = useAppTheme();

  return (
    <SafeAreaView style={styles.fill}>
      <StatusBar barStyle={dark ? 'light-content' : 'dark-content'} />
      <ScrollColumn>
        <EmptyState
          testID="recovery"
          icon="alert-circle-outline"
          title={translate('common.renderError.title')}
          message={translate('common.renderError.message')}
          action={{
            testID: 'recovery.restartButton',
            label: translate('common.renderError.action'),
            onPress: () => resetErrorBoundary(),
          }}
        />
      </ScrollColumn>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
