import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { AppText } from '../../components/AppText';
import { colors } from '../../theme/colors';

const REST_SAG = 100;
const TRAVEL = 30;

const sling = (sag: number): string => `M26 76Q60 ${sag} 94 76`;

interface Props {
  /** From 0, at rest, to 1, the full movement. */
  effort: number;
  direction: 'up' | 'down';
  caption: string;
}

/** The pelvis as a bowl, with the muscles as a sling across its base. */
export function FloorPicture({ effort, direction, caption }: Props): ReactNode {
  const [sign, color] =
    direction === 'up' ? [-1, colors.good] : [1, colors.bad];
  const sag = REST_SAG + sign * effort * TRAVEL;
  const centre = (76 + sag) / 2 - 21;
  return (
    <View style={styles.picture}>
      <Svg
        aria-hidden
        width="100%"
        height={112}
        viewBox="0 8 120 104"
        fill="none"
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path
          d="M8 16C6 44 14 64 26 76M112 16C114 44 106 64 94 76"
          stroke={colors.firmLine}
          strokeWidth={7}
        />
        <Path
          d={sling(REST_SAG)}
          stroke={colors.faintText}
          strokeDasharray="1 5"
          strokeWidth={1.5}
        />
        <Circle cx={60} cy={centre} r={17} fill={colors.line} />
        <Path d={sling(sag)} stroke={color} strokeWidth={5} />
        <Path
          d={`M60 ${centre - sign * 8}v${sign * 16}m-6 ${-sign * 6}l6 ${sign * 6}l6 ${-sign * 6}`}
          stroke={color}
          strokeWidth={2.5}
          opacity={effort}
        />
      </Svg>
      <AppText variant="tag" centered>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: { flexGrow: 1, flexBasis: '40%' },
});
