import {useEffect, useMemo} from 'react';
import {ThemeProvider as PaperThemeProvider} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../hooks/useSetting';
import {createTheme} from '../../styles/createTheme';

export default function ThemeProvider({children}) {
  const {appearance} = useServices();
  const [themeId] = useSetting('theme');
  const [uiScale] = useSetting('uiScale');
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () => createTheme({themeId, uiScale, isMotionReduced}),
    [themeId, uiScale, isMotionReduced],
  );

  useEffect(() => {
    appearance.setColorScheme(theme.dark ? 'dark' : 'light');
  }, [appearance, theme.dark]);

  return <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>;
}
