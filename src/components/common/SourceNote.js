import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getSource } from '../../content/getSource';
import { Card } from './Card';
import { SourceBadge } from './SourceBadge';
import { Text } from './Text';

/** A bundled medical statement with its badge. A missing source hides it. */
export function SourceNote({ sourceId }) {
  const { t } = useTranslation();
  if (!getSource(sourceId)) return null;
  return (
    <Card tone="neutral" style={styles.note}>
      <Text>{t(`statements.${sourceId}`)}</Text>
      <SourceBadge sourceId={sourceId} />
    </Card>
  );
}

const styles = StyleSheet.create({
  note: { alignItems: 'flex-start', gap: 10 },
});
