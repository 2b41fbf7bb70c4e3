import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { formatCount } from '../../../contracts/format';
import type { LineStore } from '../../stores/lineStore';
import type { Catalog } from '../catalog/Catalog';
import { isLineAvailable } from './isLineAvailable';
import { LineListNotice } from './LineListNotice';
import { removeLinesWithUndo } from './removeLinesWithUndo';

interface UnavailableLinesNoticeProps {
  store: LineStore;
  catalog: Catalog;
}

export function UnavailableLinesNotice({
  store,
  catalog,
}: UnavailableLinesNoticeProps): ReactElement | null {
  const lines = useStore(
    store,
    useShallow(state => [...state.lines.values()].filter(line => !isLineAvailable(catalog, line))),
  );
  if (lines.length === 0) {
    return null;
  }
  return (
    <LineListNotice
      tone="danger"
      title={`${formatCount(lines.length, 'item is', 'items are')} no longer available`}
      labels={lines.map(line => line.label)}
      actions={[
        {
          label: lines.length === 1 ? 'Remove it' : 'Remove them',
          accessibilityLabel: 'Remove unavailable items',
          onPress: () => removeLinesWithUndo(store, lines),
        },
      ]}
    />
  );
}
