// The library calls each component as a plain function: no hooks, no fragments, no null result.
import Ionicons from '@expo/vector-icons/Ionicons';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { LOGO_PATHS } from '../../constants/logo';
import { TEXT_VARIANTS } from '../../constants/theme';

// Mean advances in Figtree's bold weights, rounded up.
const GLYPH_WIDTH_EM = 0.64;
const PUNCTUATION_WIDTH_EM = 0.3;

function estimateWidthEm(text) {
  const glyphCount = text.replace(/[\s.,:]/g, '').length;
  return glyphCount * GLYPH_WIDTH_EM + (text.length - glyphCount) * PUNCTUATION_WIDTH_EM;
}

/**
 * Text ignores the system font scale, because a widget can neither grow nor scroll.
 * @param {number} [props.fitWidth] Shrinks the font until `text` fits this width on one line.
 */
export function WidgetText({ text, variant, color, fitWidth, maxLines = 1, style }) {
  const { fontFamily, fontSize } = TEXT_VARIANTS[variant];
  const maxFontSize = Math.floor((fitWidth ?? Infinity) / estimateWidthEm(text));
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily, fontSize: Math.min(fontSize, maxFontSize), color, ...style }}
    />
  );
}

// IconWidget always follows the system font scale.
export function WidgetIcon({ name, size, color }) {
  return (
    <TextWidget
      text={String.fromCodePoint(Ionicons.glyphMap[name])}
      allowFontScaling={false}
      style={{ fontFamily: 'Ionicons', fontSize: size, color }}
    />
  );
}

export function WidgetLogo({ size, color }) {
  const paths = LOGO_PATHS.map(
    ({ pathData, opacity }) => `<path d="${pathData}" fill="${color}" fill-opacity="${opacity}"/>`,
  );
  return (
    <SvgWidget
      svg={`<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${paths.join('')}</svg>`}
      style={{ width: size, height: size }}
    />
  );
}

export function WidgetRow({ style, ...props }) {
  return (
    <FlexWidget
      {...props}
      style={{ flexDirection: 'row', alignItems: 'center', flexGap: 5, ...style }}
    />
  );
}

export function WidgetBadge({ icon, theme, ...textProps }) {
  return (
    <WidgetRow style={{ ...styles.badge, backgroundColor: theme.surfaceTint }}>
      {icon && <WidgetIcon name={icon} size={13} color={theme.primary} />}
      <WidgetText {...textProps} variant="smallStrong" color={theme.primary} maxLines={2} />
    </WidgetRow>
  );
}

const styles = {
  badge: { flexGap: 3, paddingHorizontal: 7, paddingVertical: 4, borderRadius: 12 },
};
