import {StyleSheet, View} from 'react-native';
import Button from '../../components/buttons/Button';
import IconButton from '../../components/buttons/IconButton';
import SegmentedControl from '../../components/inputs/SegmentedControl';
import TextField from '../../components/inputs/TextField';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {translate} from '../../logic/localization/localization';
import {MAX_QUERY_LENGTH} from '../../logic/search/query';
import {SEARCH_MODES} from '../../logic/search/runSearch';
import {SPACING} from '../../styles/tokens';
import {createModeAction} from './emptyStates';
import FilterBar from './FilterBar';
import ResultSummary from './ResultSummary';

// The field and the modes share a line where each gets this width.
const MIN_INPUT_WIDTH = 310;
const MODE_OPTIONS = SEARCH_MODES.map(value => ({
  value,
  label: translate(`search.modes.${value}.label`),
}));

/** `search` is the value of useSearch. */
export default function SearchForm({search}) {
  const {mode, query, status, filters, results} = search;
  const {scaleSize} = useAppTheme();
  const inputStyle = [styles.input, {flexBasis: scaleSize(MIN_INPUT_WIDTH)}];
  const clearButton = (
    <IconButton
      testID="search.clearQueryButton"
      icon="close-circle"
      color="textMuted"
      label={translate('search.clearQuery')}
      onPress={() => search.setQuery('')}
    />
  );

  return (
    <View style={styles.form}>
      <View style={styles.inputs}>
        <View style={inputStyle}>
          <TextField
            testID="search.field"
            icon="magnify"
            label={translate('search.title')}
            placeholder={translate(`search.modes.${mode}.placeholder`)}
            value={query}
            onChangeText={search.setQuery}
            autoCorrect={false}
            autoComplete="off"
            enterKeyHint="search"
            trailing={query !== '' && clearButton}
            errorMessage={
              status === 'tooLong' &&
              translate('search.tooLong', {limit: MAX_QUERY_LENGTH})
            }
          />
        </View>
        <View style={inputStyle}>
          <SegmentedControl
            testID="search.mode"
            options={MODE_OPTIONS}
            value={mode}
            onChange={search.setMode}
          />
        </View>
      </View>
      <FilterBar
        filters={filters}
        resultCount={results.length}
        onToggle={search.toggleFilter}
      />
      {status === 'blank' && filters.length === 0 && (
        <Text testID="search.hint" variant="caption" color="textMuted">
          {translate(`search.modes.${mode}.hint`)}
        </Text>
      )}
      {results.length > 0 && search.isNameModeSuggested && (
        <Button
          variant="text"
          icon="magnify"
          {...createModeAction(search, 'chapterName')}
        />
      )}
      {results.length > 0 && <ResultSummary search={search} />}
    </View>
  );
}

const styles = StyleSheet.create({
  form: {gap: SPACING.sm + 2, paddingBottom: SPACING.sm},
  inputs: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm + 2},
  input: {flexGrow: 1, flexShrink: 1},
});
