import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../constants/theme';
import { getChartColors, listChartShapes } from '../../domain/chart/chartShapes';
import { useTheme } from '../../hooks/useTheme';

const COMPONENTS_BY_TAG = { circle: Circle, path: Path, rect: Rect };

function ChartShape({ tag, attributes, text, isBold }) {
  if (tag === 'text') {
    return (
      <SvgText fontFamily={isBold ? FONTS.bold : FONTS.medium} {...attributes}>
        {text}
      </SvgText>
    );
  }
  const Shape = COMPONENTS_BY_TAG[tag];
  return <Shape {...attributes} />;
}

/** Draws `geometry` as one image, with `label` as its text equivalent. */
export const ChartSvg = memo(function ChartSvg({ geometry, label, getColors = getChartColors }) {
  const shapes = listChartShapes(geometry, getColors(useTheme()));
  return (
    <View accessible role="img" aria-label={label}>
      <Svg aria-hidden width={geometry.width} height={geometry.height}>
        {shapes.map((shape, index) => (
          <ChartShape key={index} {...shape} />
        ))}
      </Svg>
    </View>
  );
});
