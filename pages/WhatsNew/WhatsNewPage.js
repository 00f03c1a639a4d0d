import Header from '../../components/layout/Header';
import Screen from '../../components/layout/Screen';
import ScrollColumn from '../../components/layout/ScrollColumn';
import {translate} from '../../logic/localization/localization';
import {listReleases} from '../../logic/updates/releaseNotes';
import ReleaseCard from './ReleaseCard';

/** The optional route param `release` is a successful result of checkForUpdate. */
export default function WhatsNewPage({route}) {
  return (
    <Screen testID="whatsNew">
      <Header
        testIDPrefix="whatsNew"
        title={translate('about.whatsNew.title')}
      />
      <ScrollColumn>
        {listReleases(route.params?.release).map(release => (
          <ReleaseCard key={release.version} {...release} />
        ))}
      </ScrollColumn>
    </Screen>
  );
}
