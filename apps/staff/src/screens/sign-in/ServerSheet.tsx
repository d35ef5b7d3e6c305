import { parseServerAddress } from '@garson/client';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useDevice } from '../../device/deviceContext';
import { commonText } from '../../text/common';
import { sessionText } from '../../text/session';
import { Button, Sheet } from '../../ui';
import { FormField } from '../../ui/FormField';

const text = sessionText.server;

export function ServerSheet({ current, onClose }: { current: string; onClose: () => void }): ReactElement {
  const { session } = useDevice();
  const { control, handleSubmit, setError } = useForm({ defaultValues: { address: current } });

  const save = handleSubmit(async ({ address }) => {
    const serverUrl = parseServerAddress(address);
    if (!serverUrl) setError('address', { message: text.invalid });
    else if (serverUrl === current) onClose();
    else await session.switchServer(serverUrl).then(onClose, ({ message }: Error) => setError('address', { message }));
  });

  return (
    <Sheet padded title={text.title} onClose={onClose} footer={<Button large label={commonText.save} onPress={save} />}>
      <FormField
        control={control}
        name="address"
        label={text.address}
        hint={text.hint}
        inputMode="url"
        autoFocus
        onSubmitEditing={() => save()}
      />
    </Sheet>
  );
}
