import { range } from 'd3-array';
import { arc } from 'd3-shape';
import Svg, { Path } from 'react-native-svg';

const SEGMENT_DEGREES = 15;
/** Each segment extends under the next one, so that no seam shows between them. */
const OVERLAP_DEGREES = 2;
const RADIUS = 50;

const toRadians = (degrees: number) => (degrees * Math.PI) / 180;

const SEGMENTS = range(0, 360, SEGMENT_DEGREES).map((hue) => ({
  fill: `hsl(${hue}, 95%, 56%)`,
  d:
    arc()({
      innerRadius: 0,
      outerRadius: RADIUS,
      startAngle: toRadians(hue),
      endAngle: toRadians(hue + SEGMENT_DEGREES + OVERLAP_DEGREES),
    }) ?? '',
}));

export function HueWheel({ size }: { size: number }) {
  return (
    <Svg width={size} height={size} viewBox={`${-RADIUS} ${-RADIUS} ${2 * RADIUS} ${2 * RADIUS}`}>
      {SEGMENTS.map(({ fill, d }) => (
        <Path key={fill} fill={fill} d={d} />
      ))}
    </Svg>
  );
}
