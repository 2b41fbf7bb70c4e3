import { useEffect, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Column, Row } from './Stack';
import { colors, radii, spacing } from './tokens';

/** Pulses the `SkeletonBlock`s inside it, and announces them as one loading indicator. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [opacity]);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.skeleton, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = radii.swatch,
}: SkeletonBlockProps): ReactElement {
  return <View style={[styles.block, { width, height, borderRadius: radius }]} />;
}

/** The skeleton of a list whose rows have a thumbnail and two lines of text. */
export function ListSkeleton({ rowCount = 7 }: { rowCount?: number }): ReactElement {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_, index) => (
        <Row key={index} gap="md">
          <SkeletonBlock width={48} height={56} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="62%" height={14} />
            <SkeletonBlock width="38%" height={12} />
          </Column>
        </Row>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { flex: 1, padding: spacing.lg, gap: spacing.lg, overflow: 'hidden' },
  block: { backgroundColor: colors.imageWell },
});
