import { useState } from 'react';
import { View } from 'react-native';
import { useFormatter } from '../../context/AppContext';
import { findNearestPoint } from '../../domain/chart/findNearestPoint';
import { Text } from '../common/Text';
import { ChartLegend } from './ChartLegend';
import { ChartPointButton } from './ChartPointButton';
import { ChartSvg } from './ChartSvg';
import { describeChart } from './describeChart';
import { PointDetails } from './PointDetails';
import { useChartGeometry } from './useChartGeometry';

export function TshChart({ tshResults, doseChanges, tshBand, range }) {
  const formatter = useFormatter();
  const chartData = { tshResults, doseChanges, tshBand, range };
  const geometry = useChartGeometry(chartData);
  const [selectedId, setSelectedId] = useState(null);

  const { points } = geometry;
  const selectedIndex = points.findIndex(({ labResult }) => labResult.id === selectedId);

  function toggleNearestPoint(position) {
    const { id } = findNearestPoint(points, position).labResult;
    setSelectedId(id === selectedId ? null : id);
  }

  return (
    <>
      <View>
        <ChartSvg geometry={geometry} label={describeChart(chartData, formatter)} />
        {points.map((point, index) => (
          <ChartPointButton
            key={point.labResult.id}
            point={point}
            isSelected={index === selectedIndex}
            onPressAt={toggleNearestPoint}
          />
        ))}
      </View>
      <ChartLegend geometry={geometry} tshBand={tshBand} />
      {selectedIndex === -1 ? (
        <Text variant="small" color="textMuted" isCentered>
          {formatter.t('insights.trend.hint')}
        </Text>
      ) : (
        <PointDetails
          points={points}
          index={selectedIndex}
          tshBand={tshBand}
          onSelect={({ labResult }) => setSelectedId(labResult.id)}
        />
      )}
    </>
  );
}
