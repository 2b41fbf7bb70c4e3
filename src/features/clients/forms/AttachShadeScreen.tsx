import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Shade } from '../../../../contracts/catalog';
import { ShadeBrowser } from '../../../core/catalog/ShadeBrowser';
import type { ScreenProps } from '../../../core/navigation';
import { Screen } from '../../../ui/Screen';
import { showErrorToast } from '../../../ui/toast';
import { useClientEditor } from '../clientHooks';
import type { ClientRoutes } from '../routes';

export function AttachShadeScreen({
  route,
}: ScreenProps<ClientRoutes['AttachShade']>): ReactElement {
  const navigation = useNavigation();
  const editor = useClientEditor();
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: ({ code, name }: Shade) =>
      editor.createRecord(route.params.client, 'shade', {
        shadeCode: code,
        shadeName: name,
        photoKey: null,
      }),
    onSuccess: () => navigation.goBack(),
    onError: showErrorToast,
  });
  return (
    <Screen title="Choose a shade" isModal>
      <ShadeBrowser onSelect={shade => !isPending && !isSuccess && mutate(shade)} />
    </Screen>
  );
}
