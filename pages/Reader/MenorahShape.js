import Svg, {G, Path, Rect} from 'react-native-svg';
import {useAppTheme} from '../../hooks/useAppTheme';
import {BRANCH_OFFSETS, MENORAH} from '../../logic/psalms/menorahLayout';

const {branchTopY, arcCenterY, stemBottomY} = MENORAH;
const FLAME_PATH = 'M0 2C5 10 10 17 10 24A10 10 0 0 1 -10 24C-10 17 -5 10 0 2Z';
const BASE_PATH = `M-36 ${stemBottomY}H36l16 14H-52ZM-70 ${stemBottomY + 17}h140v9h-140Z`;
const BRANCHES_PATH = [
  `M0 ${branchTopY}V${stemBottomY}`,
  ...BRANCH_OFFSETS.filter(offset => offset > 0).map(
    radius =>
      `M${radius} ${branchTopY}V${arcCenterY}A${radius} ${radius} 0 0 1 ${-radius} ${arcCenterY}V${branchTopY}`,
  ),
].join('');

export default function MenorahShape({unitSize}) {
  const {colors} = useAppTheme();
  const {width, height, branchWidth} = MENORAH;

  return (
    <Svg
      width={width * unitSize}
      height={height * unitSize}
      viewBox={`${-width / 2} 0 ${width} ${height}`}>
      <Path
        d={BRANCHES_PATH}
        fill="none"
        stroke={colors.accentContainer}
        strokeWidth={branchWidth}
      />
      <Path d={BASE_PATH} fill={colors.accent} />
      {BRANCH_OFFSETS.map(offset => (
        <G
          key={offset}
          transform={`translate(${offset} 0)`}
          fill={colors.accent}>
          <Path d={FLAME_PATH} />
          <Rect x={-22} y={branchTopY - 9} width={44} height={10} rx={4} />
        </G>
      ))}
    </Svg>
  );
}
