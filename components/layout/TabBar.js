import {Platform, StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useContentWidth} from '../../hooks/useContentWidth';
import {translate} from '../../logic/localization/localization';
import {FONTS, RADIUS, SPACING} from '../../styles/tokens';
import Touchable from '../buttons/Touchable';
import Icon from '../Icon';
import Text from '../text/Text';

// iOS has no accessibility trait for a tab.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
const TABS = {
  Home: {id: 'home', icon: 'home-outline', selectedIcon: 'home'},
  Search: {id: 'search', icon: 'magnify', selectedIcon: 'magnify'},
  Settings: {id: 'settings', icon: 'cog-outline', selectedIcon: 'cog'},
};

export default function TabBar({state, navigation, insets}) {
  const {colors} = useAppTheme();
  const width = useContentWidth();
  const barStyle = {
    backgroundColor: colors.surface,
    borderColor: colors.outline,
    paddingBottom: insets.bottom,
  };

  return (
    <View style={[styles.bar, barStyle]}>
      <View role="tablist" style={[styles.tabs, {width}]}>
        {state.routes.map((route, index) => {
          const {id, icon, selectedIcon} = TABS[route.name];
          const label = translate(`common.tabs.${id}`);
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textMuted';
          return (
            <Touchable
              key={route.key}
              testID={`tabs.${id}`}
              role={TAB_ROLE}
              label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(route.name)}
              style={styles.tab}>
              <View
                style={[
                  styles.pill,
                  {
                    backgroundColor: isSelected
                      ? colors.primaryContainer
                      : colors.surface,
                  },
                ]}>
                <Icon name={isSelected ? selectedIcon : icon} color={color} />
              </View>
              <Text
                variant="caption"
                color={color}
                isCentered
                style={isSelected && styles.selectedLabel}>
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {alignItems: 'center', borderTopWidth: 1},
  tabs: {flexDirection: 'row'},
  tab: {
    alignItems: 'center',
    borderRadius: RADIUS.card,
    flex: 1,
    paddingBottom: SPACING.xs,
    paddingTop: SPACING.sm,
  },
  pill: {
    borderRadius: RADIUS.pill,
    paddingHorizontal: SPACING.lg + 2,
    paddingVertical: SPACING.xs,
  },
  selectedLabel: {fontFamily: FONTS.sansBold},
});
