import Svg, {G, Path, Rect} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme';

const CENTER_X = 70;
const HOLDER_Y = 56;
const SHAMASH_Y = 42;
const ARM_RADII = [15, 30, 45, 60];
// The first night's candle is the rightmost.
const CANDLE_OFFSETS = [60, 45, 30, 15, -15, -30, -45, -60];
const FLAME_PATH =
  'M0-40c3 4 4.2 6.5 4.2 8.8a4.2 4.2 0 0 1-8.4 0c0-2.3 1.2-4.8 4.2-8.8z';
const FRAME_PATH = [
  `M${CENTER_X} ${SHAMASH_Y}V134m-20 0h40`,
  ...ARM_RADII.map(
    radius =>
      `M${CENTER_X - radius} ${HOLDER_Y}a${radius} ${radius} 0 0 0 ${2 * radius} 0`,
  ),
].join('');

function Candle({x, y, isLit}) {
  const {colors} = useAppTheme();

  return (
    <G transform={`translate(${x} ${y})`} fill={colors.heroAccent}>
      <Rect x={-5} y={-2} width={10} height={4} rx={2} />
      {isLit && (
        <>
          <Rect
            x={-2.5}
            y={-24}
            width={5}
            height={22}
            rx={1}
            fill={colors.onHero}
          />
          <Path d={FLAME_PATH} />
        </>
      )}
    </G>
  );
}

/** A Chanukah lamp with the shamash and `nightNumber` candles lit. */
export default function ChanukahLamp({nightNumber, size}) {
  const {colors} = useAppTheme();

  return (
    <Svg width={size} height={size} viewBox="0 0 140 140">
      <Path
        d={FRAME_PATH}
        fill="none"
        stroke={colors.heroAccent}
        strokeLinecap="round"
        strokeWidth={3}
      />
      <Candle x={CENTER_X} y={SHAMASH_Y} isLit />
      {CANDLE_OFFSETS.map((offset, index) => (
        <Candle
          key={offset}
          x={CENTER_X + offset}
          y={HOLDER_Y}
          isLit={index < nightNumber}
        />
      ))}
    </Svg>
  );
}
