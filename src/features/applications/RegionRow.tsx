import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import type { Region } from './regions';

interface RegionRowProps {
  region: Region;
  isSelected: boolean;
  onSelect: (code: string) => void;
}

export function RegionRow({ region, isSelected, onSelect }: RegionRowProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={region.name}
      aria-checked={isSelected}
      onPress={() => onSelect(region.code)}
      style={styles.row}
    >
      <Text variant={isSelected ? 'bodyStrong' : 'body'} style={styles.name}>
        {region.name}
      </Text>
      {isSelected && <Icon name="check-circle" color="black" />}
    </Touchable>
  );
}

export function NoRegionMatch({ query }: { query: string }): ReactElement {
  return (
    <Text color="textSecondary" isCentered style={styles.noMatch}>
      Nothing matches “{query.trim()}”. Check the spelling and try again.
    </Text>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    paddingHorizontal: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  name: { flex: 1 },
  noMatch: { padding: spacing.xl },
});
