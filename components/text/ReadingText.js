import {useSetting} from '../../hooks/useSetting';
import Text from './Text';

/** Text on the reading surface: it follows the text size and the alignment. */
export default function ReadingText({variant = 'scripture', ...textProps}) {
  const [textScale] = useSetting('textScale');
  const [align] = useSetting('align');

  return (
    <Text
      variant={variant}
      scale={textScale}
      isCentered={align === 'center'}
      {...textProps}
    />
  );
}
