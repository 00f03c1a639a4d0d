import {StyleSheet} from 'react-native';
import Sheet from '../../components/popups/Sheet';
import PrayerGroup from '../../components/prayers/PrayerGroup';
import SectionTitle from '../../components/text/SectionTitle';
import Text from '../../components/text/Text';
import {translate} from '../../logic/localization/localization';
import {SPACING} from '../../styles/tokens';

export default function MorePrayersSheet({
  hiddenIds,
  outOfSeasonIds,
  isVisible,
  onOpen,
  onClose,
}) {
  function openPrayer(prayerId) {
    onClose();
    onOpen(prayerId);
  }

  return (
    <Sheet
      testID="prayers.moreSheet"
      title={translate('prayers.more.title')}
      isVisible={isVisible}
      onClose={onClose}>
      <SectionTitle>{translate('prayers.more.hidden')}</SectionTitle>
      {hiddenIds.length > 0 ? (
        <PrayerGroup
          testIDPrefix="prayers.hidden"
          prayerIds={hiddenIds}
          onOpen={openPrayer}
        />
      ) : (
        <Text color="textMuted" style={styles.message}>
          {translate('prayers.more.noHidden')}
        </Text>
      )}
      {outOfSeasonIds.length > 0 && (
        <>
          <SectionTitle>{translate('prayers.more.outOfSeason')}</SectionTitle>
          <PrayerGroup
            testIDPrefix="prayers.outOfSeason"
            prayerIds={outOfSeasonIds}
            onOpen={openPrayer}
          />
        </>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: {paddingHorizontal: SPACING.xs},
});
