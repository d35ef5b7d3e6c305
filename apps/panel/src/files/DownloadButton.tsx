import { Button } from '@mantine/core';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { Download } from 'lucide-react';
import type { ReactElement } from 'react';
import { reportsText } from '../text/reports';
import { saveWorkbook } from './base64-files';

interface Props {
  label: string;
  disabled?: boolean;
  fetchWorkbook: () => Promise<{ fileName: string; content: string }>;
}

export function DownloadButton({ label, disabled, fetchWorkbook }: Props): ReactElement {
  const download = useMutation({
    mutationFn: fetchWorkbook,
    onSuccess: saveWorkbook,
    onError: ({ message }) => notifications.show({ color: 'red', title: reportsText.downloadFailed, message }),
  });
  return (
    <Button
      variant="default"
      leftSection={<Download size={20} />}
      disabled={disabled}
      loading={download.isPending}
      onClick={() => download.mutate()}
    >
      {label}
    </Button>
  );
}
