import {useContentWidth} from '../../hooks/useContentWidth';
import {useSetting} from '../../hooks/useSetting';
import {getMaxFontScale} from '../../styles/fontScaleLimits';
import Text from './Text';

/** Text on the reading surface: it follows the text size and the alignment. */
export default function ReadingText({variant = 'scripture', ...textProps}) {
  const [textScale] = useSetting('textScale');
  const [align] = useSetting('align');
  const contentWidth = useContentWidth();

  return (
    <Text
      variant={variant}
      scale={textScale}
      maxFontSizeMultiplier={getMaxFontScale(
        'reading',
        textScale,
        contentWidth,
      )}
      isCentered={align === 'center'}
      {...textProps}
    />
  );
}
