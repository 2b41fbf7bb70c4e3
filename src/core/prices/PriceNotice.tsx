import { formatDistanceToNowStrict } from 'date-fns/formatDistanceToNowStrict';
import type { ReactElement } from 'react';
import { getUserMessage } from '../../../contracts/errors';
import { Notice } from '../../ui/Notice';
import { useAccess, useIsOnline } from '../session/sessionHooks';
import { usePrices } from './usePrices';

/** Says when prices are old, missing, or retail for a professional. Otherwise renders nothing. */
export function PriceNotice(): ReactElement | null {
  const { data: priceList, dataUpdatedAt, error, isFetching, refetch } = usePrices();
  const access = useAccess();
  const isOnline = useIsOnline();
  const ageMessage =
    priceList && `Prices are from ${formatDistanceToNowStrict(dataUpdatedAt)} ago.`;
  const actions = [{ label: 'Refresh prices', isBusy: isFetching, onPress: () => void refetch() }];

  if (!isOnline) {
    return (
      <Notice
        icon="wifi-off"
        message={`You’re offline. ${ageMessage ?? 'This is the saved catalog.'}`}
      />
    );
  }
  if (error) {
    return (
      <Notice
        message={`${ageMessage ?? 'Prices didn’t load.'} ${getUserMessage(error)}`}
        actions={actions}
      />
    );
  }
  if (access === 'pro' && priceList?.tier === 'retail') {
    return (
      <Notice
        message="These are retail prices. The store hasn’t finished setting up your pro prices."
        actions={actions}
      />
    );
  }
  return null;
}
