import {useSelector} from 'react-redux';
import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollColumn from '../../components/layout/ScrollColumn';
import Card from '../../components/lists/Card';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import CityRow from '../../components/settings/CityRow';
import ScaleStepper from '../../components/settings/ScaleStepper';
import SettingChoiceRow from '../../components/settings/SettingChoiceRow';
import SettingSegments from '../../components/settings/SettingSegments';
import SettingSwitchRow from '../../components/settings/SettingSwitchRow';
import ThemePicker from '../../components/settings/ThemePicker';
import ReadingText from '../../components/text/ReadingText';
import SectionTitle from '../../components/text/SectionTitle';
import {selectReminderSettings} from '../../data/store/reminderSettingsSlice';
import {translate} from '../../logic/localization/localization';
import {hasEnabledReminder} from '../../logic/reminders/reminderSettings';
import AboutSection from './AboutSection';

export default function SettingsPage({navigation}) {
  const reminderSettings = useSelector(selectReminderSettings);

  return (
    <Screen testID="settings">
      <Header isTab title={translate('settings.title')} />
      <ScrollColumn>
        <SectionTitle>{translate('settings.sections.display')}</SectionTitle>
        <Card>
          <ThemePicker testIDPrefix="settings" />
          <ScaleStepper testIDPrefix="settings" settingName="uiScale" />
          <ScaleStepper testIDPrefix="settings" settingName="textScale" />
          <ReadingText>{translate('settings.textScale.sample')}</ReadingText>
          <SettingSegments testIDPrefix="settings" settingName="align" />
        </Card>

        <SectionTitle>{translate('settings.sections.prayer')}</SectionTitle>
        <RowGroup>
          <SettingChoiceRow
            testIDPrefix="settings"
            settingName="rite"
            icon="book-open-variant"
          />
          <SettingChoiceRow
            testIDPrefix="settings"
            settingName="gender"
            icon="account-outline"
          />
          <ListRow
            testID="settings.prayerListEditor"
            icon="playlist-edit"
            title={translate('settings.editPrayerList')}
            onPress={() => navigation.navigate('PrayerListEditor')}
          />
          <CityRow testID="settings.city" />
          <ListRow
            testID="settings.reminders"
            icon="bell-outline"
            title={translate('reminders.title')}
            value={
              hasEnabledReminder(reminderSettings)
                ? reminderSettings.time
                : translate('reminders.off')
            }
            onPress={() => navigation.navigate('Reminders')}
          />
        </RowGroup>

        <SectionTitle>{translate('settings.sections.reading')}</SectionTitle>
        <RowGroup>
          <SettingChoiceRow
            testIDPrefix="settings"
            settingName="plan"
            icon="calendar-month-outline"
          />
          <SettingChoiceRow
            testIDPrefix="settings"
            settingName="homeCard"
            icon="home-outline"
          />
          <SettingSwitchRow
            testIDPrefix="settings"
            settingName="showSubtitles"
            icon="subtitles-outline"
          />
          <SettingSwitchRow
            testIDPrefix="settings"
            settingName="showOpenClose"
            icon="script-text-outline"
          />
        </RowGroup>

        <AboutSection />
      </ScrollColumn>
    </Screen>
  );
}
