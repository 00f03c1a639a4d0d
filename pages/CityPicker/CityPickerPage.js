import {useMemo, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/buttons/IconButton';
import ScrollEdgeButtons from '../../components/buttons/ScrollEdgeButtons';
import EmptyState from '../../components/EmptyState';
import TextField from '../../components/inputs/TextField';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollColumn from '../../components/layout/ScrollColumn';
import Text from '../../components/text/Text';
import {useCitySummary} from '../../hooks/useCitySummary';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import CityList from './CityList';
import {getCityRows} from './cityRows';

export default function CityPickerPage() {
  const listRef = useRef(null);
  const [cityId] = useSetting('cityId');
  // Fixed for the visit, so that no row moves under the finger on a choice.
  const [pinnedCityId] = useState(cityId);
  const [query, setQuery] = useState('');
  const rows = useMemo(
    () => getCityRows(query, pinnedCityId),
    [query, pinnedCityId],
  );
  const {name} = useCitySummary();
  const isSearching = query !== '';
  const clearAction = {
    label: translate('cities.clearSearch'),
    onPress: () => changeQuery(''),
  };

  function changeQuery(newQuery) {
    setQuery(newQuery);
    listRef.current?.scrollToTop({animated: false});
  }

  return (
    <Screen testID="cityPicker">
      <Header
        testIDPrefix="cityPicker"
        title={translate('cities.title')}
        subtitle={name}>
        <ScrollEdgeButtons
          testIDPrefix="cityPicker"
          listRef={listRef}
          rowCount={rows.length}
        />
      </Header>
      <View style={[CONTENT_COLUMN, styles.search]}>
        <TextField
          testID="cityPicker.query"
          icon="magnify"
          label={translate('cities.search')}
          placeholder={translate('cities.search')}
          value={query}
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            isSearching && (
              <IconButton icon="close" color="textMuted" {...clearAction} />
            )
          }
          onChangeText={changeQuery}
        />
      </View>
      {rows.length === 0 ? (
        <ScrollColumn>
          <EmptyState
            testID="cityPicker.empty"
            icon="map-search-outline"
            title={translate('cities.noMatch.title')}
            message={translate('cities.noMatch.message')}
            action={{testID: 'cityPicker.clearButton', ...clearAction}}
          />
        </ScrollColumn>
      ) : (
        <View style={[CONTENT_COLUMN, styles.list]}>
          <CityList
            ref={listRef}
            rows={rows}
            ListHeaderComponent={
              isSearching ? null : (
                <Text variant="label" color="textMuted" style={styles.purpose}>
                  {translate('cities.purpose')}
                </Text>
              )
            }
          />
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg},
  list: {flex: 1},
  purpose: {paddingBottom: SPACING.md, paddingHorizontal: SPACING.xs},
});
