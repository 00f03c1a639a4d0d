import {useContext} from 'react';
import {StyleSheet} from 'react-native';
import Button from '../../components/buttons/Button';
import {translate} from '../../logic/localization/localization';
import {formatChapterTitle} from '../../logic/psalms/psalmLabels';
import {SPACING} from '../../styles/tokens';
import {ReaderContext} from './ReaderContext';

export default function NextChapterButton() {
  const {reading, pageIndex, openNextPage} = useContext(ReaderContext);
  const nextChapterNumber = reading.chapterNumbers[pageIndex + 1];
  const appearance = nextChapterNumber
    ? {
        variant: 'tonal',
        label: translate('reader.continueTo', {
          position: formatChapterTitle(nextChapterNumber),
        }),
      }
    : {icon: 'check', label: translate('reader.finishReading')};

  return (
    <Button
      testID="reader.endOfChapterButton"
      onPress={openNextPage}
      style={styles.button}
      {...appearance}
    />
  );
}

const styles = StyleSheet.create({
  button: {marginTop: SPACING.lg},
});
