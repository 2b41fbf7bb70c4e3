import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { LineChange } from '../../../contracts/checkout';
import { formatMoney } from '../../../contracts/format';
import type { LabeledLine } from '../../../contracts/lines';
import { getItemImageUrl } from '../../core/catalog/Catalog';
import { useCatalog } from '../../core/catalog/useCatalog';
import { useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Intro } from '../../ui/Intro';
import { Column, Row } from '../../ui/Stack';
import { Tag, type TagTone } from '../../ui/Tag';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { colors, spacing } from '../../ui/tokens';
import { CheckoutFrame } from './CheckoutFrame';
import { getLineStore, SOURCE_NAMES, type CheckoutSource } from './checkoutSource';

interface ChangeDescription {
  tag: string;
  tone: TagTone;
  detail: string;
}

function describeChange(change: LineChange, line: LabeledLine): ChangeDescription {
  if (change.kind === 'price') {
    const { expectedUnitAmount, unitAmount, currency } = change;
    const detail = `Was ${formatMoney(expectedUnitAmount, currency)}, now ${formatMoney(unitAmount, currency)} each`;
    return unitAmount > expectedUnitAmount
      ? { tag: 'Price up', tone: 'warning', detail }
      : { tag: 'Price down', tone: 'success', detail };
  }
  const { availableQuantity } = change;
  return availableQuantity === 0
    ? { tag: 'Sold out', tone: 'danger', detail: 'Will be removed' }
    : {
        tag: `Only ${availableQuantity} left`,
        tone: 'warning',
        detail: `You’ll get ${availableQuantity} instead of ${line.quantity}`,
      };
}

interface ChangeRowProps {
  change: LineChange;
  line: LabeledLine;
  imageUrl: string | undefined;
}

function ChangeRow({ change, line, imageUrl }: ChangeRowProps): ReactElement {
  const { tag, tone, detail } = describeChange(change, line);
  return (
    <Row accessible gap="md" style={styles.row}>
      <Thumbnail url={imageUrl} width={56} height={68} />
      <Column isFlexible gap="xs">
        <Tag label={tag} tone={tone} />
        <Column>
          <Text variant="bodyStrong">{line.label}</Text>
          <Text variant="caption" color="textSecondary">
            {detail}
          </Text>
        </Column>
      </Column>
    </Row>
  );
}

interface ChangeReviewProps {
  source: CheckoutSource;
  changes: LineChange[];
  onAccept: () => void;
}

/** Lists the price or stock changes since the user last looked. */
export function ChangeReview({ source, changes, onAccept }: ChangeReviewProps): ReactElement {
  const navigation = useNavigation();
  const { lines } = getLineStore(useAccount(), source).getState();
  const { data: catalog } = useCatalog();
  const rows = changes.flatMap(change => {
    const line = lines.get(change.variantId);
    const item = catalog?.itemsByVariantId.get(change.variantId);
    return line ? [{ change, line, imageUrl: item && getItemImageUrl(item) }] : [];
  });
  const hasStockChange = changes.some(change => change.kind === 'stock');
  return (
    <CheckoutFrame
      footer={
        <>
          <Button label="Accept and continue" onPress={onAccept} />
          <Button
            label={`Back to ${SOURCE_NAMES[source]}`}
            variant="link"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <FlashList
        data={rows}
        keyExtractor={row => row.change.variantId}
        renderItem={({ item }) => <ChangeRow {...item} />}
        tabIndex={0}
        contentContainerStyle={styles.content}
        ListHeaderComponentStyle={styles.header}
        ListHeaderComponent={
          <Intro
            title={hasStockChange ? 'Stock has changed' : 'Prices have changed'}
            message="Here’s what’s different since you last looked. You haven’t been charged."
          />
        }
      />
    </CheckoutFrame>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  header: { paddingBottom: spacing.lg },
  row: { paddingVertical: spacing.md, borderTopWidth: 1, borderColor: colors.border },
});
