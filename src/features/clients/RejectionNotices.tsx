import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ScrollContent } from '../../ui/ScrollContent';
import { useClientState, useClientSync } from './clientHooks';
import { describeValues, KIND_LABELS } from './entryText';
import type { Rejection } from './sync/EditQueue';
import { TextNotice } from './TextNotice';

function describeRejection({ edit, reason }: Rejection): string {
  if (reason === 'denied') {
    return 'You no longer have permission to change this client.';
  }
  const subject = edit.kind === 'client' ? 'client' : `${KIND_LABELS[edit.kind]} or its client`;
  return `The ${subject.toLowerCase()} was deleted before your change arrived.`;
}

/** The edits that the server refused, above a screen's content. `clientId` limits them to a client. */
export function RejectionNotices({ clientId }: { clientId?: string }): ReactElement | null {
  const sync = useClientSync();
  const rejections = useClientState(state => state.rejections).filter(
    ({ edit }) => clientId === undefined || edit.clientId === clientId,
  );
  if (rejections.length === 0) {
    return null;
  }
  return (
    <ScrollContent style={styles.notices}>
      {rejections.map(({ edit, reason }) => (
        <TextNotice
          key={edit.id}
          tone="danger"
          title={edit.clientName ? `Not saved: ${edit.clientName}` : 'Not saved'}
          message={describeRejection({ edit, reason })}
          texts={describeValues(edit.values).filter(({ text }) => text !== '')}
          onDismiss={() => sync.dismissRejection(edit.id)}
        />
      ))}
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  notices: { flexGrow: 0, flexShrink: 0, maxHeight: '70%' },
});
