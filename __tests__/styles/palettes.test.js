import {PALETTES} from '../../styles/palettes';

const SURFACES = [
  'background',
  'surface',
  'readerBackground',
  'primaryContainer',
  'accentContainer',
];
const BACKGROUNDS_BY_TEXT_COLOR = {
  text: [...SURFACES, 'errorContainer'],
  textMuted: SURFACES,
  primary: SURFACES,
  accent: SURFACES,
  error: ['background', 'surface', 'errorContainer'],
  onPrimary: ['primary'],
  onHero: ['hero'],
  heroAccent: ['hero'],
};

/** The relative luminance of a #RRGGBB color, as WCAG 2 defines it. */
function getLuminance(color) {
  const [red, green, blue] = color.match(/\w\w/g).map(hex => {
    const channel = parseInt(hex, 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(...colors) {
  const luminances = colors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(PALETTES))('the %s theme', (_, palette) => {
  test.each(Object.entries(BACKGROUNDS_BY_TEXT_COLOR))(
    'gives %s a contrast of at least 4.5 on its backgrounds',
    (textColor, backgrounds) => {
      const failingBackgrounds = backgrounds.filter(
        background =>
          getContrastRatio(palette[textColor], palette[background]) < 4.5,
      );

      expect(failingBackgrounds).toEqual([]);
    },
  );

  test.each(['background', 'surface'])(
    'gives an unchecked control a contrast of at least 3 on %s',
    background => {
      expect(
        getContrastRatio(palette.controlOff, palette[background]),
      ).toBeGreaterThanOrEqual(3);
    },
  );
});
