import { useTranslation } from 'react-i18next';
import { useTheme } from '../../hooks/useTheme';
import { Badge } from '../common/Badge';

const BAND_ICONS = { below: 'arrow-down', in: 'checkmark', above: 'arrow-up' };
const HERO_COLORS = { color: 'heroButtonText', background: 'onHero' };

function getBadgeColors({ mineral }, bandPosition) {
  if (bandPosition === 'in') return { color: 'primary', background: 'surfaceTint' };
  if (bandPosition === 'noBand') return { color: 'textMuted', background: 'surfaceTint' };
  return { color: mineral.foreground, background: mineral.background };
}

/** @param {string | null} props.bandPosition From `compareTshToBand`; null renders nothing. */
export function BandBadge({ bandPosition, isShort, isOnHero }) {
  const { t } = useTranslation();
  const theme = useTheme();
  if (!bandPosition) return null;
  return (
    <Badge
      label={t(`labs.${isShort ? 'bandShort' : 'band'}.${bandPosition}`)}
      icon={BAND_ICONS[bandPosition]}
      {...(isOnHero ? HERO_COLORS : getBadgeColors(theme, bandPosition))}
    />
  );
}
