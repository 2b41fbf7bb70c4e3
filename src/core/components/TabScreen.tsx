import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useStore } from 'zustand';
import { formatCount } from '../../../contracts/format';
import { IconButton } from '../../ui/IconButton';
import { PanelScreen, type PanelScreenProps } from '../../ui/PanelScreen';
import { useUnreadCount } from '../notifications/useUnreadCount';
import { useAccount } from '../session/sessionHooks';

export function BagButton({ isOnBlack = false }: { isOnBlack?: boolean }): ReactElement {
  const navigation = useNavigation();
  const lineCount = useStore(useAccount().bagStore, state => state.lines.size);
  return (
    <IconButton
      icon="shopping-outline"
      accessibilityLabel={`Bag, ${formatCount(lineCount, 'item')}`}
      color={isOnBlack ? 'textOnBlack' : 'text'}
      isFilled={!isOnBlack}
      badgeCount={lineCount}
      onPress={() => navigation.navigate('Bag', undefined, { pop: true })}
    />
  );
}

function NotificationsButton(): ReactElement {
  const navigation = useNavigation();
  const unreadCount = useUnreadCount();
  return (
    <IconButton
      icon="bell-outline"
      accessibilityLabel={`Notifications, ${unreadCount} unread`}
      color="textOnBlack"
      badgeCount={unreadCount}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}

const HEADER_ACTIONS = (
  <>
    <NotificationsButton />
    <BagButton isOnBlack />
  </>
);

/** The frame of every tab, with the bell and the bag in its header. */
export function TabScreen(
  props: PropsWithChildren<Omit<PanelScreenProps, 'headerActions'>>,
): ReactElement {
  return <PanelScreen {...props} headerActions={HEADER_ACTIONS} />;
}
