import {StyleSheet, View} from 'react-native';
import Chip from '../../components/buttons/Chip';
import RowGroup from '../../components/lists/RowGroup';
import SwitchRow from '../../components/lists/SwitchRow';
import Text from '../../components/text/Text';
import {useToast} from '../../hooks/useToast';
import {translate} from '../../logic/localization/localization';
import {SPACING} from '../../styles/tokens';

function toggleId(ids, id) {
  return ids.includes(id) ? ids.filter(other => other !== id) : [...ids, id];
}

/** What was eaten, and whether it is produce of Israel. */
export default function FoodChoice({reading}) {
  const showToast = useToast();
  const {availableChoices, updateChoices} = reading;
  const {foodIds, israelFoodIds} = reading.choices;

  function toggleFood(foodId) {
    const newFoodIds = toggleId(foodIds, foodId);
    if (newFoodIds.length === 0) {
      showToast(translate('prayers.foods.required'));
    } else {
      updateChoices({foodIds: newFoodIds});
    }
  }

  return (
    <RowGroup>
      <View style={styles.foods}>
        <Text role="heading" variant="strong">
          {translate('prayers.foods.title')}
        </Text>
        <View style={styles.chips}>
          {availableChoices.foodIds.map(foodId => {
            const isChosen = foodIds.includes(foodId);
            return (
              <Chip
                key={foodId}
                testID={`prayer.food.${foodId}`}
                role="checkbox"
                aria-checked={isChosen}
                icon={isChosen ? 'checkbox-marked' : 'checkbox-blank-outline'}
                label={translate(`prayers.foods.names.${foodId}`)}
                isSelected={isChosen}
                onPress={() => toggleFood(foodId)}
                style={styles.chip}
              />
            );
          })}
        </View>
      </View>
      {availableChoices.israelFoodIds
        .filter(foodId => foodIds.includes(foodId))
        .map(foodId => (
          <SwitchRow
            key={foodId}
            testID={`prayer.israelFood.${foodId}`}
            title={translate(`prayers.foods.fromIsrael.${foodId}`)}
            isOn={israelFoodIds.includes(foodId)}
            onChange={() =>
              updateChoices({israelFoodIds: toggleId(israelFoodIds, foodId)})
            }
          />
        ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  foods: {gap: SPACING.sm, padding: SPACING.lg - 2},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm},
  chip: {flexGrow: 1},
});
