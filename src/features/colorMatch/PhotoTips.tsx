import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import daylightImage from '../../assets/images/tip-daylight.jpg';
import fillFrameImage from '../../assets/images/tip-fill-frame.jpg';
import rootsImage from '../../assets/images/tip-roots-top.jpg';
import { SectionLabel } from '../../ui/ListGroup';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/tokens';

const TIPS = [
  { image: daylightImage, label: 'Use daylight', detail: 'No flash' },
  { image: fillFrameImage, label: 'Fill the frame', detail: 'Only hair' },
  { image: rootsImage, label: 'Roots on top', detail: 'Ends below' },
];

export function PhotoTips(): ReactElement {
  return (
    <Column gap="sm">
      <SectionLabel label="For a true match" />
      <Row gap="sm" style={styles.tips}>
        {TIPS.map(({ image, label, detail }) => (
          <Column key={label} gap="sm" isFlexible>
            <View aria-hidden style={styles.well}>
              <Image source={image} resizeMode="cover" style={styles.image} />
            </View>
            <Column>
              <Text variant="captionStrong">{label}</Text>
              <Text variant="caption" color="textSecondary">
                {detail}
              </Text>
            </Column>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  tips: { alignItems: 'flex-start' },
  well: {
    aspectRatio: 5 / 6,
    borderRadius: radii.control,
    backgroundColor: colors.imageWell,
    overflow: 'hidden',
  },
  image: { width: '100%', height: '100%' },
});
