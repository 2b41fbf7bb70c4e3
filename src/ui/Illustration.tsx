import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Icon, type IconName } from './Icon';
import { colors, radii } from './tokens';

const SIZE = 144;
const STRAND_COUNT = 17;

const STRANDS = Array.from({ length: STRAND_COUNT }, (_, index) => {
  const offset = index - (STRAND_COUNT - 1) / 2;
  const rootX = 68 + offset * 3;
  const endX = 66 + offset * 3.9;
  const endY = 120 - Math.abs(offset) * 1.6 - (index % 3) * 2;
  return {
    path: `M${rootX} 30 C${rootX} 52 ${endX + 11} 60 ${endX + 6} 78 S${endX - 9} 100 ${endX} ${endY}`,
    color: index % 3 === 0 ? colors.gold : colors.goldOnBlack,
  };
});

/** A weft drawn in gold, with a badge for the subject of an empty or error state. */
export function Illustration({ icon }: { icon: IconName }): ReactElement {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={SIZE} height={SIZE}>
        <Circle cx={SIZE / 2} cy={SIZE / 2} r={SIZE / 2} fill={colors.imageWell} />
        {STRANDS.map(({ path, color }) => (
          <Path
            key={path}
            d={path}
            stroke={color}
            strokeWidth={1.5}
            strokeLinecap="round"
            fill="none"
          />
        ))}
        <Path d="M42 29 H94" stroke={colors.black} strokeWidth={4} strokeLinecap="round" />
      </Svg>
      <View style={styles.badge}>
        <Icon name={icon} size={26} color="goldOnBlack" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { width: SIZE, height: SIZE, alignSelf: 'center' },
  badge: {
    position: 'absolute',
    right: -6,
    bottom: -2,
    width: 60,
    height: 60,
    borderRadius: radii.pill,
    borderWidth: 4,
    borderColor: colors.surface,
    backgroundColor: colors.black,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
