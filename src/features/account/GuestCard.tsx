import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Illustration } from '../../ui/Illustration';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

export function GuestCard(): ReactElement {
  const navigation = useNavigation();
  return (
    <Card tone="tinted" style={styles.card}>
      <Illustration icon="account-outline" />
      <Column gap="sm">
        <Text role="heading" variant="subtitle" isCentered>
          Make Weftline yours
        </Text>
        <Text color="textSecondary" isCentered>
          Sign in with your email to match shades, follow orders and work with your team.
        </Text>
      </Column>
      <Button label="Sign in" onPress={() => navigation.navigate('SignIn')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, gap: spacing.lg },
});
