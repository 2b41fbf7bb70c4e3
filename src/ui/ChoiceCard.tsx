import type { ReactElement, ReactNode } from 'react';
import { TouchableCard } from './Card';
import { Icon } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

const ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface ChoiceCardProps {
  title: string;
  description?: string;
  role?: keyof typeof ICONS;
  isSelected: boolean;
  onPress: () => void;
  trailing?: ReactNode;
}

export function ChoiceCard({
  title,
  description,
  role = 'radio',
  isSelected,
  onPress,
  trailing,
}: ChoiceCardProps): ReactElement {
  return (
    <TouchableCard
      role={role}
      aria-checked={isSelected}
      tone={isSelected ? 'selected' : 'outlined'}
      onPress={() => onPress()}
    >
      <Row gap="md">
        <Icon
          name={ICONS[role][isSelected ? 'selected' : 'unselected']}
          size={24}
          color={isSelected ? 'black' : 'textSecondary'}
        />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          {description ? (
            <Text variant="caption" color="textSecondary">
              {description}
            </Text>
          ) : null}
        </Column>
        {trailing}
      </Row>
    </TouchableCard>
  );
}
