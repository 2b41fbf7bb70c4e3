import { Children, type PropsWithChildren, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';
import { colors, radii, spacing } from './tokens';
import { Touchable } from './Touchable';

export function SectionLabel({ label }: { label: string }): ReactElement {
  return (
    <Text role="heading" variant="overline" color="gold">
      {label}
    </Text>
  );
}

/** An outlined group of `ListRow`s with dividers between them. */
export function ListGroup({
  label,
  children,
}: PropsWithChildren<{ label?: string }>): ReactElement {
  return (
    <Column gap="sm">
      {label ? <SectionLabel label={label} /> : null}
      <View style={styles.group}>
        {Children.toArray(children).map((child, index) => (
          <View key={index} style={index > 0 && styles.divider}>
            {child}
          </View>
        ))}
      </View>
    </Column>
  );
}

interface ListRowProps {
  title: string;
  description?: string;
  icon?: IconName;
  isDestructive?: boolean;
  trailing?: ReactNode;
  /** Makes the row a button, with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  title,
  description,
  icon,
  isDestructive,
  trailing,
  onPress,
}: ListRowProps): ReactElement {
  const content = (
    <>
      {icon && <IconTile icon={icon} size={36} />}
      <Column isFlexible>
        <Text variant="bodyMedium" color={isDestructive ? 'danger' : 'text'}>
          {title}
        </Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </Column>
      {trailing}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      {content}
      <Icon name="chevron-right" color="textSecondary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
  divider: { borderTopWidth: 1, borderColor: colors.border },
  row: {
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
});
