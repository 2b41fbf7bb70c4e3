import { useNavigation } from '@react-navigation/native';
import { query, where } from 'firebase/firestore';
import { useMemo, useState, type ReactElement } from 'react';
import { orderSchema, type OrderStatus } from '../../../contracts/orders';
import { LockedState } from '../../core/components/LockedState';
import { PagedList } from '../../core/components/PagedList';
import { useOwnDocumentsQuery } from '../../core/firebase/useOwnDocumentsQuery';
import { usePagedQuery } from '../../core/firebase/usePagedQuery';
import { useAccess } from '../../core/session/sessionHooks';
import { Chip, ChipRow } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { Screen } from '../../ui/Screen';
import { OrderCard } from './OrderCard';
import { useOrderRefresh } from './useOrderRefresh';

interface OrderFilter {
  label: string;
  /** `null` matches every order. */
  statuses: OrderStatus[] | null;
  emptyTitle: string;
}

const NO_FILTER: OrderFilter = { label: 'All', statuses: null, emptyTitle: 'No orders yet' };

const FILTERS: OrderFilter[] = [
  NO_FILTER,
  {
    label: 'Active',
    statuses: ['confirmed', 'processing', 'shipped', 'out_for_delivery'],
    emptyTitle: 'Nothing on its way',
  },
  { label: 'Delivered', statuses: ['delivered'], emptyTitle: 'No delivered orders' },
  { label: 'Cancelled', statuses: ['cancelled'], emptyTitle: 'No cancelled orders' },
];

const EMPTY_CONTENT = {
  icon: 'package-variant-closed',
  message: 'Follow each order to your door, and repeat it in a few taps.',
} as const;

function OrderList({ filter: { statuses, emptyTitle } }: { filter: OrderFilter }): ReactElement {
  const navigation = useNavigation();
  const isPro = useAccess() === 'pro';
  const refresh = useOrderRefresh();
  const allOrdersQuery = useOwnDocumentsQuery('orders', 'createdAt');
  const ordersQuery = useMemo(
    () => (statuses ? query(allOrdersQuery, where('status', 'in', statuses)) : allOrdersQuery),
    [allOrdersQuery, statuses],
  );
  const orders = usePagedQuery(ordersQuery, orderSchema);
  const startOrderAction = {
    label: 'Start a quick order',
    onPress: () => navigation.navigate('Tabs', { screen: 'QuickOrder' }, { pop: true }),
  };
  return (
    <PagedList
      result={orders}
      errorTitle="Orders didn’t load"
      emptyState={
        isPro ? (
          <EmptyState {...EMPTY_CONTENT} title={emptyTitle} action={startOrderAction} />
        ) : (
          <LockedState {...EMPTY_CONTENT} title="Order with Pro Access" requirement="proAccess" />
        )
      }
      renderItem={order => <OrderCard order={order} />}
      onRefresh={refresh}
    />
  );
}

export function OrdersScreen(): ReactElement {
  const access = useAccess();
  const [selectedFilter, setSelectedFilter] = useState(NO_FILTER);
  return (
    <Screen title="Orders">
      {access === 'pro' && (
        <ChipRow>
          {FILTERS.map(filter => (
            <Chip
              key={filter.label}
              role="radio"
              label={filter.label}
              isSelected={filter === selectedFilter}
              onPress={() => setSelectedFilter(filter)}
            />
          ))}
        </ChipRow>
      )}
      {access === 'guest' ? (
        <LockedState {...EMPTY_CONTENT} title="Sign in to see your orders" requirement="signIn" />
      ) : (
        <OrderList key={selectedFilter.label} filter={selectedFilter} />
      )}
    </Screen>
  );
}
