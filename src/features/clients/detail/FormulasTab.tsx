import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../../ui/Button';
import { Card } from '../../../ui/Card';
import { IconButton } from '../../../ui/IconButton';
import { SectionLabel } from '../../../ui/ListGroup';
import { Column, Row } from '../../../ui/Stack';
import { Text } from '../../../ui/Text';
import { spacing } from '../../../ui/tokens';
import { Byline, EmptyTab, type TabProps } from './tabParts';

export function FormulasTab({ profile }: TabProps): ReactElement {
  const navigation = useNavigation();
  const { client, formulas } = profile;
  return (
    <>
      {formulas.length === 0 && (
        <EmptyTab
          icon="flask-outline"
          title="No formulas yet"
          message="Write down what you mixed, so anyone on the team can repeat it."
        />
      )}
      {formulas.map((formula, index) => (
        <Card key={formula.id} tone={index === 0 ? 'tinted' : 'outlined'}>
          {index === 0 && <SectionLabel label="Latest" />}
          <Text selectable>{formula.text}</Text>
          <Row style={styles.footer}>
            <Column isFlexible>
              <Byline entry={formula} profile={profile} />
            </Column>
            <Button
              label="Copy as new"
              variant="link"
              isCompact
              onPress={() =>
                navigation.navigate('FormulaForm', { client, copiedText: formula.text })
              }
            />
            <IconButton
              icon="pencil-outline"
              accessibilityLabel="Edit formula"
              color="textSecondary"
              onPress={() => navigation.navigate('FormulaForm', { client, formula })}
            />
          </Row>
        </Card>
      ))}
      <Button
        label="Add formula"
        icon="plus"
        variant="secondary"
        onPress={() => navigation.navigate('FormulaForm', { client })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  footer: { marginRight: -spacing.sm, marginBottom: -spacing.sm },
});
