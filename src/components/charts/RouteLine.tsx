import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { projectRoute } from '@/src/features/charts/routeProjection';
import type { RouteShape } from '@/src/types/analysis';
import type { Size } from '@/src/types/geometry';

type RouteLineProps = {
  route: RouteShape;
  size: Size;
  color: string;
  strokeWidth?: number;
};

/** The plain route, as large as fits in `size`. It is decorative: the caller supplies any label. */
export function RouteLine({ route, size, color, strokeWidth = 2 }: RouteLineProps) {
  const { path } = projectRoute(route, size, strokeWidth);

  return (
    <View aria-hidden style={size}>
      <Svg {...size} viewBox={`0 0 ${size.width} ${size.height}`}>
        <Path
          d={path}
          fill="none"
          stroke={color}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
