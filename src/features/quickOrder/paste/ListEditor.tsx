import type { ReactElement } from 'react';
import { useServices } from '../../../core/services/ServicesContext';
import { Button } from '../../../ui/Button';
import { ScrollContent } from '../../../ui/ScrollContent';
import { Text } from '../../../ui/Text';
import { TextField } from '../../../ui/TextField';
import { showErrorToast, showToast } from '../../../ui/toast';

interface ListEditorProps {
  text: string;
  error: string | undefined;
  onChangeText: (text: string) => void;
}

export function ListEditor({ text, error, onChangeText }: ListEditorProps): ReactElement {
  const { clipboard } = useServices();

  async function appendClipboardText(): Promise<void> {
    const clipboardText = await clipboard.getText();
    if (clipboardText.trim() === '') {
      showToast('There’s nothing to paste. Copy your list first.');
      return;
    }
    onChangeText(text.trim() === '' ? clipboardText : `${text.trimEnd()}\n${clipboardText}`);
  }

  return (
    <ScrollContent>
      <Text color="textSecondary">
        Copy the rows from your spreadsheet, or type them. You’ll see a preview before anything is
        added.
      </Text>
      <Button
        label="Paste from clipboard"
        icon="content-paste"
        variant="secondary"
        onPress={() => void appendClipboardText().catch(showErrorToast)}
      />
      <TextField
        label="SKUs and quantities"
        hint="One item a line. With a header row that names SKU and Quantity, other columns can stay."
        placeholder={'VW-1B-22, 3\nKT-613-20 x 12'}
        error={error}
        value={text}
        onChangeText={onChangeText}
        multiline
        numberOfLines={10}
        autoCapitalize="characters"
        autoCorrect={false}
        spellCheck={false}
      />
    </ScrollContent>
  );
}
