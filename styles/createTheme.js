import {MD3LightTheme, configureFonts} from 'react-native-paper';
import {combineScales} from './combineScales';
import {PALETTES} from './palettes';
import {FONTS, MIN_TARGET_SIZE, RADIUS} from './tokens';

const DARK_THEME_IDS = ['dark', 'darkNoir'];
const PAPER_FONTS = configureFonts({
  config: {
    fontFamily: FONTS.sansMedium,
    fontWeight: undefined,
    letterSpacing: 0,
  },
});

function createPaperColors(palette) {
  return {
    backdrop: '#00000080',
    onSurface: palette.text,
    onSurfaceDisabled: palette.textMuted,
    inverseSurface: palette.text,
    secondaryContainer: palette.primary,
    onSecondaryContainer: palette.onPrimary,
  };
}

/** Returns the theme that both Paper and the app's own components read. */
export function createTheme({themeId, uiScale, display, isMotionReduced}) {
  const palette = PALETTES[themeId];
  const scaleSize = size => Math.round(size * uiScale);
  return {
    ...MD3LightTheme,
    dark: DARK_THEME_IDS.includes(themeId),
    colors: {
      ...MD3LightTheme.colors,
      ...createPaperColors(palette),
      ...palette,
    },
    fonts: PAPER_FONTS,
    animation: {scale: isMotionReduced ? 0 : 1},
    isMotionReduced,
    // Paper rounds a segmented button by five times this value.
    roundness: RADIUS.control / 5,
    uiScale,
    display,
    interfaceTextScale: combineScales('interface', uiScale, display),
    scaleSize,
    targetSize: Math.max(MIN_TARGET_SIZE, scaleSize(MIN_TARGET_SIZE)),
    cardStyle: {
      backgroundColor: palette.surface,
      borderRadius: RADIUS.card,
      boxShadow: `0 2px 8px ${palette.shadow}`,
    },
  };
}
