import Svg, { Path, Rect } from 'react-native-svg';

import { useTheme } from '../context/ThemeContext';
import { BRAND_MARK } from '../theme/brand';

export function BrandMark({ size }) {
  const { colors } = useTheme();
  const { viewBoxSize, cornerRadius, strokeWidth, path } = BRAND_MARK;
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${viewBoxSize} ${viewBoxSize}`}>
      <Rect width={viewBoxSize} height={viewBoxSize} rx={cornerRadius} fill={colors.primary} />
      <Path
        d={path}
        fill="none"
        stroke={colors.onPrimary}
        strokeWidth={strokeWidth}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}
