import { useState, type ReactElement } from 'react';
import { MAX_VISIT_LINE_COUNT } from '../../../../contracts/clients';
import { MAX_LINE_QUANTITY, type LabeledLine } from '../../../../contracts/lines';
import { getItemImageUrl } from '../../../core/catalog/Catalog';
import { useCatalog } from '../../../core/catalog/useCatalog';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { Column, Row } from '../../../ui/Stack';
import { Stepper } from '../../../ui/Stepper';
import { Text } from '../../../ui/Text';
import { Thumbnail } from '../../../ui/Thumbnail';
import { HairPicker } from './HairPicker';

interface HairFieldProps {
  lines: LabeledLine[];
  lastInstallLines: LabeledLine[] | undefined;
  onChange: (lines: LabeledLine[]) => void;
}

/** The variants used at a visit, with their pack counts. */
export function HairField({ lines, lastInstallLines, onChange }: HairFieldProps): ReactElement {
  const { data: catalog } = useCatalog();
  const [isPicking, setIsPicking] = useState(false);

  function setQuantity(variantId: string, quantity: number): void {
    onChange(lines.map(line => (line.variantId === variantId ? { ...line, quantity } : line)));
  }

  function addLine(addedLine: LabeledLine): void {
    setIsPicking(false);
    const line = lines.find(({ variantId }) => variantId === addedLine.variantId);
    if (line) {
      setQuantity(line.variantId, Math.min(line.quantity + addedLine.quantity, MAX_LINE_QUANTITY));
    } else {
      onChange([...lines, addedLine]);
    }
  }

  return (
    <Column gap="sm">
      <Text variant="captionStrong">Hair used</Text>
      {lines.map(line => {
        const item = catalog?.itemsByVariantId.get(line.variantId);
        return (
          <Card key={line.variantId}>
            <Row gap="md">
              <Thumbnail url={item && getItemImageUrl(item)} width={56} height={68} />
              <Column gap="xs" isFlexible>
                <Text variant="captionStrong">{line.label}</Text>
                <Row>
                  <Stepper
                    itemLabel={line.label}
                    value={line.quantity}
                    min={1}
                    onChange={quantity => setQuantity(line.variantId, quantity)}
                  />
                  <Column isFlexible />
                  <IconButton
                    icon="trash-can-outline"
                    accessibilityLabel={`Remove ${line.label}`}
                    color="textSecondary"
                    onPress={() => onChange(lines.filter(other => other !== line))}
                  />
                </Row>
              </Column>
            </Row>
          </Card>
        );
      })}
      {lines.length < MAX_VISIT_LINE_COUNT ? (
        <Button
          label="Add hair"
          icon="plus"
          variant="secondary"
          onPress={() => setIsPicking(true)}
        />
      ) : (
        <Text variant="caption" color="textSecondary">
          A visit holds up to {MAX_VISIT_LINE_COUNT} kinds of hair.
        </Text>
      )}
      {lines.length === 0 && lastInstallLines && (
        <Button
          label="Same as last install"
          icon="history"
          variant="link"
          isCompact
          onPress={() => onChange(lastInstallLines)}
        />
      )}
      {isPicking && <HairPicker onPick={addLine} onClose={() => setIsPicking(false)} />}
    </Column>
  );
}
