import type { PropsWithChildren, ReactElement } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './IconButton';
import { Row } from './Stack';
import { Text } from './Text';
import { colors, radii, spacing } from './tokens';

export interface SheetProps {
  isVisible: boolean;
  title: string;
  onClose: () => void;
  /** Called after the sheet has left the screen. iOS can present a picker or a sheet only then. */
  onHidden?: () => void;
}

export function Sheet({
  isVisible,
  title,
  onClose,
  onHidden,
  children,
}: PropsWithChildren<SheetProps>): ReactElement {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const animationDurationMs = useReducedMotion() ? 1 : 220;
  // `onModalHide` fires before iOS has dismissed the modal, and `onDismiss` exists only on iOS.
  const hiddenProps =
    Platform.OS === 'ios' ? { onDismiss: onHidden } : { onModalHide: () => onHidden?.() };
  return (
    <Modal
      aria-label={title}
      isVisible={isVisible}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      {...hiddenProps}
      animationInTiming={animationDurationMs}
      animationOutTiming={animationDurationMs}
      backdropTransitionInTiming={animationDurationMs}
      backdropTransitionOutTiming={1}
      backdropOpacity={0.5}
      deviceHeight={height + insets.top + insets.bottom}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.sheet, { marginTop: insets.top + spacing.xl }]}
      >
        <View style={styles.handle} />
        <Row style={styles.header}>
          <Text role="heading" variant="subtitle" style={styles.title}>
            {title}
          </Text>
          <IconButton icon="close" accessibilityLabel="Close" onPress={onClose} />
        </Row>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          {children}
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0, justifyContent: 'flex-end' },
  sheet: {
    flexShrink: 1,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  header: { paddingLeft: spacing.lg, paddingRight: spacing.sm, paddingVertical: spacing.sm },
  title: { flex: 1 },
  content: { paddingHorizontal: spacing.lg, gap: spacing.md },
});
