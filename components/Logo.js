import Svg, {Path} from 'react-native-svg';
import {useAppTheme} from '../hooks/useAppTheme';

const FRAME_PATH =
  'M19 14c6-4 13 0 12 9-1 10-12 17-12 32 0 16 13 26 29 26s29-10 29-26c0-15-11-22-12-32-1-9 6-13 12-9M27 27h42M37 88h22';
const STRINGS_PATH = 'M39 27v52M45 27v54M51 27v54M57 27v52';

export default function Logo({size}) {
  const {colors} = useAppTheme();

  return (
    <Svg
      width={size}
      height={size}
      viewBox="0 0 96 96"
      fill="none"
      stroke={colors.heroAccent}
      strokeLinecap="round"
      strokeLinejoin="round">
      <Path d={FRAME_PATH} strokeWidth={5} />
      <Path d={STRINGS_PATH} strokeWidth={2.2} />
    </Svg>
  );
}
