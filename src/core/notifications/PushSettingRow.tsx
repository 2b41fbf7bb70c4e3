import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';
import { ListRow } from '../../ui/ListGroup';
import { colors, spacing } from '../../ui/tokens';
import { PushErrorNotice } from './PushErrorNotice';
import { usePushSetting } from './usePushSetting';

const LABEL = 'Push notifications';

export function PushSettingRow(): ReactElement {
  const { isEnabled, error, setEnabled } = usePushSetting();
  return (
    <>
      <ListRow
        icon="bell-outline"
        title={LABEL}
        description="Order and account updates"
        trailing={
          <Switch
            aria-label={LABEL}
            value={isEnabled}
            onValueChange={value => setEnabled(value)}
            trackColor={{ false: colors.borderStrong, true: colors.gold }}
            thumbColor={colors.surface}
            hitSlop={spacing.sm}
          />
        }
      />
      {error && (
        <View style={styles.notice}>
          <PushErrorNotice error={error} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
