import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { colors, fonts, spacing } from '../ui/tokens';
import { Touchable } from '../ui/Touchable';
import type { TabRoutes } from './routes';

const TAB_ITEMS: Record<keyof TabRoutes, { label: string; icon: IconName }> = {
  Catalog: { label: 'Catalog', icon: 'storefront-outline' },
  QuickOrder: { label: 'Quick Order', icon: 'lightning-bolt-outline' },
  ColorMatch: { label: 'Color Match', icon: 'eyedropper-variant' },
  Clients: { label: 'Clients', icon: 'account-multiple-outline' },
  Account: { label: 'Account', icon: 'account-circle-outline' },
};

/** Sizes each tab to its label, because five equal tabs clip "Color Match" on a small phone. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => {
        const { label, icon } = TAB_ITEMS[route.name as keyof TabRoutes];
        const isSelected = index === state.index;
        const color = isSelected ? 'black' : 'gold';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => {
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              navigation.navigate(route.name);
            }}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]} />
            <Icon name={icon} size={24} color={color} />
            <Text variant="micro" color={color} maxFontSizeMultiplier={1.1} style={styles.label}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: {
    flexGrow: 1,
    minWidth: 48,
    minHeight: 54,
    alignItems: 'center',
    paddingBottom: spacing.xs,
  },
  indicator: { width: 24, height: 2, marginTop: -1, marginBottom: 7 },
  selectedIndicator: { backgroundColor: colors.black },
  label: { fontFamily: fonts.medium },
});
