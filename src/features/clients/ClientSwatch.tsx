import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { colors, radii } from '../../ui/tokens';
import type { ClientSummary } from './clientSummary';

interface ClientSwatchProps {
  summary: ClientSummary;
  size?: number;
}

/** A disc with the client's shade, or with their initial when they have none. */
export function ClientSwatch({ summary, size = 48 }: ClientSwatchProps): ReactElement {
  if (summary.swatchUrl) {
    return <Thumbnail url={summary.swatchUrl} width={size} height={size} radius={radii.pill} />;
  }
  const [initial] = summary.profile.client.name.toUpperCase();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <Text variant="subtitle" color="warning" maxFontSizeMultiplier={1}>
        {initial}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    borderRadius: radii.pill,
    backgroundColor: colors.imageWell,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
