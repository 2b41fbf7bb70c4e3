import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { METHOD_LABELS, METHODS, type Method, type Shade } from '../../../../contracts/catalog';
import type { LabeledLine } from '../../../../contracts/lines';
import {
  createLine,
  describeShade,
  formatLength,
  listLengths,
} from '../../../core/catalog/Catalog';
import { ShadeBrowser } from '../../../core/catalog/ShadeBrowser';
import { useCatalog } from '../../../core/catalog/useCatalog';
import { Button } from '../../../ui/Button';
import { Intro } from '../../../ui/Intro';
import { SectionLabel } from '../../../ui/ListGroup';
import { Screen } from '../../../ui/Screen';
import { ScrollContent } from '../../../ui/ScrollContent';
import { Column, Row } from '../../../ui/Stack';
import { Stepper } from '../../../ui/Stepper';
import { Thumbnail } from '../../../ui/Thumbnail';
import { radii } from '../../../ui/tokens';
import { ChipGroup } from './ChipGroup';

interface VariantStepProps {
  shade: Shade;
  onPick: (line: LabeledLine) => void;
  onBack: () => void;
}

/** Offers sold-out variants too, because a visit records hair that the salon already had. */
function VariantStep({ shade, onPick, onBack }: VariantStepProps): ReactElement {
  const { data: catalog } = useCatalog();
  const items = [...(catalog?.itemsByVariantId.values() ?? [])].filter(
    item => item.variant.shadeCode === shade.code,
  );
  const methods = METHODS.filter(value => items.some(item => item.product.method === value));
  const [method, setMethod] = useState<Method | undefined>(methods[0]);
  const [lengthIn, setLengthIn] = useState<number>();
  const [quantity, setQuantity] = useState(1);
  const methodItems = items.filter(item => item.product.method === method);
  const lengths = listLengths(methodItems.map(item => item.variant));
  const selectedItem = methodItems.find(item => item.variant.lengthIn === lengthIn);

  const footer = (
    <Row gap="sm">
      <Stepper itemLabel="packs" variant="large" value={quantity} min={1} onChange={setQuantity} />
      <Button
        label={selectedItem ? 'Add to visit' : 'Choose a length'}
        isFlexible
        isDisabled={!selectedItem}
        onPress={() => selectedItem && onPick(createLine(selectedItem, quantity))}
      />
    </Row>
  );

  return (
    <Screen title="Hair used" onBack={onBack} footer={footer}>
      <ScrollContent>
        <Thumbnail url={shade.swatchUrl} width="100%" height={150} radius={radii.panel} />
        <Intro title={shade.name} message={describeShade(shade)} />
        <Column gap="xs">
          <SectionLabel label="Method" />
          <ChipGroup
            accessibilityLabel="Method"
            options={methods.map(value => ({ value, label: METHOD_LABELS[value] }))}
            selectedValue={method}
            onSelect={setMethod}
          />
        </Column>
        <Column gap="xs">
          <SectionLabel label="Length" />
          <ChipGroup
            accessibilityLabel="Length"
            options={lengths.map(value => ({ value, label: formatLength(value) }))}
            selectedValue={lengthIn}
            onSelect={setLengthIn}
          />
        </Column>
      </ScrollContent>
    </Screen>
  );
}

interface HairPickerProps {
  onPick: (line: LabeledLine) => void;
  onClose: () => void;
}

/** Covers the visit form to pick a shade, then its method, length and pack count. */
export function HairPicker({ onPick, onClose }: HairPickerProps): ReactElement {
  const [shade, setShade] = useState<Shade | null>(null);
  const goBack = shade ? () => setShade(null) : onClose;
  return (
    <Modal aria-label="Hair used" statusBarTranslucent onRequestClose={goBack}>
      {shade ? (
        <VariantStep shade={shade} onPick={onPick} onBack={goBack} />
      ) : (
        <Screen title="Choose a shade" isModal onBack={goBack}>
          <ShadeBrowser onSelect={setShade} />
        </Screen>
      )}
    </Modal>
  );
}
