import { useState, type ComponentProps, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { colors, spacing } from '../../ui/tokens';
import type { LineNotice } from '../catalog/useFillBag';

const PREVIEW_LABEL_COUNT = 3;

type LineListNoticeProps = LineNotice & Pick<ComponentProps<typeof Notice>, 'tone' | 'actions'>;

/** Names the first few `labels`, and opens the full list in a sheet. */
export function LineListNotice({
  title,
  labels,
  tone,
  actions = [],
}: LineListNoticeProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const isTruncated = labels.length > PREVIEW_LABEL_COUNT;
  const showAllAction = { label: `See all ${labels.length}`, onPress: () => setIsSheetOpen(true) };
  const allActions = isTruncated ? [...actions, showAllAction] : actions;
  return (
    <>
      <Notice
        title={title}
        message={labels.slice(0, PREVIEW_LABEL_COUNT).join('\n')}
        tone={tone}
        actions={allActions.length > 0 ? allActions : undefined}
      />
      {isTruncated && (
        <Sheet title={title} isVisible={isSheetOpen} onClose={() => setIsSheetOpen(false)}>
          {/* A keyboard can scroll the sheet only if its content takes focus. */}
          <View tabIndex={0}>
            {labels.map((label, index) => (
              <Text key={index} style={styles.label}>
                {label}
              </Text>
            ))}
          </View>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  label: { paddingVertical: spacing.md, borderTopWidth: 1, borderColor: colors.border },
});
