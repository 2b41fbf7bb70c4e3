import type { ReactElement } from 'react';
import { LockedState } from '../../core/components/LockedState';

export function TemplatesLockedState(): ReactElement {
  return (
    <LockedState
      requirement="proAccess"
      icon="bookmark-outline"
      title="Restock in one tap"
      message="With Pro Access, save any order as a template and rebuild your bag from it."
    />
  );
}
