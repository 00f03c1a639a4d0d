import {useReadingTextScale} from '../../hooks/useReadingTextScale';
import {useSetting} from '../../hooks/useSetting';
import Text from './Text';

/** Text on the reading surface: it follows the text size and the alignment. */
export default function ReadingText({variant = 'scripture', ...textProps}) {
  const scale = useReadingTextScale();
  const [align] = useSetting('align');

  return (
    <Text
      variant={variant}
      scale={scale}
      isCentered={align === 'center'}
      {...textProps}
    />
  );
}
