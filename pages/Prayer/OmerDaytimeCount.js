import DatedCard from '../../components/prayers/DatedCard';
import PrayerNote from '../../components/prayers/PrayerNote';
import PrayerParagraph from '../../components/prayers/PrayerParagraph';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {resolvePrayer} from '../../logic/prayers/resolvePrayer';

/** Last night's count without its blessing, for a reader who missed it. */
export default function OmerDaytimeCount({prayer, nightNumber}) {
  const [rite] = useSetting('rite');
  const [gender] = useSetting('gender');
  const rows = resolvePrayer(prayer, {rite, gender, nightNumber});

  return (
    <DatedCard
      testID="prayer.daytimeCount"
      icon="weather-sunny"
      title={translate('prayers.omer.daytimeTitle', {number: nightNumber})}
      isTinted={false}>
      <PrayerNote>{translate('prayers.omer.daytimeInstruction')}</PrayerNote>
      <PrayerParagraph row={rows.find(row => row.kind === 'count')} />
    </DatedCard>
  );
}
