import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CatalogLoader } from '../../core/catalog/CatalogLoader';
import { useCatalog } from '../../core/catalog/useCatalog';
import type { ScreenProps } from '../../core/navigation';
import { Intro } from '../../ui/Intro';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { DeleteMatchButton } from './DeleteMatchButton';
import { getMatchShades } from './getMatchShades';
import { MatchActions } from './MatchActions';
import { PhotoComparison } from './PhotoComparison';
import type { ColorMatchRoutes } from './routes';
import { ShadeFamilyGrid } from './ShadeFamilyGrid';
import { ShadeOptionCard } from './ShadeOptionCard';
import { useAllowance } from './useAllowance';

function RemainingCount(): ReactElement | null {
  const { remainingCount } = useAllowance();
  return remainingCount === null ? null : (
    <Text variant="captionStrong" color="gold" isNumeric style={styles.remainingCount}>
      {remainingCount} left
    </Text>
  );
}

export function MatchResultsScreen({
  route: { params },
}: ScreenProps<ColorMatchRoutes['MatchResults']>): ReactElement {
  const { match, selectedShadeCode, clientId } = params;
  const navigation = useNavigation();
  const catalog = useCatalog().data;
  if (!catalog) {
    return (
      <Screen title="Your matches">
        <CatalogLoader />
      </Screen>
    );
  }

  const { options, selectedShade } = getMatchShades(catalog, match, selectedShadeCode);
  if (!selectedShade) {
    return (
      <Screen title="Your matches">
        <ScrollContent>
          <Intro
            title="No confident match"
            message="The shades suggested for this photo are no longer in the catalog."
          />
          <ShadeFamilyGrid />
          <DeleteMatchButton matchId={match.id} />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <Screen
      title="Your matches"
      headerAction={<RemainingCount />}
      footer={<MatchActions match={match} shadeCode={selectedShade.code} clientId={clientId} />}
    >
      <ScrollContent contentContainerStyle={styles.content}>
        <PhotoComparison photoKey={match.photoKey} shade={selectedShade} />
        {options.map(({ shade, confidence }) => (
          <ShadeOptionCard
            key={shade.code}
            shade={shade}
            confidence={confidence}
            isSelected={shade === selectedShade}
            isConfirmed={shade.code === match.confirmedShadeCode}
            onSelect={() =>
              navigation.navigate('MatchResults', { ...params, selectedShadeCode: shade.code })
            }
          />
        ))}
        <Notice
          icon="palette-swatch-outline"
          message="Light changes color. Check against your color ring before you order."
        />
        <View style={styles.deleteAction}>
          <DeleteMatchButton matchId={match.id} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: spacing.sm, gap: 10 },
  deleteAction: { marginTop: spacing.lg },
  remainingCount: { paddingRight: spacing.sm },
});
