import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '../../ui/Icon';
import { SearchField } from '../../ui/SearchField';
import { Sheet } from '../../ui/Sheet';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, radii } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { NoRegionMatch, RegionRow } from './RegionRow';
import { getRegionName, searchRegions, US_STATES } from './regions';

interface StateFieldProps {
  /** A postal code, or an empty string. */
  value: string;
  error: string | undefined;
  onChange: (code: string) => void;
}

export function StateField({ value, error, onChange }: StateFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [query, setQuery] = useState('');
  const states = searchRegions(US_STATES, query);
  const text = value ? getRegionName(US_STATES, value) : 'Choose a state';

  function openSheet(): void {
    Keyboard.dismiss();
    setQuery('');
    setIsOpen(true);
  }

  function selectState(code: string): void {
    onChange(code);
    setIsOpen(false);
  }

  return (
    <Column gap="xs">
      <Text variant="captionStrong">State</Text>
      <Touchable
        aria-label={`State: ${text}`}
        onPress={openSheet}
        style={[styles.field, Boolean(error) && styles.invalid]}
      >
        <Text color={value ? 'text' : 'textSecondary'} style={styles.value}>
          {text}
        </Text>
        <Icon name="chevron-down" color="textSecondary" />
      </Touchable>
      {error ? (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      ) : null}
      <Sheet title="Choose your state" isVisible={isOpen} onClose={() => setIsOpen(false)}>
        <SearchField label="Search states" value={query} onChangeText={setQuery} />
        <Column>
          {states.map(state => (
            <RegionRow
              key={state.code}
              region={state}
              isSelected={state.code === value}
              onSelect={selectState}
            />
          ))}
          {states.length === 0 && <NoRegionMatch query={query} />}
        </Column>
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: 50,
    paddingHorizontal: 14,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, fontSize: 16 },
});
