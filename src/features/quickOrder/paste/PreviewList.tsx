import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { formatCount } from '../../../../contracts/format';
import { getItemImageUrl, getItemOptions, getItemTitle } from '../../../core/catalog/Catalog';
import { StockLabel } from '../../../core/lines/StockLabel';
import { SectionLabel } from '../../../ui/ListGroup';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { Thumbnail } from '../../../ui/Thumbnail';
import { colors, spacing } from '../../../ui/tokens';
import type { Addition, OrderListPreview } from './previewOrderList';

type PreviewEntry =
  | { type: 'label'; label: string }
  | { type: 'addition'; addition: Addition }
  | { type: 'error' | 'heading'; lineNumber: number; message: string };

function createGroup(label: string, entries: PreviewEntry[]): PreviewEntry[] {
  return entries.length > 0 ? [{ type: 'label', label }, ...entries] : [];
}

/** Errors come first, so that a long list cannot hide them. */
function createEntries({ additions, errors, headings }: OrderListPreview): PreviewEntry[] {
  return [
    ...createGroup(
      `${formatCount(errors.length, 'line')} won’t be added`,
      errors.map(error => ({ type: 'error', ...error })),
    ),
    ...createGroup(
      `${formatCount(additions.length, 'item')} to add`,
      additions.map(addition => ({ type: 'addition', addition })),
    ),
    ...createGroup(
      'Read as headings',
      headings.map(({ lineNumber, text }) => ({ type: 'heading', lineNumber, message: text })),
    ),
  ];
}

function AdditionRow({ item, quantity, draftQuantity }: Addition): ReactElement {
  return (
    <Row accessible gap="md" style={styles.row}>
      <Thumbnail url={getItemImageUrl(item)} />
      <Column isFlexible>
        <Text variant="bodyStrong">{getItemTitle(item)}</Text>
        <Text variant="caption" color="textSecondary">
          {getItemOptions(item)} · {item.variant.sku}
        </Text>
        {draftQuantity > 0 && (
          <Text variant="caption" color="warning">
            Adds to the {draftQuantity} you already have
          </Text>
        )}
      </Column>
      <Column style={styles.quantity}>
        <Text variant="bodyStrong" isNumeric>
          × {quantity}
        </Text>
        <StockLabel variant={item.variant} quantity={draftQuantity + quantity} />
      </Column>
    </Row>
  );
}

function renderEntry({ item: entry }: { item: PreviewEntry }): ReactElement {
  if (entry.type === 'label') {
    return (
      <View style={styles.label}>
        <SectionLabel label={entry.label} />
      </View>
    );
  }
  if (entry.type === 'addition') {
    return <AdditionRow {...entry.addition} />;
  }
  const isError = entry.type === 'error';
  return (
    <Row accessible gap="md" style={[styles.row, styles.messageRow]}>
      <Text variant="captionStrong" color={isError ? 'danger' : 'textSecondary'} isNumeric>
        Line {entry.lineNumber}
      </Text>
      <Text
        variant="caption"
        color={isError ? 'text' : 'textSecondary'}
        numberOfLines={isError ? undefined : 2}
        style={styles.message}
      >
        {entry.message}
      </Text>
    </Row>
  );
}

export function PreviewList({ preview }: { preview: OrderListPreview }): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      data={createEntries(preview)}
      getItemType={entry => entry.type}
      renderItem={renderEntry}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  label: { paddingTop: spacing.lg, paddingBottom: spacing.sm },
  row: { paddingVertical: 10, borderTopWidth: 1, borderColor: colors.border },
  messageRow: { alignItems: 'flex-start' },
  message: { flex: 1 },
  quantity: { alignItems: 'flex-end' },
});
