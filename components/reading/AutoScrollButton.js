import {translate} from '../../logic/localization/localization';
import IconButton from '../buttons/IconButton';

export default function AutoScrollButton({autoScroll, testIDPrefix}) {
  const {isRunning, start, pause} = autoScroll;

  return (
    <IconButton
      testID={`${testIDPrefix}.autoScrollButton`}
      icon={isRunning ? 'pause-circle' : 'play-circle-outline'}
      color="primary"
      label={translate(
        isRunning
          ? 'common.reading.pauseAutoScroll'
          : 'common.reading.startAutoScroll',
      )}
      onPress={isRunning ? pause : start}
    />
  );
}
