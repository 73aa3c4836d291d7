import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { usePalette } from '@/components/kit';

/** The lorry of the app's icon (assets/mark.svg), whose body is a ruled book. */
export function Mark({ width }: { width: number }): ReactNode {
  const { marigold, ink, ground } = usePalette();
  return (
    <Svg aria-hidden width={width} height={width * 0.75} viewBox="30 37 48 36">
      <Path
        fill={marigold}
        fillRule="evenodd"
        d="M33 37h23a3 3 0 0 1 3 3v23H30V40a3 3 0 0 1 3-3zm3 7v3h17v-3zm0 7v3h11v-3zM61 45h9l8 9v9H61zm4 3.5V54h8.5l-5-5.5z"
      />
      <G fill={ink} stroke={ground} strokeWidth={2.5}>
        <Circle cx={40} cy={66} r={6} />
        <Circle cx={69} cy={66} r={6} />
      </G>
    </Svg>
  );
}
