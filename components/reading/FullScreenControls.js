import {StyleSheet, View} from 'react-native';
import {translate} from '../../logic/localization/localization';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import Button from '../buttons/Button';
import AutoScrollButton from './AutoScrollButton';

export default function FullScreenControls({autoScroll, onExit, testIDPrefix}) {
  return (
    <View style={[CONTENT_COLUMN, styles.controls]}>
      <AutoScrollButton testIDPrefix={testIDPrefix} autoScroll={autoScroll} />
      <Button
        testID={`${testIDPrefix}.exitFullScreenButton`}
        variant="text"
        icon="fullscreen-exit"
        color="textMuted"
        label={translate('common.reading.exitFullScreen')}
        onPress={onExit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.sm,
  },
});
