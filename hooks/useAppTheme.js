import {useTheme} from 'react-native-paper';

/** Returns the theme that styles/createTheme.js built. */
export function useAppTheme() {
  return useTheme();
}
