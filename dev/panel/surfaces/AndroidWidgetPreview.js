import { Children } from 'react';
import { FlexWidget, SvgWidget, TextWidget } from 'react-native-android-widget';
import { renderWidget } from '../../../src/widgets/android/layouts';
import { MARK_DOSE_CLICK_ACTION } from '../../../src/widgets/android/sections';

function convertStyle({ width, height, flexGap, paddingHorizontal, paddingVertical, ...style }) {
  const convertSize = (size) => (size === 'match_parent' ? '100%' : size);
  return {
    padding: `${paddingVertical ?? 0}px ${paddingHorizontal ?? 0}px`,
    ...style,
    width: convertSize(width),
    height: convertSize(height),
    gap: flexGap,
    // A LinearLayout aligns the baselines of the texts at the bottom of a row.
    alignItems: style.alignItems === 'flex-end' ? 'baseline' : style.alignItems,
  };
}

/** Draws an element of the Android widget library as HTML. */
function WidgetElement({ element: { type, props }, onMark }) {
  if (type === TextWidget) {
    const style = { ...convertStyle(props.style), WebkitLineClamp: props.maxLines };
    return <span style={style}>{props.text}</span>;
  }
  if (type === SvgWidget) {
    const source = `data:image/svg+xml,${encodeURIComponent(props.svg)}`;
    return <img alt="" src={source} style={convertStyle(props.style)} />;
  }
  if (type !== FlexWidget) return <WidgetElement element={type(props)} onMark={onMark} />;

  const style = convertStyle(props.style ?? {});
  const children = Children.map(
    props.children,
    (child) => child && <WidgetElement element={child} onMark={onMark} />,
  );
  return props.clickAction === MARK_DOSE_CLICK_ACTION ? (
    <button aria-label={props.accessibilityLabel} style={style} onClick={onMark}>
      {children}
    </button>
  ) : (
    <div style={style}>{children}</div>
  );
}

/** The layout that an Android phone draws for `view`, at `width` × `height` dp. */
export function AndroidWidgetPreview({ view, colorScheme, onMark, ...widgetInfo }) {
  const { widgetName, width, height } = widgetInfo;
  return (
    <figure
      className="android-widget"
      aria-label={`${widgetName}, ${colorScheme}`}
      style={{ width, height }}
    >
      <WidgetElement element={renderWidget(view, widgetInfo)[colorScheme]} onMark={onMark} />
    </figure>
  );
}
