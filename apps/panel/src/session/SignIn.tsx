import { Alert, Anchor, Button, Stack, TextInput } from '@mantine/core';
import { isNotEmpty, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useApi } from '../data/api';
import { shellText as text } from '../text/shell';
import { Problem } from '../ui/Problem';
import { Slip } from '../ui/Slip';
import { useToken } from './useToken';

const required = isNotEmpty(text.required);

/** `notice` says why the last sign-in ended, if the person did not end it. */
export function SignIn({ notice }: { notice: string | undefined }): ReactElement {
  const api = useApi();
  const { deviceId, keep } = useToken();
  const form = useForm({
    initialValues: { businessCode: '', username: '', password: '' },
    validate: { businessCode: required, username: required, password: required },
  });
  const signIn = useMutation({
    mutationFn: () => api.call('session.signIn', { ...form.values, deviceId, deviceName: text.deviceName }),
    onSuccess: keep,
  });

  return (
    <Slip title={text.title}>
      {notice && <Alert color="orange">{notice}</Alert>}
      <form noValidate onSubmit={form.onSubmit(() => signIn.mutate())}>
        <Stack>
          <TextInput label={text.businessCode} autoCapitalize="none" {...form.getInputProps('businessCode')} />
          <TextInput
            label={text.username}
            autoComplete="username"
            autoCapitalize="none"
            {...form.getInputProps('username')}
          />
          <TextInput
            label={text.password}
            type="password"
            autoComplete="current-password"
            {...form.getInputProps('password')}
          />
          <Problem error={signIn.error} />
          <Button size="lg" type="submit" loading={signIn.isPending}>
            {text.signIn}
          </Button>
        </Stack>
      </form>
      <Anchor href="/" ta="center" py={8}>
        {text.toStaffApp}
      </Anchor>
    </Slip>
  );
}
