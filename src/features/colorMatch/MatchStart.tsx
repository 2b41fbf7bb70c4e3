import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { AppError } from '../../../contracts/errors';
import { shadeMatchSchema } from '../../../contracts/shadeMatches';
import { useCatalog } from '../../core/catalog/useCatalog';
import { LockedState } from '../../core/components/LockedState';
import { useOwnDocumentsQuery } from '../../core/firebase/useOwnDocumentsQuery';
import { usePagedQuery } from '../../core/firebase/usePagedQuery';
import { useAccess, useIsOnline } from '../../core/session/sessionHooks';
import { Card } from '../../ui/Card';
import { Footer } from '../../ui/Footer';
import { IconTile } from '../../ui/IconTile';
import { SectionLabel } from '../../ui/ListGroup';
import { Notice } from '../../ui/Notice';
import { ListSkeleton } from '../../ui/Skeleton';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { usePullToRefresh } from '../../ui/usePullToRefresh';
import { AllowanceCard } from './AllowanceCard';
import { PastMatchCard } from './PastMatchCard';
import { PhotoTips } from './PhotoTips';
import { StartMatchButton } from './StartMatchButton';

interface MatchStartProps {
  /** The client that "Save to client" preselects. */
  clientId?: string;
}

function StartHeader(): ReactElement {
  const isOnline = useIsOnline();
  return (
    <Column gap="lg" style={styles.header}>
      <Column gap="xs">
        <Text role="heading" variant="subtitle">
          Find the shade from a photo
        </Text>
        <Text color="textSecondary">We measure the hair and rank our closest shades.</Text>
      </Column>
      {isOnline ? (
        <AllowanceCard />
      ) : (
        <Notice
          icon="wifi-off"
          title="You’re offline"
          message="Connect to the internet to match a photo."
        />
      )}
      <PhotoTips />
      <SectionLabel label="Past matches" />
    </Column>
  );
}

interface EmptyHistoryProps {
  isLoaded: boolean;
  error: AppError | null;
  onRetry: () => void;
}

function EmptyHistory({ isLoaded, error, onRetry }: EmptyHistoryProps): ReactElement {
  const isOnline = useIsOnline();
  if (isOnline && error) {
    return (
      <Notice
        tone="danger"
        title="Past matches didn’t load"
        message={error.userMessage}
        actions={[{ label: 'Try again', onPress: onRetry }]}
      />
    );
  }
  if (isOnline && !isLoaded) {
    return <ListSkeleton rowCount={2} />;
  }
  return (
    <Card tone="tinted">
      <Row gap="md">
        <IconTile icon="history" />
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            {isLoaded
              ? 'No matches yet. Each one is kept here with its photo.'
              : 'Your matches will load as soon as you’re back online.'}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

function SignedInStart({ clientId }: MatchStartProps): ReactElement {
  const navigation = useNavigation();
  const catalog = useCatalog().data;
  const matchesQuery = useOwnDocumentsQuery('shadeMatches', 'createdAt');
  const { data: matches, error, retry, loadMore } = usePagedQuery(matchesQuery, shadeMatchSchema);
  const refreshControl = usePullToRefresh(retry);
  return (
    <>
      <FlashList
        data={matches}
        keyExtractor={match => match.id}
        renderItem={({ item: match }) => (
          <PastMatchCard
            match={match}
            catalog={catalog}
            onPress={() => navigation.navigate('MatchResults', { match, clientId })}
          />
        )}
        ListHeaderComponent={StartHeader}
        ListEmptyComponent={
          <EmptyHistory isLoaded={matches !== undefined} error={error} onRetry={retry} />
        }
        onEndReached={loadMore}
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={refreshControl}
        tabIndex={0}
        contentContainerStyle={styles.list}
      />
      <Footer>
        <StartMatchButton
          label="Match a photo"
          onPhotoPicked={photo => navigation.navigate('MatchAnalysis', { photo, clientId })}
        />
      </Footer>
    </>
  );
}

/** The allowance, the photo tips and past matches, above the button that starts a match. */
export function MatchStart({ clientId }: MatchStartProps): ReactElement {
  if (useAccess() === 'guest') {
    return (
      <LockedState
        requirement="signIn"
        destination="ColorMatch"
        icon="eyedropper-variant"
        title="Find the shade from a photo"
        message="Sign in to photograph a client’s hair and see our closest shades. It’s free with any account."
      />
    );
  }
  return <SignedInStart clientId={clientId} />;
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg },
  header: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});
