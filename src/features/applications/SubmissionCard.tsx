import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { Linking } from 'react-native';
import type { Application } from '../../../contracts/applications';
import { useAccount } from '../../core/session/sessionHooks';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Column } from '../../ui/Stack';
import { showErrorToast } from '../../ui/toast';
import { DetailRows } from './DetailRows';
import { FileRow } from './FileRow';

export function SubmissionCard({ application }: { application: Application }): ReactElement {
  const { mediaStore } = useAccount();
  const fileOpening = useMutation({
    mutationFn: async (key: string) => Linking.openURL(await mediaStore.getUrl(key)),
    onError: showErrorToast,
  });
  return (
    <Card tone="tinted">
      <Column gap="md">
        <DetailRows details={application} />
        {application.evidence.map(file => (
          <FileRow
            key={file.key}
            file={file}
            trailing={
              <Button
                label="View"
                accessibilityLabel={`View ${file.name}`}
                variant="link"
                isCompact
                isBusy={fileOpening.isPending && fileOpening.variables === file.key}
                onPress={() => fileOpening.mutate(file.key)}
              />
            }
          />
        ))}
      </Column>
    </Card>
  );
}
