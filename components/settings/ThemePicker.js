import {StyleSheet, View} from 'react-native';
import {SETTING_OPTIONS} from '../../data/store/settingsSlice';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useIsSavingEnabled} from '../../hooks/useIsSavingEnabled';
import {useSetting} from '../../hooks/useSetting';
import {translate} from '../../logic/localization/localization';
import {PALETTES} from '../../styles/palettes';
import {FONTS, RADIUS, SPACING} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import Text from '../text/Text';

const SWATCH_COLORS = {
  light: PALETTES.light.primaryContainer,
  dark: PALETTES.dark.hero,
  lightNoir: PALETTES.lightNoir.readerBackground,
  darkNoir: PALETTES.darkNoir.readerBackground,
};

export default function ThemePicker({testIDPrefix}) {
  const {colors} = useAppTheme();
  const [selectedThemeId, setThemeId] = useSetting('theme');
  const isSavingEnabled = useIsSavingEnabled();

  return (
    <View role="radiogroup" style={styles.picker}>
      {SETTING_OPTIONS.theme.map(themeId => {
        const label = translate(`settings.theme.options.${themeId}`);
        const isSelected = themeId === selectedThemeId;
        return (
          <Touchable
            key={themeId}
            testID={`${testIDPrefix}.theme.${themeId}`}
            role="radio"
            label={label}
            aria-checked={isSelected}
            isDisabled={!isSavingEnabled}
            onPress={() => setThemeId(themeId)}
            style={styles.option}>
            <View
              style={[
                styles.ring,
                {borderColor: isSelected ? colors.primary : colors.outline},
              ]}>
              <View
                style={[
                  styles.swatch,
                  {backgroundColor: SWATCH_COLORS[themeId]},
                ]}>
                <Text
                  variant="scripture"
                  isCentered
                  style={{color: PALETTES[themeId].primary}}>
                  {translate('settings.theme.sample')}
                </Text>
              </View>
            </View>
            <Text
              variant="caption"
              color={isSelected ? 'primary' : 'textMuted'}
              isCentered
              style={isSelected && styles.selectedLabel}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: {flexDirection: 'row', gap: SPACING.sm},
  option: {borderRadius: RADIUS.control, flex: 1, gap: SPACING.xs},
  ring: {borderRadius: RADIUS.control + 2, borderWidth: 2, padding: 2},
  swatch: {borderRadius: RADIUS.control - 2, paddingVertical: SPACING.xs},
  selectedLabel: {fontFamily: FONTS.sansBold},
});
