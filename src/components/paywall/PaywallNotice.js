import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useTheme } from '../../hooks/useTheme';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

const NOTICES = {
  unlocked: { icon: 'checkmark-circle', tone: 'neutral' },
  pending: { icon: 'hourglass-outline', tone: 'mineral' },
  unreachable: { icon: 'cloud-offline-outline', tone: 'breakfast' },
  unavailable: { icon: 'storefront-outline', tone: 'breakfast' },
};

/** Replaces the plan list. `status` is a key of NOTICES. */
export function PaywallNotice({ status }) {
  const { t } = useTranslation();
  const { icon, tone } = NOTICES[status];
  const { foreground } = useTheme()[tone];
  const title = t(`paywall.notices.${status}.title`);
  useAnnouncement(title);
  return (
    <Card tone={tone} style={styles.notice}>
      <Icon name={icon} size={48} color={foreground} />
      <Text role="heading" aria-level={2} variant="heading" maxFontSizeMultiplier={1.5} isCentered>
        {title}
      </Text>
      <Text color="textMuted" isCentered>
        {t(`paywall.notices.${status}.text`)}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'center', gap: 8, paddingVertical: 28 },
});
