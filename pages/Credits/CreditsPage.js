import {StyleSheet} from 'react-native';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollColumn from '../../components/layout/ScrollColumn';
import Card from '../../components/lists/Card';
import Logo from '../../components/Logo';
import Text from '../../components/text/Text';
import {useAppTheme} from '../../hooks/useAppTheme';
import {useServices} from '../../hooks/useServices';
import {translate} from '../../logic/localization/localization';
import {SPACING} from '../../styles/tokens';
import CreditCard from './CreditCard';

const SECTION_ICONS = {
  privacy: 'shield-check-outline',
  scripture: 'book-open-variant',
  prayers: 'script-text-outline',
  labels: 'tag-outline',
  calendar: 'weather-sunset',
  software: 'format-font',
};

export default function CreditsPage() {
  const {colors, scaleSize} = useAppTheme();
  const {device} = useServices();

  return (
    <Screen testID="credits">
      <Header testIDPrefix="credits" title={translate('about.credits.title')} />
      <ScrollColumn>
        <Card style={[styles.hero, {backgroundColor: colors.hero}]}>
          <Logo size={scaleSize(64)} />
          <Text variant="display" color="onHero" isCentered>
            {translate('common.appName')}
          </Text>
          <Text variant="label" color="heroAccent" isCentered>
            {translate('about.credits.subtitle', {
              version: device.getAppVersion(),
            })}
          </Text>
        </Card>
        {Object.entries(SECTION_ICONS).map(([sectionId, icon]) => (
          <CreditCard
            key={sectionId}
            testID={`credits.${sectionId}`}
            icon={icon}
            {...translate(`about.credits.sections.${sectionId}`)}
          />
        ))}
      </ScrollColumn>
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {alignItems: 'center', gap: SPACING.xs, padding: SPACING.xl},
});
