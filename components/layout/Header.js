import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useAppTheme} from '../../hooks/useAppTheme';
import {translate} from '../../logic/localization/localization';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import IconButton from '../buttons/IconButton';
import Text from '../text/Text';

const MIN_TITLE_WIDTH = 96;

/**
 * The title bar; a tab's has no back button. `children` are its actions, which
 * move to a second line when they would squeeze the title.
 */
export default function Header({
  title,
  subtitle,
  isTab = false,
  testIDPrefix,
  children,
}) {
  const navigation = useNavigation();
  const minWidth = MIN_TITLE_WIDTH * useAppTheme().interfaceTextScale;

  return (
    <View style={[CONTENT_COLUMN, styles.header, isTab && styles.tabHeader]}>
      {!isTab && (
        <IconButton
          testID={`${testIDPrefix}.backButton`}
          icon="arrow-right"
          label={translate('common.back')}
          onPress={() => navigation.goBack()}
        />
      )}
      <View style={[styles.titles, {minWidth}]}>
        <Text role="heading" variant={isTab ? 'display' : 'title'}>
          {title}
        </Text>
        {subtitle ? (
          <Text
            testID={`${testIDPrefix}.headerSubtitle`}
            variant="caption"
            color="textMuted">
            {subtitle}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    minHeight: 60,
    padding: SPACING.xs,
  },
  tabHeader: {paddingEnd: SPACING.sm, paddingStart: SPACING.lg},
  actions: {alignItems: 'center', flexDirection: 'row'},
  titles: {flex: 1, paddingHorizontal: SPACING.xs},
});
