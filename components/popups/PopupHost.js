import {createContext, useCallback, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {Portal} from 'react-native-paper';
import {ToastContext} from '../../hooks/useToast';
import Toast from './Toast';

/** Provides `registerSheet()`, which returns the function that unregisters it. */
export const SheetRegistryContext = createContext(null);

/**
 * Shows sheets above `children` and the toast above both. While a sheet is
 * open, `children` are hidden from screen readers.
 */
export default function PopupHost({children}) {
  const [toast, setToast] = useState(null);
  const [openSheetCount, setOpenSheetCount] = useState(0);

  const showToast = useCallback((message, action) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast(previous => ({message, action, id: (previous?.id ?? 0) + 1}));
  }, []);

  const registerSheet = useCallback(() => {
    setOpenSheetCount(count => count + 1);
    return () => setOpenSheetCount(count => count - 1);
  }, []);

  return (
    <ToastContext value={showToast}>
      <SheetRegistryContext value={registerSheet}>
        <Portal.Host>
          <View
            aria-hidden={openSheetCount > 0}
            collapsable={false}
            style={styles.content}>
            {children}
          </View>
        </Portal.Host>
      </SheetRegistryContext>
      {toast && (
        <Toast
          key={toast.id}
          message={toast.message}
          action={toast.action}
          onDismiss={() => setToast(null)}
        />
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  content: {flex: 1},
});
