import { useNavigation } from '@react-navigation/native';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Visit } from '../../../../contracts/clients';
import { getItemImageUrl } from '../../../core/catalog/Catalog';
import { useFillBag } from '../../../core/catalog/useFillBag';
import { formatDate } from '../../../core/dates';
import { Button } from '../../../ui/Button';
import { Card, TouchableCard } from '../../../ui/Card';
import { SectionLabel } from '../../../ui/ListGroup';
import { Column, Row } from '../../../ui/Stack';
import { Tag } from '../../../ui/Tag';
import { Text } from '../../../ui/Text';
import { Thumbnail } from '../../../ui/Thumbnail';
import { spacing } from '../../../ui/tokens';
import { describeLines } from '../entryText';
import { findLastInstall, getDueStatus, getMoveUpDate } from '../moveUp';
import { Byline, EmptyTab, type TabProps } from './tabParts';

function MoveUpCard({ profile, catalog }: TabProps): ReactElement | null {
  const fillBag = useFillBag();
  const install = findLastInstall(profile);
  const moveUpDate = getMoveUpDate(profile, catalog);
  if (!install && !moveUpDate) {
    return null;
  }
  return (
    <Card tone="tinted" style={styles.moveUp}>
      <Column gap="xs">
        <Row style={styles.heading}>
          <SectionLabel label={moveUpDate ? 'Next move-up' : 'No move-up due'} />
          {moveUpDate && <Tag {...getDueStatus(moveUpDate, new Date())} />}
        </Row>
        {moveUpDate && <Text variant="subtitle">{format(moveUpDate, 'EEEE, MMM d')}</Text>}
        {install && (
          <Column>
            <Text variant="captionStrong">Last install</Text>
            <Text variant="caption" color="textSecondary">
              {describeLines(install.lines)}
            </Text>
          </Column>
        )}
      </Column>
      {install && (
        <Button label="Reorder last install" onPress={() => fillBag(install.lines, 'merge')} />
      )}
    </Card>
  );
}

function VisitCard({ visit, profile, catalog }: TabProps & { visit: Visit }): ReactElement {
  const navigation = useNavigation();
  return (
    <TouchableCard
      accessibilityHint="Edits this visit"
      onPress={() => navigation.navigate('VisitForm', { client: profile.client, visit })}
    >
      <Row gap="sm">
        <Text variant="bodyStrong" style={styles.flexible}>
          {visit.service}
        </Text>
        <Text variant="captionMedium" color="textSecondary">
          {formatDate(parseISO(visit.date))}
        </Text>
      </Row>
      {visit.note ? <Text variant="caption">{visit.note}</Text> : null}
      {visit.lines.map(line => {
        const item = catalog?.itemsByVariantId.get(line.variantId);
        return (
          <Row key={line.variantId} gap="sm" style={styles.line}>
            <Thumbnail url={item && getItemImageUrl(item)} width={28} height={34} radius={8} />
            <Text variant="caption" style={styles.flexible}>
              {line.label} × {line.quantity}
            </Text>
          </Row>
        );
      })}
      <Byline entry={visit} profile={profile} isDateHidden />
    </TouchableCard>
  );
}

export function VisitsTab({ profile, catalog }: TabProps): ReactElement {
  const navigation = useNavigation();
  return (
    <>
      <MoveUpCard profile={profile} catalog={catalog} />
      {profile.visits.length === 0 && (
        <EmptyTab
          icon="calendar-blank-outline"
          title="No visits yet"
          message="Record the hair you use, and the next order is one tap."
        />
      )}
      <Button
        label="Add visit"
        icon="plus"
        variant="secondary"
        onPress={() => navigation.navigate('VisitForm', { client: profile.client })}
      />
      {profile.visits.map(visit => (
        <VisitCard key={visit.id} visit={visit} profile={profile} catalog={catalog} />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  moveUp: { gap: spacing.md },
  heading: { justifyContent: 'space-between', flexWrap: 'wrap' },
  line: { paddingVertical: 2 },
  flexible: { flex: 1 },
});
