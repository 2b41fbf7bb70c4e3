import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { ListGroup, ListRow } from '../../ui/ListGroup';
import { Sheet, type SheetProps } from '../../ui/Sheet';

interface ConsentSheetProps extends Omit<SheetProps, 'title'> {
  onAgree: () => void;
}

export function ConsentSheet({ onAgree, ...sheetProps }: ConsentSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps} title="Before you match">
      <ListGroup>
        <ListRow
          icon="account-check-outline"
          title="Ask your client first"
          description="Get their permission, and crop out their face."
        />
        <ListRow
          icon="creation-outline"
          title="Who sees the photo"
          description="Weftline and its third-party AI providers process it to suggest shades."
        />
        <ListRow
          icon="shield-lock-outline"
          title="What we keep"
          description="A matched photo stays in your account, without its location, until you delete it."
        />
      </ListGroup>
      <Button label="Agree and continue" onPress={onAgree} />
      <Button label="Decline" variant="secondary" onPress={sheetProps.onClose} />
    </Sheet>
  );
}
