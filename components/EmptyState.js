import {StyleSheet, View} from 'react-native';
import {SPACING} from '../styles/tokens';
import Button from './buttons/Button';
import IconBadge from './IconBadge';
import Text from './text/Text';

/** `action` holds the props of an optional Button. */
export default function EmptyState({icon, title, message, action, testID}) {
  return (
    <View testID={testID} style={styles.container}>
      <IconBadge name={icon} size={88} isRound />
      <View style={styles.texts}>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        {message ? (
          <Text color="textMuted" isCentered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flexGrow: 1,
    gap: SPACING.lg,
    justifyContent: 'center',
    padding: SPACING.xl,
  },
  texts: {gap: SPACING.xs, maxWidth: 360, width: '100%'},
});
