import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { layout } from './layout';
import { useColors } from './theme';

const STROKE = 3;

/** The app's sign: the four corner marks of a capture frame, around anything. */
export function Viewfinder({
  side,
  children,
}: {
  side: number;
  children: ReactNode;
}): ReactElement {
  const arm = Math.min(side / 4, 36);
  const bend = arm * 0.6;
  const corner = `M${STROKE} ${arm}V${bend}Q${STROKE} ${STROKE} ${bend} ${STROKE}H${arm}`;
  const { accent } = useColors();
  return (
    <View aria-hidden style={[layout.centered, { width: side, height: side }]}>
      <Svg width={side} height={side} style={StyleSheet.absoluteFill}>
        {[0, 90, 180, 270].map((turn) => (
          <Path
            key={turn}
            d={corner}
            transform={`rotate(${turn} ${side / 2} ${side / 2})`}
            stroke={accent}
            strokeWidth={STROKE}
            strokeLinecap="round"
            fill="none"
          />
        ))}
      </Svg>
      {children}
    </View>
  );
}
