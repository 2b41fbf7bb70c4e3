import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusedStatusBar } from './FocusedStatusBar';
import { Footer } from './Footer';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { colors, radii, spacing } from './tokens';

export interface PanelScreenProps {
  title: string;
  headerActions: ReactNode;
  /** Controls on the black header. They span its full width and set their own gutter. */
  headerContent?: ReactNode;
  footer?: ReactNode;
}

/** A black header over a white panel with rounded top corners. */
export function PanelScreen({
  title,
  headerActions,
  headerContent,
  footer,
  children,
}: PropsWithChildren<PanelScreenProps>): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <FocusedStatusBar isOnBlack />
      <Column gap="sm" style={[styles.header, { paddingTop: insets.top + spacing.xs }]}>
        <Row style={styles.titleRow}>
          <Text
            role="heading"
            variant="title"
            color="textOnBlack"
            numberOfLines={1}
            maxFontSizeMultiplier={1.2}
            style={styles.title}
          >
            {title}
          </Text>
          {headerActions}
        </Row>
        {headerContent}
      </Column>
      <View style={styles.panel}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  header: { backgroundColor: colors.black, paddingBottom: radii.panel + 10 },
  titleRow: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  title: { flex: 1 },
  panel: {
    flex: 1,
    marginTop: -radii.panel,
    backgroundColor: colors.surface,
    borderTopLeftRadius: radii.panel,
    borderTopRightRadius: radii.panel,
    overflow: 'hidden',
  },
});
