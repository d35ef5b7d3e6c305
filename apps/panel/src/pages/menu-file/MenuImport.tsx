import { newUuid } from '@garson/client';
import type { Input } from '@garson/contract';
import { LIMITS, Refusal } from '@garson/domain';
import { Alert, Button, FileButton, Group, Loader, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { CircleAlert, CircleCheck, Upload } from 'lucide-react';
import { type ReactElement, useRef } from 'react';
import { useApi } from '../../data/api';
import { readAsBase64 } from '../../files/base64-files';
import { DownloadButton } from '../../files/DownloadButton';
import { useSession } from '../../session/useSession';
import { menuFileText as text } from '../../text/menu-file';
import { ImportPreview } from './ImportPreview';

async function contentOf(file: File): Promise<string> {
  if (file.size > LIMITS.menuFileBytes) throw new Error(text.tooLarge(LIMITS.menuFileBytes / 1024 / 1024));
  return readAsBase64(file).catch(() => Promise.reject(new Error(text.notOpened)));
}

/** From choosing a file to importing it. */
export function MenuImport({ onImported }: { onImported?: () => void }): ReactElement {
  const api = useApi();
  const branchId = useSession().branch.id;
  const forgetFile = useRef<() => void>(null);
  const reading = useMutation({
    // One clientId for each preview, so that pressing again after a lost answer cannot import twice.
    mutationFn: async (file: File) => ({
      clientId: newUuid(),
      preview: await api.call('menu.previewImport', { branchId, content: await contentOf(file) }),
    }),
  });
  const importing = useMutation({
    mutationFn: (input: Input<'menu.import'>) => api.call('menu.import', input),
    onSuccess() {
      reading.reset();
      onImported?.();
    },
    onError(error) {
      if (error instanceof Refusal && error.isFinal && reading.variables) reading.mutate(reading.variables);
    },
  });

  function choose(file: File | null): void {
    if (!file) return;
    importing.reset();
    reading.mutate(file);
    // Otherwise choosing the same file again, once it is corrected, would not count as a change.
    forgetFile.current?.();
  }

  const { preview, clientId = '' } = reading.data ?? {};
  const plan = preview?.plan;
  const hasWork = plan && plan.added.length + plan.changed.length > 0;
  return (
    <Stack>
      <div>
        <Text>{text.intro}</Text>
        <Text c="dimmed">{text.formats}</Text>
      </div>
      <Group gap={8}>
        <FileButton
          accept=".xlsx,.csv,.txt"
          resetRef={forgetFile}
          inputProps={{ 'aria-label': text.fileInput }}
          onChange={choose}
        >
          {(props) => (
            <Button
              {...props}
              variant={hasWork ? 'default' : 'filled'}
              disabled={importing.isPending}
              leftSection={<Upload size={20} />}
            >
              {reading.variables ? text.chooseAnother : text.choose}
            </Button>
          )}
        </FileButton>
        <DownloadButton label={text.template} fetchWorkbook={() => api.call('menu.template', {})} />
      </Group>

      {reading.variables && (
        <Text fw={600} style={{ overflowWrap: 'anywhere' }}>
          {reading.variables.name}
        </Text>
      )}
      {reading.isPending && (
        <Group role="status" gap={8}>
          <Loader size="sm" /> {text.reading}
        </Group>
      )}
      {reading.error && (
        <Alert color="red" icon={<CircleAlert />} title={text.unreadable}>
          {reading.error.message}
        </Alert>
      )}
      {importing.error && (
        <Alert color="red" icon={<CircleAlert />} title={text.notImported}>
          {importing.error.message}
        </Alert>
      )}
      {importing.data && (
        <Alert
          role="status"
          color="green"
          icon={<CircleCheck />}
          title={text.imported(importing.data.addedCount, importing.data.changedCount)}
        />
      )}
      {preview && (
        <ImportPreview preview={preview}>
          {hasWork && (
            <Group>
              <Button loading={importing.isPending} onClick={() => importing.mutate({ clientId, branchId, plan })}>
                {text.apply}
              </Button>
            </Group>
          )}
        </ImportPreview>
      )}
    </Stack>
  );
}
