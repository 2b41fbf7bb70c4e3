import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { ProgressBar } from '../../ui/ProgressBar';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { colors, radii, spacing } from '../../ui/tokens';
import { PhotoLabel } from './PhotoLabel';

const PHOTO_WIDTH = 264;
const PHOTO_HEIGHT = 340;
const GLOW_HEIGHT = 120;
const SWEEP_DURATION_MS = 1700;
const ZONE_LABELS = ['Roots', 'Mid-lengths', 'Ends'];

function ScanLine(): ReactElement {
  const offset = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: SWEEP_DURATION_MS, easing: Easing.inOut(Easing.quad) };
    offset.set(withRepeat(withTiming(PHOTO_HEIGHT, timing), -1, true));
  }, [offset]);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }));
  return (
    <Animated.View style={[styles.scanLine, animatedStyle]}>
      <Svg width={PHOTO_WIDTH} height={GLOW_HEIGHT}>
        <Defs>
          <LinearGradient id="glow" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={colors.goldOnBlack} stopOpacity={0} />
            <Stop offset={0.5} stopColor={colors.advice} stopOpacity={0.6} />
            <Stop offset={1} stopColor={colors.goldOnBlack} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width={PHOTO_WIDTH} height={GLOW_HEIGHT} fill="url(#glow)" />
        <Rect y={GLOW_HEIGHT / 2 - 1} width={PHOTO_WIDTH} height={2} fill={colors.surface} />
      </Svg>
    </Animated.View>
  );
}

interface AnalyzingStateProps {
  photoUri: string;
  uploadFraction: number;
}

export function AnalyzingState({ photoUri, uploadFraction }: AnalyzingStateProps): ReactElement {
  const isUploading = uploadFraction < 1;
  return (
    <ScrollContent contentContainerStyle={styles.content}>
      <View aria-hidden style={styles.frame}>
        <View style={styles.photo}>
          <Thumbnail url={photoUri} width="100%" height="100%" radius={0} />
          <ScanLine />
          <View style={StyleSheet.absoluteFill}>
            {ZONE_LABELS.map((label, index) => (
              <View key={label} style={[styles.zone, index > 0 && styles.zoneDivider]}>
                <PhotoLabel label={label} />
              </View>
            ))}
          </View>
        </View>
      </View>
      <Column gap="sm" aria-live="polite" style={styles.status}>
        <Text role="heading" variant="title" isCentered>
          {isUploading ? 'Sending your photo' : 'Reading the color'}
        </Text>
        {isUploading ? (
          <ProgressBar fraction={uploadFraction} accessibilityLabel="Photo upload" />
        ) : (
          <Text color="textSecondary" isCentered>
            Comparing level, tone and blend with every shade we make.
          </Text>
        )}
      </Column>
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center', gap: spacing.xl },
  frame: {
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.adviceBorder,
    borderRadius: radii.panel + spacing.sm,
    backgroundColor: colors.advice,
  },
  photo: {
    width: PHOTO_WIDTH,
    height: PHOTO_HEIGHT,
    borderRadius: radii.panel,
    overflow: 'hidden',
  },
  scanLine: { position: 'absolute', top: -GLOW_HEIGHT / 2 },
  zone: { flex: 1, alignItems: 'flex-start', padding: spacing.md },
  zoneDivider: { borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.surface },
  // The minimum height keeps the photo still when the progress bar becomes text.
  status: { width: PHOTO_WIDTH + spacing.lg, minHeight: 110 },
});
