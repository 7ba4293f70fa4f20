import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { CARD_PADDING, SCREEN_MARGIN, TEXT_VARIANTS } from '../../constants/theme';
import { useFormatter } from '../../context/AppContext';
import { buildChartGeometry } from '../../domain/chart/buildChartGeometry';
import { filterByRange } from '../../domain/dateRanges';

const CARD_BORDER_WIDTH = 1;
const HORIZONTAL_INSET = 2 * (SCREEN_MARGIN + CARD_PADDING + CARD_BORDER_WIDTH);
const PLOT_HEIGHT = 156;
// Larger labels would leave no room for the plot. A point's details scale in full.
const MAX_CHART_FONT_SCALE = 1.4;

/** The geometry of a chart that fills a card's width. */
export function useChartGeometry({ tshResults, doseChanges, tshBand, range }) {
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const scale = Math.min(fontScale, MAX_CHART_FONT_SCALE);
  return useMemo(
    () =>
      buildChartGeometry({
        range,
        tshResults: filterByRange(tshResults, range),
        doseChanges: filterByRange(doseChanges, range),
        tshBand,
        bandText: formatter.t('insights.trend.band'),
        width: width - HORIZONTAL_INSET,
        plotHeight: PLOT_HEIGHT * scale,
        fontSize: TEXT_VARIANTS.small.fontSize * scale,
        formatter,
      }),
    [tshResults, doseChanges, tshBand, range, width, scale, formatter],
  );
}
