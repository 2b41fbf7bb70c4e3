import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';
import { getUserMessage } from '../../contracts/errors';
import { Button } from './Button';
import { Row } from './Stack';
import { Text } from './Text';
import { colors, radii, spacing } from './tokens';

/** Keeps a toast above a pinned footer or the tab bar. */
const BOTTOM_CLEARANCE = 92;

interface ToastAction {
  label: string;
  onPress: () => void;
}

function renderToast({
  text1,
  props: { action },
  isVisible,
}: ToastConfigParams<{ action?: ToastAction }>): ReactElement {
  return (
    <Row gap="sm" aria-hidden={!isVisible} style={styles.toast}>
      <Text color="textOnBlack" style={styles.message}>
        {text1}
      </Text>
      {action && isVisible && (
        <Button
          label={action.label}
          variant="linkOnBlack"
          onPress={() => {
            Toast.hide();
            action.onPress();
          }}
        />
      )}
    </Row>
  );
}

const TOAST_CONFIG: ToastConfig = { info: renderToast };

export function ToastHost(): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={TOAST_CONFIG}
      type="info"
      position="bottom"
      bottomOffset={insets.bottom + BOTTOM_CLEARANCE}
    />
  );
}

/** A sheet covers toasts, so an error inside a sheet needs a `Notice` there. */
export function showToast(message: string, action?: ToastAction): void {
  Toast.show({
    type: 'info',
    text1: message,
    props: { action },
    visibilityTime: action ? 6000 : 4000,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showErrorToast(error: unknown): void {
  showToast(getUserMessage(error));
}

const styles = StyleSheet.create({
  toast: {
    width: '92%',
    minHeight: 52,
    paddingLeft: spacing.lg,
    paddingRight: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.blackRaised,
  },
  message: { flex: 1, paddingVertical: spacing.md },
});
