import Svg, { G, Path } from 'react-native-svg';
import { LOGO_PATHS } from '../../constants/logo';
import { useColor } from '../../hooks/useTheme';

export function Logo({ size, color = 'primary' }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <G fill={useColor(color)}>
        {LOGO_PATHS.map(({ pathData, opacity }) => (
          <Path key={pathData} d={pathData} opacity={opacity} />
        ))}
      </G>
    </Svg>
  );
}
