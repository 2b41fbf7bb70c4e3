import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '../../ui/Button';
import { Intro } from '../../ui/Intro';
import { SearchField } from '../../ui/SearchField';
import { Column } from '../../ui/Stack';
import { spacing } from '../../ui/tokens';
import { NoRegionMatch, RegionRow } from './RegionRow';
import { COUNTRIES, getRegionName, searchRegions } from './regions';
import { StepScreen, type StepProps } from './StepScreen';

export function CountryStep({ draft }: StepProps): ReactElement {
  const { answerStore } = draft;
  const selectedCode = useStore(answerStore, ({ country }) => country);
  const [query, setQuery] = useState('');

  function selectCountry(country: string): void {
    Keyboard.dismiss();
    answerStore.setState({ country });
  }

  return (
    <StepScreen
      draft={draft}
      footer={
        <Button
          label={
            selectedCode ? `Continue with ${getRegionName(COUNTRIES, selectedCode)}` : 'Continue'
          }
          isDisabled={selectedCode === null}
          onPress={() => answerStore.setState({ step: 'details' })}
        />
      }
    >
      <Column gap="md" style={styles.header}>
        <Intro title="Where are you based?" />
        <SearchField label="Search countries" value={query} onChangeText={setQuery} />
      </Column>
      <FlashList
        data={searchRegions(COUNTRIES, query)}
        extraData={selectedCode}
        keyExtractor={({ code }) => code}
        renderItem={({ item }) => (
          <RegionRow
            region={item}
            isSelected={item.code === selectedCode}
            onSelect={selectCountry}
          />
        )}
        ListEmptyComponent={<NoRegionMatch query={query} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={styles.list}
      />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  header: { padding: spacing.lg, paddingBottom: spacing.xs },
  list: { paddingHorizontal: spacing.lg },
});
