import {View} from 'react-native';
import PrayerTextRow from '../../components/prayers/PrayerTextRow';
import ChapterChoice from './ChapterChoice';
import OmerCount from './OmerCount';

function renderContent(row, countTitle) {
  switch (row.kind) {
    case 'count':
      return <OmerCount title={countTitle} text={row.text} />;
    case 'chapters':
      return <ChapterChoice chapterNumbers={row.chapterNumbers} />;
    default:
      return <PrayerTextRow row={row} />;
  }
}

export default function PrayerRow({row, countTitle}) {
  return (
    <View testID={`prayer.row.${row.id}`}>
      {renderContent(row, countTitle)}
    </View>
  );
}
