import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {translate} from '../../logic/localization/localization';
import {CONTENT_COLUMN, SPACING} from '../../styles/tokens';
import IconButton from '../buttons/IconButton';
import Text from '../text/Text';

/** The title bar. A tab's has no back button. `children` are its actions. */
export default function Header({
  title,
  subtitle,
  isTab = false,
  testIDPrefix,
  children,
}) {
  const navigation = useNavigation();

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
      <View style={styles.titles}>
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
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    minHeight: 60,
    padding: SPACING.xs,
  },
  tabHeader: {paddingEnd: SPACING.sm, paddingStart: SPACING.lg},
  titles: {flex: 1, paddingHorizontal: SPACING.xs},
});
