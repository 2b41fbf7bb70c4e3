import { FlashList } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { useController, type Control } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import type { TemplateContent } from '../../../contracts/templates';
import { useCatalog } from '../../core/catalog/useCatalog';
import { FormField } from '../../ui/FormField';
import { SectionLabel } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { Column } from '../../ui/Stack';
import { spacing } from '../../ui/tokens';
import { describeLines } from './describeLines';
import { TemplateLineRow } from './TemplateLineRow';

interface TemplateFormProps {
  control: Control<TemplateContent>;
  notices?: ReactNode;
}

export function TemplateForm({ control, notices }: TemplateFormProps): ReactElement {
  const { data: catalog } = useCatalog();
  const { field, fieldState } = useController({ control, name: 'lines' });
  const lines = field.value;

  function setQuantity(variantId: string, quantity: number): void {
    field.onChange(
      lines.map(line => (line.variantId === variantId ? { ...line, quantity } : line)),
    );
  }

  return (
    <FlashList
      data={lines}
      keyExtractor={line => line.variantId}
      renderItem={({ item }) => (
        <TemplateLineRow
          line={item}
          catalog={catalog}
          onQuantityChange={quantity => setQuantity(item.variantId, quantity)}
        />
      )}
      ListHeaderComponent={
        <Column gap="lg" style={styles.header}>
          <FormField
            control={control}
            name="name"
            label="Template name"
            placeholder="For example, Monthly restock"
            enterKeyHint="done"
          />
          {notices}
          {fieldState.error?.message && <Notice tone="danger" message={fieldState.error.message} />}
          <SectionLabel label={describeLines(lines)} />
        </Column>
      }
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg },
  header: { paddingVertical: spacing.sm },
});
