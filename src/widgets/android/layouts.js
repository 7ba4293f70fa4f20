import { FlexWidget } from 'react-native-android-widget';
import { DARK_THEME, LIGHT_THEME } from '../../constants/theme';
import { WidgetLogo, WidgetText } from './primitives';
import {
  CountdownTile,
  DoseAmount,
  MarkButton,
  MarkedBadge,
  MarkedStatus,
  TshSummary,
  WeekdayHeader,
} from './sections';

const COLUMN_GAP = 8;
// Below these sizes in dp, a layout uses less padding or leaves out the dose's caption.
const REGULAR_HEIGHT = 160;
const REGULAR_WIDTHS = { SmallWidget: 156, MediumWidget: 320 };

function describeDose({ weekdayText, amountText, statusText }) {
  return `${weekdayText}, ${amountText} µg, ${statusText}`;
}

function describeOverview({ dose, countdown, tsh }) {
  return [
    describeDose(dose),
    [countdown.nameText, countdown.captionText, countdown.valueText].join(', '),
    [tsh.titleText, tsh.valueText, tsh.bandText].filter(Boolean).join(', '),
  ].join('. ');
}

/** A tap outside the button opens the app. `label` is all that a screen reader gets of the image. */
function WidgetCard({ label, theme, padding, style, children }) {
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={label}
      style={{ ...styles.card, padding, backgroundColor: theme.surface, ...style }}
    >
      {children}
    </FlexWidget>
  );
}

function MessageWidget({ view: { message }, theme, padding, isShort }) {
  return (
    <WidgetCard label={message} theme={theme} padding={padding} style={styles.message}>
      <WidgetLogo size={isShort ? 20 : 40} color={theme.primary} />
      <WidgetText
        text={message}
        variant="captionStrong"
        color={theme.primary}
        maxLines={4}
        style={styles.messageText}
      />
    </WidgetCard>
  );
}

function SmallWidget({ view: { dose }, theme, padding, contentWidth, isShort }) {
  const doseProps = { dose, theme, width: contentWidth, isShort };
  return (
    <WidgetCard label={describeDose(dose)} theme={theme} padding={padding} style={styles.small}>
      <WeekdayHeader {...doseProps} />
      <DoseAmount {...doseProps} />
      {dose.status === 'marked' ? <MarkedStatus {...doseProps} /> : <MarkButton {...doseProps} />}
    </WidgetCard>
  );
}

function MediumWidget({ view, theme, padding, contentWidth, isShort }) {
  const { dose, countdown, tsh } = view;
  const width = Math.floor((contentWidth - 2 * COLUMN_GAP) / 3);
  const columnProps = { theme, width, isShort };
  const isMarked = dose.status === 'marked';
  return (
    <WidgetCard
      label={describeOverview(view)}
      theme={theme}
      padding={padding}
      style={styles.medium}
    >
      <FlexWidget style={{ width, ...(isMarked ? styles.markedColumn : styles.unmarkedColumn) }}>
        <WeekdayHeader dose={dose} {...columnProps} />
        <DoseAmount dose={dose} {...columnProps} />
        {isMarked ? (
          <MarkedBadge dose={dose} {...columnProps} />
        ) : (
          <MarkButton dose={dose} {...columnProps} />
        )}
      </FlexWidget>
      <CountdownTile countdown={countdown} {...columnProps} />
      <TshSummary tsh={tsh} {...columnProps} />
    </WidgetCard>
  );
}

const LAYOUTS = { SmallWidget, MediumWidget };

/** The provider names that plugins/withAndroidWidgets.js declares. */
export const WIDGET_NAMES = Object.keys(LAYOUTS);

/**
 * The light and dark elements of one placed widget; the launcher shows the one for its theme.
 * @param {object} view The result of `buildWidgetView`.
 * @param {{ widgetName: string, width: number, height: number }} widgetInfo Sizes are in dp.
 */
export function renderWidget(view, { widgetName, width, height }) {
  const Layout = view.message ? MessageWidget : LAYOUTS[widgetName];
  const isShort = height < REGULAR_HEIGHT;
  const padding = isShort || width < REGULAR_WIDTHS[widgetName] ? 10 : 14;
  const props = { view, isShort, padding, contentWidth: width - 2 * padding };
  return {
    light: <Layout {...props} theme={LIGHT_THEME} />,
    dark: <Layout {...props} theme={DARK_THEME} />,
  };
}

const styles = {
  card: { width: 'match_parent', height: 'match_parent', borderRadius: 24 },
  message: { alignItems: 'center', justifyContent: 'center', flexGap: 6 },
  messageText: { textAlign: 'center' },
  small: { justifyContent: 'space-between' },
  medium: { flexDirection: 'row', alignItems: 'center', flexGap: COLUMN_GAP },
  markedColumn: { flexGap: 4 },
  unmarkedColumn: { height: 'match_parent', justifyContent: 'space-between' },
};
