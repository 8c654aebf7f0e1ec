import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect, Text } from 'react-native-svg';
import { colors } from '../../theme/colors';
import { typography } from '../../theme/typography';

const BODY =
  'M26 0C12 40 16 80 40 110C52 126 56 140 56 156H178C190 146 214 132 214 98C214 62 196 36 200 0z';
const SPINE = 'M182 4C180 30 200 52 195 80C193 94 186 104 177 108';
const BOWEL = 'M164 8C178 44 172 74 160 96C154 108 150 120 149 138';
const WOMB =
  'M84 38C90 22 118 24 134 44C142 54 144 64 138 72C130 74 124 62 112 56C100 52 80 52 84 38z';
const BLADDER =
  'M68 72C72 56 104 56 112 70C118 82 106 94 96 98C84 94 66 86 68 72z';
const GAUGE_REST_Y = 100;

const sling = (rise: number): string => `M60 112Q118 ${150 - 2 * rise} 177 109`;

/** The pelvis from the side, her front to the left, with the gauge beside it. `effort` runs from −1, a push, to 1, a lift. */
export function FloorPicture({ effort }: { effort: number }): ReactNode {
  const rise = effort * 13;
  const color = effort < 0 ? colors.bad : colors.good;
  const fillHeight = Math.abs(effort) * (effort < 0 ? 36 : 66);
  return (
    <View style={styles.picture}>
      <Svg
        aria-hidden
        width="100%"
        height="100%"
        viewBox="0 0 256 184"
        fill="none"
        strokeLinecap="round"
      >
        <Path d={BODY} fill={colors.raised} />
        <Path d={SPINE} stroke={colors.firmLine} strokeWidth={9} />
        <Path d={BOWEL} stroke={colors.line} strokeWidth={12} />
        <Ellipse
          cx={55}
          cy={101}
          rx={7}
          ry={13}
          fill={colors.firmLine}
          transform="rotate(-28 55 101)"
        />
        <G transform={`translate(0 ${-rise * 0.7})`}>
          <Path d={WOMB} fill={colors.line} />
          <Path
            d="M96 96Q97 120 90 142"
            stroke={colors.accent}
            strokeWidth={3}
          />
          <Path d={BLADDER} fill={colors.accent} />
        </G>
        <Path
          d={sling(0)}
          stroke={colors.faintText}
          strokeDasharray="1 5"
          strokeWidth={1.5}
        />
        <Path d={sling(rise)} stroke={color} strokeWidth={8} />
        <Path
          d="M116 142L134 90"
          stroke={colors.info}
          strokeWidth={12}
          transform={`translate(0 ${-rise * 0.7}) rotate(${-effort * 9} 116 142)`}
        />
        <Path
          d={`M44 42L72 ${68 - rise * 0.7}M48 162L70 ${123 - rise * 0.35}M146 163L123 ${146 - rise * 0.7}`}
          stroke={colors.faintText}
        />
        <G
          fill={colors.text}
          fontFamily={typography.tag.fontFamily}
          fontSize={typography.tag.fontSize}
        >
          <Text x={2} y={36}>
            Bladder
          </Text>
          <Text x={2} y={178}>
            Pelvic floor
          </Text>
          <Text x={132} y={178}>
            Trainer
          </Text>
          <Text x={256} y={178} textAnchor="end">
            Gauge
          </Text>
        </G>
        <Rect
          x={226}
          y={8}
          width={28}
          height={146}
          rx={10}
          fill={colors.line}
        />
        <Rect
          x={226}
          y={GAUGE_REST_Y - (effort > 0 ? fillHeight : 0)}
          width={28}
          height={fillHeight}
          fill={color}
        />
        <Rect
          x={226}
          y={GAUGE_REST_Y - 1.5}
          width={28}
          height={3}
          fill={colors.text}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: '100%',
    maxWidth: 290,
    aspectRatio: 256 / 184,
    alignSelf: 'center',
  },
});
