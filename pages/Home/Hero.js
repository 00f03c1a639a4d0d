import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import IconButton from '../../components/buttons/IconButton';
import Logo from '../../components/Logo';
import Sheet from '../../components/popups/Sheet';
import ThemePicker from '../../components/settings/ThemePicker';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {translate} from '../../logic/localization/localization';
import {SPACING} from '../../styles/tokens';
import HeroCard from './HeroCard';

export default function Hero() {
  const {scaleSize} = useAppTheme();
  const [isThemeSheetVisible, setIsThemeSheetVisible] = useState(false);

  return (
    <>
      <View style={styles.watermark}>
        <Logo size={184} />
      </View>
      <View style={styles.brandBar}>
        <Logo size={scaleSize(30)} />
        <Text
          role="heading"
          variant="heading"
          color="onHero"
          style={styles.appName}>
          {translate('common.appName')}
        </Text>
        <IconButton
          testID="home.themeButton"
          icon="palette-outline"
          color="onHero"
          label={translate('settings.theme.title')}
          onPress={() => setIsThemeSheetVisible(true)}
        />
      </View>
      <HeroCard />
      <Sheet
        testID="home.themeSheet"
        title={translate('settings.theme.title')}
        isVisible={isThemeSheetVisible}
        onClose={() => setIsThemeSheetVisible(false)}>
        <ThemePicker testIDPrefix="home" />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  watermark: {
    end: -SPACING.xl,
    opacity: 0.13,
    pointerEvents: 'none',
    position: 'absolute',
    top: SPACING.xxl,
  },
  brandBar: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingEnd: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingTop: SPACING.sm,
  },
  appName: {flex: 1},
});
