import {StyleSheet} from 'react-native';
import Text from '../../components/text/Text';
import {
  BRANCH_OFFSETS,
  MENORAH,
  layOutBranchWords,
} from '../../logic/psalms/menorahLayout';
import {TYPOGRAPHY} from '../../styles/tokens';

// Wider than any word, so that none wraps.
const WORD_BOX_WIDTH = 100;

/** Draws each of the seven `verses` along its branch, one rotated word at a time. */
export default function MenorahWords({verses, unitSize}) {
  const scale = (MENORAH.fontSize * unitSize) / TYPOGRAPHY.scripture.fontSize;
  const lineHeight = TYPOGRAPHY.scripture.lineHeight * scale;
  const words = verses.flatMap((verse, index) =>
    layOutBranchWords(verse.text, BRANCH_OFFSETS[index]),
  );

  return words.map(({text, x, y, rotation}, index) => (
    <Text
      key={index}
      variant="scripture"
      scale={scale}
      isCentered

      style={[
        styles.word,
        {
          start: (MENORAH.width / 2 - x - WORD_BOX_WIDTH / 2) * unitSize,
          top: y * unitSize - lineHeight / 2,
          transform: [{rotate: `${rotation}rad`}],
          width: WORD_BOX_WIDTH * unitSize,
        },
      ]}>
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  word: {position: 'absolute'},
});
