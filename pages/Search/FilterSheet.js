import {StyleSheet, View} from 'react-native';
import Button from '../../components/buttons/Button';
import Chip from '../../components/buttons/Chip';
import Sheet from '../../components/popups/Sheet';
import Text from '../../components/text/Text';
import {translate} from '../../logic/localization/localization';
import {
  FILTER_CATEGORIES,
  hasFilter,
  isOpeningLetter,
} from '../../logic/search/filters';
import {SPACING} from '../../styles/tokens';
import {formatFilter} from './filterLabels';

export default function FilterSheet({
  categoryId,
  isVisible,
  filters,
  resultCount,
  onToggle,
  onClose,
}) {
  function renderChip(value) {
    const filter = {categoryId, value};
    const isSelected = hasFilter(filters, filter);
    const contentProps =
      categoryId === 'letter'
        ? {label: value, isDisabled: !isOpeningLetter(value)}
        : {label: formatFilter(filter), icon: isSelected ? 'check' : 'plus'};
    return (
      <Chip
        key={value}
        testID={`search.filter.${categoryId}.${value}`}
        aria-label={formatFilter(filter)}
        isSelected={isSelected}
        onPress={() => onToggle(filter)}
        {...contentProps}
      />
    );
  }

  return (
    <Sheet
      testID="search.filterSheet"
      title={translate(`search.categoryTitles.${categoryId}`)}
      isVisible={isVisible}
      onClose={onClose}
      footer={
        <Button
          testID="search.showResultsButton"
          label={translate('search.showResults', {count: resultCount})}
          onPress={onClose}
        />
      }>
      <Text variant="caption" color="textMuted">
        {translate(`search.categoryHints.${categoryId}`)}
      </Text>
      <View style={styles.chips}>
        {FILTER_CATEGORIES[categoryId].values.map(renderChip)}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
});
