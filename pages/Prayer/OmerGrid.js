import Svg, {Circle} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme';
import {NIGHT_COUNT_BY_SEASON} from '../../logic/prayers/prayerSeasons';

const COLUMN_COUNT = 7;
const CELL_SIZE = 20;
const GRID_SIZE = COLUMN_COUNT * CELL_SIZE;

/** Seven weeks of dots, filled from the right up to `nightNumber`. */
export default function OmerGrid({nightNumber, size}) {
  const {colors} = useAppTheme();

  return (
    <Svg width={size} height={size} viewBox={`0 0 ${GRID_SIZE} ${GRID_SIZE}`}>
      {Array.from({length: NIGHT_COUNT_BY_SEASON.omer}, (_, index) => {
        const isCurrent = index + 1 === nightNumber;
        return (
          <Circle
            key={index}
            cx={GRID_SIZE - ((index % COLUMN_COUNT) + 0.5) * CELL_SIZE}
            cy={(Math.floor(index / COLUMN_COUNT) + 0.5) * CELL_SIZE}
            r={isCurrent ? 8.5 : 6.5}
            fill={isCurrent ? colors.onHero : colors.heroAccent}
            opacity={index < nightNumber ? 1 : 0.2}
          />
        );
      })}
    </Svg>
  );
}
