import { FlexWidget } from 'react-native-android-widget';
import { MIN_TARGET_SIZE, RADII } from '../../constants/theme';
import { WidgetBadge, WidgetIcon, WidgetLogo, WidgetRow, WidgetText } from './primitives';

export const MARK_DOSE_CLICK_ACTION = 'MARK_DOSE';

// What the icon beside the weekday, or the unit beside the amount, takes from its row.
const ADORNMENT_WIDTH = 21;
// What a badge's padding and icon take from its text.
const BADGE_INSET_WIDTH = 30;
const MIN_ICON_HEADER_WIDTH = 92;
const MIN_CHECKBOX_BUTTON_WIDTH = 116;

export function WeekdayHeader({ dose, theme, width }) {
  const color = theme.primary;
  const hasIcon = width >= MIN_ICON_HEADER_WIDTH;
  return (
    <WidgetRow>
      {hasIcon && dose.isBedtime && <WidgetIcon name="moon" size={14} color={color} />}
      {hasIcon && !dose.isBedtime && <WidgetLogo size={16} color={color} />}
      <WidgetText
        text={dose.weekdayText}
        variant="captionStrong"
        color={color}
        fitWidth={hasIcon ? width - ADORNMENT_WIDTH : width}
      />
    </WidgetRow>
  );
}

export function DoseAmount({ dose, theme, width, isShort }) {
  return (
    <FlexWidget>
      <WidgetRow style={styles.amountRow}>
        <WidgetText
          text={dose.amountText}
          variant={isShort ? 'heading' : 'title'}
          color={theme.primary}
          fitWidth={width - ADORNMENT_WIDTH}
        />
        <WidgetText text="µg" variant="caption" color={theme.textMuted} />
      </WidgetRow>
      {dose.status !== 'marked' && !isShort && (
        <WidgetText
          text={dose.statusText}
          variant="small"
          color={dose.status === 'writeFailed' ? theme.danger : theme.textMuted}
          maxLines={2}
        />
      )}
    </FlexWidget>
  );
}

export function MarkButton({ dose, theme, width }) {
  // Without its empty circle, "Taken" would read as the dose's status.
  const isCheckbox = width >= MIN_CHECKBOX_BUTTON_WIDTH && dose.status === 'unmarked';
  return (
    <WidgetRow
      clickAction={MARK_DOSE_CLICK_ACTION}
      accessibilityLabel={isCheckbox ? `${dose.checkboxText}? ${dose.buttonText}` : dose.buttonText}
      style={{ ...styles.button, backgroundColor: theme.primary }}
    >
      {isCheckbox && <WidgetIcon name="ellipse-outline" size={17} color={theme.onPrimary} />}
      <WidgetText
        text={isCheckbox ? dose.checkboxText : dose.buttonText}
        variant={isCheckbox ? 'bodyStrong' : 'captionStrong'}
        color={theme.onPrimary}
        maxLines={2}
        style={styles.centeredText}
      />
    </WidgetRow>
  );
}

export function MarkedBadge({ dose, theme, width }) {
  const fitWidth = width - BADGE_INSET_WIDTH;
  return (
    <WidgetBadge icon="checkmark-circle" text={dose.timeText} theme={theme} fitWidth={fitWidth} />
  );
}

export function MarkedStatus({ dose, theme }) {
  const colors = { backgroundColor: theme.surfaceTint, borderColor: theme.border };
  return (
    <WidgetRow style={{ ...styles.button, ...styles.markedStatus, ...colors }}>
      <WidgetIcon name="checkmark-circle" size={17} color={theme.primary} />
      <WidgetText
        text={dose.statusText}
        variant="captionStrong"
        color={theme.primary}
        maxLines={2}
      />
    </WidgetRow>
  );
}

export function CountdownTile({ countdown, theme, width }) {
  const { foreground, background } = theme[countdown.gap.tone];
  return (
    <FlexWidget style={{ ...styles.tile, width, backgroundColor: background }}>
      <WidgetIcon name={countdown.gap.icon} size={22} color={foreground} />
      <WidgetText
        text={countdown.valueText}
        variant="heading"
        color={foreground}
        fitWidth={width - 2 * styles.tile.paddingHorizontal}
      />
      <WidgetText
        text={countdown.captionText}
        variant="small"
        color={theme.textMuted}
        maxLines={2}
        style={styles.centeredText}
      />
    </FlexWidget>
  );
}

export function TshSummary({ tsh, theme, width, isShort }) {
  return (
    <FlexWidget style={{ width, flexGap: isShort ? 0 : 4 }}>
      <WidgetText text={tsh.titleText} variant="smallStrong" color={theme.textMuted} maxLines={2} />
      <WidgetText
        text={tsh.valueText ?? '–'}
        variant={isShort ? 'heading' : 'title'}
        color={tsh.valueText ? theme.primary : theme.textMuted}
        fitWidth={width}
      />
      <WidgetBadge text={tsh.bandText} theme={theme} />
    </FlexWidget>
  );
}

const styles = {
  amountRow: { alignItems: 'flex-end' },
  button: {
    justifyContent: 'center',
    width: 'match_parent',
    height: MIN_TARGET_SIZE,
    paddingHorizontal: 5,
    borderRadius: RADII.field,
  },
  markedStatus: { borderWidth: 1 },
  centeredText: { textAlign: 'center' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    flexGap: 3,
    height: 'match_parent',
    paddingHorizontal: 4,
    borderRadius: RADII.button,
  },
};
