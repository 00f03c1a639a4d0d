import Icon from '../Icon';
import ListRow from './ListRow';

export default function RadioRow({isSelected, ...rowProps}) {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      trailing={
        <Icon
          name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
          color={isSelected ? 'primary' : 'controlOff'}
        />
      }
      {...rowProps}
    />
  );
}
