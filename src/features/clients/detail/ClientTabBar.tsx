import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Text } from '../../../ui/Text';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../../ui/tokens';
import { Touchable } from '../../../ui/Touchable';

const TABS = [
  { tab: 'contact', label: 'Contact' },
  { tab: 'formulas', label: 'Formulas' },
  { tab: 'notes', label: 'Notes' },
  { tab: 'shades', label: 'Shades' },
  { tab: 'visits', label: 'Visits' },
] as const;
export type ClientTab = (typeof TABS)[number]['tab'];

interface ClientTabBarProps {
  selectedTab: ClientTab;
  onSelect: (tab: ClientTab) => void;
}

export function ClientTabBar({ selectedTab, onSelect }: ClientTabBarProps): ReactElement {
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.tabs}
    >
      {TABS.map(({ tab, label }) => {
        const isSelected = tab === selectedTab;
        return (
          <Touchable
            key={tab}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onSelect(tab)}
            style={[styles.tab, isSelected && styles.selected]}
          >
            <Text
              variant={isSelected ? 'captionStrong' : 'captionMedium'}
              color={isSelected ? 'text' : 'textSecondary'}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, borderBottomWidth: 1, borderColor: colors.border },
  tabs: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm },
  tab: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.black },
  label: { fontSize: 14 },
});
