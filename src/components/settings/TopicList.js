import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';

/** One paragraph per topic, from `<keyPrefix>.<topic>.title` and `<keyPrefix>.<topic>.text`. */
export function TopicList({ keyPrefix, iconsByTopic }) {
  const { t } = useTranslation();
  return Object.entries(iconsByTopic).map(([topic, icon]) => (
    <View key={topic} style={styles.topic}>
      <IconTile icon={icon} />
      <View style={styles.paragraph}>
        <Text role="heading" aria-level={2} variant="bodyStrong">
          {t(`${keyPrefix}.${topic}.title`)}
        </Text>
        <Text color="textMuted">{t(`${keyPrefix}.${topic}.text`)}</Text>
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: 12 },
  paragraph: { flex: 1, gap: 2 },
});
