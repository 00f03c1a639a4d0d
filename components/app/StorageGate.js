import {useEffect, useMemo} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {selectStorageStatus} from '../../data/store/storageStatusSlice';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useServices} from '../../hooks/useServices';
import StorageBanner from './StorageBanner';

/**
 * Holds the splash screen until the stored state is read or the read is slow,
 * then shows `children`, above a banner for any storage fault.
 */
export default function StorageGate({onRecover, children}) {
  const {colors} = useAppTheme();
  const {splashScreen} = useServices();
  const insets = useSafeAreaInsets();
  const status = useSelector(selectStorageStatus);
  const isLoading = status === 'loading';
  const hasFault = status !== 'ready';
  // The banner takes over the bottom inset.
  const contentInsets = useMemo(
    () => (hasFault ? {...insets, bottom: 0} : insets),
    [hasFault, insets],
  );

  useEffect(() => {
    if (!isLoading) {
      splashScreen.hide();
    }
  }, [isLoading, splashScreen]);

  if (isLoading) {
    return null;
  }
  return (
    <View style={[styles.fill, {backgroundColor: colors.background}]}>
      <SafeAreaInsetsContext value={contentInsets}>
        {children}
      </SafeAreaInsetsContext>
      {hasFault && <StorageBanner status={status} onRecover={onRecover} />}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
});
