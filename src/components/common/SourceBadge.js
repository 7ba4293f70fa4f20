import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE } from '../../constants/theme';
import { getSource } from '../../content/getSource';
import { useActions } from '../../context/AppContext';
import { Badge } from './Badge';
import { Touchable } from './Touchable';

export function SourceBadge({ sourceId }) {
  const { t } = useTranslation();
  const { openModal } = useActions();
  const source = getSource(sourceId);
  if (!source) return null;

  return (
    <Touchable
      aria-label={t('sources.badgeLabel', { badge: source.badge })}
      onPress={() => openModal('source', { sourceId })}
      style={styles.target}
    >
      <Badge
        label={source.badge}
        icon="book-outline"
        color="textMuted"
        background="surface"
        border="border"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the full-size target from adding height to the layout.
  target: {
    justifyContent: 'center',
    minHeight: MIN_TARGET_SIZE,
    paddingVertical: 10,
    marginVertical: -10,
  },
});
