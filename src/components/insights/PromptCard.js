import { StyleSheet } from 'react-native';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

/** The empty state of one section, with the action that fills it. */
export function PromptCard({ icon, tone, title, message, actionLabel, onPress }) {
  return (
    <Card style={styles.card}>
      <IconTile icon={icon} tone={tone} />
      <Text variant="button" isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {message}
      </Text>
      <Button
        label={actionLabel}
        icon="add"
        variant="tinted"
        isSmall
        onPress={onPress}
        style={styles.button}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6 },
  button: { alignSelf: 'stretch', marginTop: 8 },
});
