import {useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import Chip from '../../components/buttons/Chip';
import {translate} from '../../logic/localization/localization';
import {FILTER_CATEGORIES, hasFilter} from '../../logic/search/filters';
import {SPACING} from '../../styles/tokens';
import {formatFilter} from './filterLabels';
import FilterSheet from './FilterSheet';

/** The active filters, then a chip for each category. */
export default function FilterBar({filters, resultCount, onToggle}) {
  // The category outlives isVisible, so that the sheet keeps it while it fades.
  const [sheet, setSheet] = useState({categoryId: 'topic', isVisible: false});

  function renderActiveChip(filter) {
    const id = `${filter.categoryId}.${filter.value}`;
    const label = formatFilter(filter);
    return (
      <Chip
        key={id}
        testID={`search.activeFilter.${id}`}
        label={label}
        aria-label={translate('search.removeFilter', {label})}
        trailingIcon="close"
        isSelected
        onPress={() => onToggle(filter)}
      />
    );
  }

  function renderCategoryChip([categoryId, {values}]) {
    const testID = `search.category.${categoryId}`;
    if (values.length > 1) {
      return (
        <Chip
          key={categoryId}
          testID={testID}
          label={translate(`search.categories.${categoryId}`)}
          aria-label={translate(`search.categoryTitles.${categoryId}`)}
          trailingIcon="menu-down"
          onPress={() => setSheet({categoryId, isVisible: true})}
        />
      );
    }
    const filter = {categoryId, value: values[0]};
    return hasFilter(filters, filter) ? null : (
      <Chip
        key={categoryId}
        testID={testID}
        label={formatFilter(filter)}
        onPress={() => onToggle(filter)}
      />
    );
  }

  return (
    <>
      <ScrollView
        // A new key returns the row to its start, where the active filters are.
        // The platforms disagree on that offset in a right-to-left layout.
        key={filters.length}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        style={styles.row}
        contentContainerStyle={styles.chips}>
        {filters.map(renderActiveChip)}
        {Object.entries(FILTER_CATEGORIES).map(renderCategoryChip)}
      </ScrollView>
      <FilterSheet
        {...sheet}
        filters={filters}
        resultCount={resultCount}
        onToggle={onToggle}
        onClose={() => setSheet({...sheet, isVisible: false})}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexGrow: 0, marginHorizontal: -SPACING.lg},
  chips: {gap: SPACING.sm, paddingHorizontal: SPACING.lg},
});
