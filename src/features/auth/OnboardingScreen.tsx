import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Image, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import hairImage from '../../assets/images/onboarding-hair.jpg';
import { useSession } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { FocusedStatusBar } from '../../ui/FocusedStatusBar';
import { Column } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';

function HeroImage(): ReactElement {
  return (
    <View aria-hidden style={styles.hero}>
      <Image source={hairImage} resizeMode="cover" style={styles.image} />
      <Svg style={StyleSheet.absoluteFill} width="100%" height="101%">
        <Defs>
          <LinearGradient id="fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.5" stopColor={colors.black} stopOpacity={0} />
            <Stop offset="0.85" stopColor={colors.black} stopOpacity={0.8} />
            <Stop offset="0.98" stopColor={colors.black} stopOpacity={1} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill="url(#fade)" />
      </Svg>
    </View>
  );
}

export function OnboardingScreen(): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const browseAsGuest = useSession(state => state.browseAsGuest);

  function openCatalog(): void {
    browseAsGuest();
    navigation.reset({ index: 0, routes: [{ name: 'Tabs' }] });
  }

  return (
    <ScrollView bounces={false} style={styles.screen} contentContainerStyle={styles.content}>
      <FocusedStatusBar isOnBlack />
      <HeroImage />
      <Column gap="xl" style={[styles.body, { paddingBottom: insets.bottom + spacing.sm }]}>
        <Column gap="sm">
          <Text variant="overline" color="goldOnBlack">
            For hair professionals
          </Text>
          <Text role="heading" variant="hero" color="textOnBlack" maxFontSizeMultiplier={1.2}>
            Weftline
          </Text>
          <Text color="textSecondaryOnBlack">
            Match the shade, restock in seconds and keep every client’s formula with your team.
          </Text>
        </Column>
        <Column gap="md">
          <Button
            label="Sign in"
            variant="primaryOnBlack"
            onPress={() => navigation.navigate('SignIn')}
          />
          <Button
            label="Apply for Pro Access"
            variant="secondaryOnBlack"
            onPress={() => navigation.navigate('Application')}
          />
          <Button label="Browse as guest" variant="linkOnBlack" onPress={openCatalog} />
        </Column>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.black },
  content: { flexGrow: 1 },
  hero: { flex: 1, minHeight: 240, marginBottom: -72 },
  image: { position: 'absolute', width: '100%', height: '100%' },
  body: { paddingHorizontal: 20 },
});
