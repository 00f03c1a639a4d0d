import {FlashList} from '@shopify/flash-list';
import {Keyboard, StyleSheet, View} from 'react-native';
import {getCardRowStyle} from '../../components/lists/getCardRowStyle';
import RadioRow from '../../components/lists/RadioRow';
import SectionTitle from '../../components/text/SectionTitle';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useCitySummary} from '../../hooks/useCitySummary';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {useSetting} from '../../hooks/useSetting';
import {getCity} from '../../logic/calendar/cities';
import {
  formatCityName,
  formatCountryName,
} from '../../logic/calendar/cityLabels';
import {translate} from '../../logic/localization/localization';
import {SPACING} from '../../styles/tokens';

/** `rows` come from getCityRows. The chosen row shows today's sunset. */
export default function CityList({rows, ...listProps}) {
  const {colors} = useAppTheme();
  const [selectedId, setSelectedId] = useSetting('cityId');
  const selectedCity = getCity(selectedId);
  const isSavingEnabled = useIsSavingEnabled();
  const {caption} = useCitySummary();

  function selectCity(city) {
    Keyboard.dismiss();
    setSelectedId(city?.id ?? null);
  }

  function renderRow({item: {type, key, city}, index}) {
    if (type === 'title') {
      return (
        <View style={styles.sectionTitle}>
          <SectionTitle>{translate(`cities.sections.${key}`)}</SectionTitle>
        </View>
      );
    }
    const isSelected = city === selectedCity;
    return (
      <RadioRow
        testID={`cityPicker.${key}`}
        title={formatCityName(city)}
        value={city && city.country !== 'IL' && formatCountryName(city)}
        caption={isSelected && caption}
        isSelected={isSelected}
        isDisabled={!isSavingEnabled}
        style={getCardRowStyle(
          {
            isFirst: rows[index - 1]?.type !== 'city',
            isLast: rows[index + 1]?.type !== 'city',
          },
          colors,
        )}
        onPress={() => selectCity(city)}
      />
    );
  }

  return (
    <FlashList
      data={rows}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={renderRow}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{disabled: true}}
      contentContainerStyle={styles.content}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg},
  sectionTitle: {paddingVertical: SPACING.md},
});
