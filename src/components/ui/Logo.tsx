import type { ReactElement } from 'react';
import { Circle, Path, Rect, Svg } from 'react-native-svg';

/** A pocket with a note and a coin. It is white, so it belongs on the header gradient. */
export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 96 96" aria-hidden>
      <Rect
        x={27}
        y={12}
        width={27}
        height={38}
        rx={5}
        fill="#BBF7D0"
        transform="rotate(-10 40 31)"
      />
      <Circle cx={61} cy={33} r={13} fill="#FBBF24" />
      <Path
        d="M18 40a4 4 0 0 1 4-4h52a4 4 0 0 1 4 4v18c0 14-14 22-30 28-16-6-30-14-30-28z"
        fill="#FFFFFF"
      />
      <Path
        d="M27 47h42"
        stroke="#15803D"
        strokeWidth={3}
        strokeLinecap="round"
        strokeDasharray="5 7.3"
      />
    </Svg>
  );
}
