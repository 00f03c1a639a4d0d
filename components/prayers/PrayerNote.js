import {StyleSheet} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useReadingTextScale} from '../../hooks/useReadingTextScale';
import {SPACING} from '../../styles/tokens';
import ReadingText from '../text/ReadingText';

const MAX_TEXT_SCALE = 1.5;

/**
 * A heading or an instruction. It grows with the text size, up to a limit, so
 * that a reader who needs large text can still read it.
 */
export default function PrayerNote({style, ...textProps}) {
  const {interfaceTextScale} = useAppTheme();
  const textScale = useReadingTextScale();

  return (
    <ReadingText
      variant="label"
      color="textMuted"
      scale={Math.max(interfaceTextScale, Math.min(textScale, MAX_TEXT_SCALE))}
      style={[styles.note, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  note: {padding: SPACING.xs},
});
