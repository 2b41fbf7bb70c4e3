import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { formatCount } from '../../../../contracts/format';
import { createLine, type Catalog } from '../../../core/catalog/Catalog';
import { CatalogLoader } from '../../../core/catalog/CatalogLoader';
import { useCatalog } from '../../../core/catalog/useCatalog';
import { useAccount } from '../../../core/session/sessionHooks';
import { Button } from '../../../ui/Button';
import { ConfirmSheet } from '../../../ui/ConfirmSheet';
import { Screen } from '../../../ui/Screen';
import { Row } from '../../../ui/Stack';
import { showToast } from '../../../ui/toast';
import { ListEditor } from './ListEditor';
import { findRefusal, parseOrderList } from './parseOrderList';
import { PreviewList } from './PreviewList';
import { previewOrderList, type Addition, type OrderListPreview } from './previewOrderList';

const TITLE = 'Paste a list';

function PasteListForm({ catalog }: { catalog: Catalog }): ReactElement {
  const navigation = useNavigation();
  const { draftStore } = useAccount();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();
  const [preview, setPreview] = useState<OrderListPreview | null>(null);
  const [discardState, setDiscardState] = useState<'closed' | 'open' | 'confirmed'>('closed');
  const [isFinished, setIsFinished] = useState(false);
  const hasText = text.trim() !== '';

  usePreventRemove(hasText && !isFinished, () =>
    preview ? setPreview(null) : setDiscardState('open'),
  );
  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function showPreview(): void {
    const refusal = findRefusal(text);
    if (refusal) {
      setError(refusal.message);
      return;
    }
    const orderList = parseOrderList(text);
    if (orderList.lines.length === 0 && orderList.errors.length === 0) {
      setError('This list has no items yet. Add a SKU and a quantity on each line.');
      return;
    }
    setPreview(previewOrderList(orderList, catalog, draftStore.getState().lines));
  }

  function addToDraft(additions: Addition[]): void {
    draftStore
      .getState()
      .addLines(additions.map(({ item, quantity }) => createLine(item, quantity)));
    showToast(`Added ${formatCount(additions.length, 'item')} to your Quick Order`);
    setIsFinished(true);
  }

  if (preview) {
    const { additions } = preview;
    const footer = (
      <Row gap="sm">
        <Button label="Edit list" variant="secondary" isFlexible onPress={() => setPreview(null)} />
        <Button
          label={`Add ${formatCount(additions.length, 'item')}`}
          isFlexible
          isDisabled={additions.length === 0 || isFinished}
          onPress={() => addToDraft(additions)}
        />
      </Row>
    );
    return (
      <Screen title="Check your list" footer={footer}>
        <PreviewList preview={preview} />
      </Screen>
    );
  }

  return (
    <Screen
      title={TITLE}
      footer={<Button label="Preview list" isDisabled={!hasText} onPress={showPreview} />}
    >
      <ListEditor
        text={text}
        error={error}
        onChangeText={newText => {
          setText(newText);
          setError(undefined);
        }}
      />
      <ConfirmSheet
        title="Discard this list?"
        message="Nothing from it has been added to your Quick Order."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        isVisible={discardState === 'open'}
        onConfirm={() => setDiscardState('confirmed')}
        onClose={() => setDiscardState('closed')}
        onHidden={() => setIsFinished(discardState === 'confirmed')}
      />
    </Screen>
  );
}

export function PasteListScreen(): ReactElement {
  const { data: catalog } = useCatalog();
  if (!catalog) {
    return (
      <Screen title={TITLE}>
        <CatalogLoader />
      </Screen>
    );
  }
  return <PasteListForm catalog={catalog} />;
}
