import { useNavigation } from '@react-navigation/native';
import { limit, query } from 'firebase/firestore';
import { useMemo, type ReactElement } from 'react';
import type { z } from 'zod';
import { formatCount } from '../../../contracts/format';
import { orderSchema, type Order } from '../../../contracts/orders';
import { templateSchema } from '../../../contracts/templates';
import { formatDate } from '../../core/dates';
import { useLiveQuery } from '../../core/firebase/liveData';
import { useOwnDocumentsQuery } from '../../core/firebase/useOwnDocumentsQuery';
import { useAccess } from '../../core/session/sessionHooks';
import { listOrderLines } from '../../core/templates/listOrderLines';
import { RestockCard } from './RestockCard';
import { TemplateCard } from './TemplateCard';

/** Returns `undefined` while loading, and `null` when there is none or the read failed. */
function useLatestDocument<Value>(
  collectionName: string,
  timeField: string,
  schema: z.ZodType<Value>,
): Value | null | undefined {
  const baseQuery = useOwnDocumentsQuery(collectionName, timeField);
  const latestQuery = useMemo(() => query(baseQuery, limit(1)), [baseQuery]);
  const { data, error } = useLiveQuery(latestQuery, schema);
  return error ? null : data && (data[0] ?? null);
}

function LastOrderCard({ order }: { order: Order }): ReactElement {
  const navigation = useNavigation();
  return (
    <RestockCard
      title={`Order #${order.number}`}
      description={`${formatCount(order.lines.length, 'item')} · ${formatDate(order.createdAt)}`}
      lines={listOrderLines(order)}
      actionLabel="Order again"
      onOpen={() => navigation.navigate('Order', { orderId: order.id })}
    />
  );
}

function LatestRestock(): ReactElement | null {
  const template = useLatestDocument('templates', 'updatedAt', templateSchema);
  const order = useLatestDocument('orders', 'createdAt', orderSchema);
  // Waiting for both keeps the card from changing just before a tap.
  if (template === undefined || order === undefined) {
    return null;
  }
  if (template && (!order || template.updatedAt >= order.createdAt)) {
    return <TemplateCard template={template} />;
  }
  return order && <LastOrderCard order={order} />;
}

/** The latest template or the latest order, whichever is newer. */
export function ReorderCard(): ReactElement | null {
  return useAccess() === 'pro' ? <LatestRestock /> : null;
}
