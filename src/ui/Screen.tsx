import { useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { colors, MIN_TOUCH_SIZE, spacing } from './tokens';

interface ScreenProps {
  title?: string;
  /** Shows a close icon in place of the back arrow. */
  isModal?: boolean;
  /** Replaces `navigation.goBack` for the header's button. */
  onBack?: () => void;
  headerAction?: ReactNode;
  footer?: ReactNode;
}

/** A pushed screen: header, content and pinned footer, clear of the safe areas and the keyboard. */
export function Screen({
  title,
  isModal,
  onBack,
  headerAction,
  footer,
  children,
}: PropsWithChildren<ScreenProps>): ReactElement {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      <FocusedStatusBar />
      <Row style={[styles.header, { marginTop: insets.top }]}>
        <View style={styles.side}>
          <IconButton
            icon={isModal ? 'close' : 'chevron-left'}
            accessibilityLabel={isModal ? 'Close' : 'Back'}
            onPress={onBack ?? navigation.goBack}
          />
        </View>
        {title ? (
          <Text role="heading" variant="heading" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
        ) : null}
        <View style={[styles.side, styles.action]}>{headerAction}</View>
      </Row>
      <Column isFlexible style={{ marginBottom: insets.bottom }}>
        <Column isFlexible>{children}</Column>
        {footer ? <Footer>{footer}</Footer> : null}
      </Column>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { minHeight: 52, paddingHorizontal: spacing.xs },
  side: { flex: 1, minWidth: MIN_TOUCH_SIZE },
  action: { alignItems: 'flex-end', paddingRight: spacing.xs },
  title: { maxWidth: '52%' },
});
