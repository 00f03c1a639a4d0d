import {useNavigation} from '@react-navigation/native';
import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import SectionTitle from '../../components/text/SectionTitle';
import {APP_STORE_URL, CONTACT_EMAIL, PLAY_STORE_URL} from '../../config';
import {useOpenExternal} from '../../hooks/useOpenExternal';
import {useServices} from '../../hooks/useServices';
import {translate} from '../../logic/localization/localization';
import UpdateRow from './UpdateRow';
import {useUpdateCheck} from './useUpdateCheck';

export default function AboutSection() {
  const navigation = useNavigation();
  const {device, links} = useServices();
  const updateCheck = useUpdateCheck();
  const openExternal = useOpenExternal();

  function composeEmail() {
    const version = device.getAppVersion();
    return links.composeEmail(
      CONTACT_EMAIL,
      translate('about.contact.subject', {version}),
    );
  }

  function shareApp() {
    return links.shareText(
      translate('about.share.message', {
        appStoreUrl: APP_STORE_URL,
        playStoreUrl: PLAY_STORE_URL,
      }),
    );
  }

  return (
    <>
      <SectionTitle>{translate('about.title')}</SectionTitle>
      <RowGroup>
        <UpdateRow updateCheck={updateCheck} />
        <ListRow
          testID="settings.whatsNew"
          icon="bullhorn-outline"
          title={translate('about.whatsNew.title')}
          onPress={() =>
            navigation.navigate('WhatsNew', {release: updateCheck.release})
          }
        />
        <ListRow
          testID="settings.credits"
          icon="information-outline"
          title={translate('about.credits.title')}
          onPress={() => navigation.navigate('Credits')}
        />
      </RowGroup>
      <RowGroup>
        <ListRow
          testID="settings.contact"
          icon="email-outline"
          title={translate('about.contact.title')}
          onPress={() =>
            openExternal('email', composeEmail, {address: CONTACT_EMAIL})
          }
        />
        <ListRow
          testID="settings.rate"
          icon="star-outline"
          title={translate('about.rate')}
          onPress={() => openExternal('store', links.openReviewPage)}
        />
        <ListRow
          testID="settings.share"
          icon="share-variant-outline"
          title={translate('about.share.title')}
          onPress={() => openExternal('share', shareApp)}
        />
      </RowGroup>
    </>
  );
}
