import {Icon as PaperIcon} from 'react-native-paper';
import {useAppTheme} from '../hooks/useAppTheme';

/** A Material Design icon at the interface size. Icons are never mirrored. */
export default function Icon({name, color = 'text', size = 24}) {
  const {colors, scaleSize} = useAppTheme();

  return (
    <PaperIcon source={name} color={colors[color]} size={scaleSize(size)} />
  );
}
