import {compareVersions} from 'compare-versions';
import {StyleSheet, View} from 'react-native';
import Button from '../../components/buttons/Button';
import Icon from '../../components/Icon';
import Card from '../../components/lists/Card';
import Tag from '../../components/text/Tag';
import Text from '../../components/text/Text';
import {useOpenExternal} from '../../hooks/useOpenExternal';
import {useServices} from '../../hooks/useServices';
import {translate} from '../../logic/localization/localization';
import {SPACING} from '../../styles/tokens';

export default function ReleaseCard({version, notes}) {
  const {device, links} = useServices();
  const openExternal = useOpenExternal();
  const order = compareVersions(version, device.getAppVersion());
  const isNewer = order > 0;

  return (
    <Card testID={`whatsNew.release.${version}`} style={styles.card}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {translate('about.version', {version})}
        </Text>
        {isNewer && <Tag label={translate('about.whatsNew.newer')} />}
        {order === 0 && (
          <Text variant="label" color="textMuted">
            {translate('about.whatsNew.installed')}
          </Text>
        )}
      </View>
      {notes.map((note, index) => (
        <View key={index} style={styles.note}>
          <Icon name="rhombus-medium" color="primary" />
          <Text style={styles.noteText}>{note}</Text>
        </View>
      ))}
      {isNewer && (
        <Button
          icon="download-outline"
          label={translate('about.update.install')}
          onPress={() => openExternal('store', links.openStorePage)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACING.md},
  heading: {
    alignItems: 'center',
    columnGap: SPACING.sm,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
  },
  note: {alignItems: 'flex-start', flexDirection: 'row', gap: SPACING.xs},
  noteText: {flex: 1},
});
