import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { colors } from './tokens';

interface IconTileProps {
  icon: IconName;
  size?: number;
}

/** A gold icon on a cream tile. */
export function IconTile({ icon, size = 40 }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={icon} size={Math.round(size * 0.52)} color="gold" />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { backgroundColor: colors.imageWell, alignItems: 'center', justifyContent: 'center' },
});
