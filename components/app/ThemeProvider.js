import {useEffect, useMemo} from 'react';
import {useWindowDimensions} from 'react-native';
import {ThemeProvider as PaperThemeProvider} from 'react-native-paper';
import {useReducedMotion} from 'react-native-reanimated';
import {useContentWidth} from '../../hooks/useContentWidth';
import {useServices} from '../../hooks/useServices';
import {useSetting} from '../../hooks/useSetting';
import {createTheme} from '../../styles/createTheme';

export default function ThemeProvider({children}) {
  const {appearance} = useServices();
  const [themeId] = useSetting('theme');
  const [uiScale] = useSetting('uiScale');
  const contentWidth = useContentWidth();
  const {fontScale} = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const theme = useMemo(
    () =>
      createTheme({
        themeId,
        uiScale,
        display: {contentWidth, fontScale},
        isMotionReduced,
      }),
    [themeId, uiScale, contentWidth, fontScale, isMotionReduced],
  );

  useEffect(() => {
    appearance.setColorScheme(theme.dark ? 'dark' : 'light');
  }, [appearance, theme.dark]);

  return <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>;
}
