import {ScrollView, StyleSheet, View} from 'react-native';
import {spacing} from '../../theme';
import {Button} from '../Button/Button';
import {IconTile} from '../IconTile/IconTile';
import {Text} from '../Text/Text';

/** One cause and one action. `children` are shown between the two. */
export function EmptyState({icon, tone, title, message, action, children}) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <IconTile icon={icon} tone={tone} size={104} isRound />
      <View style={styles.content}>
        <View style={styles.texts}>
          <Text role="heading" variant="amount" align="center">
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" align="center">
              {message}
            </Text>
          ) : null}
        </View>
        {children}
        {action && <Button {...action} />}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 20,
    padding: spacing.xl,
  },
  content: {gap: 20, width: '100%', maxWidth: 320},
  texts: {gap: spacing.sm},
});
