import {
  businessCodeProblem,
  LIMITS,
  MIN_PASSWORD_LENGTH,
  passwordProblem,
  suggestBusinessCode,
  usernameProblem,
} from '@garson/domain';
import { Button, SimpleGrid, Stack, Text, TextInput } from '@mantine/core';
import { isNotEmpty, matchesField, useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useLocation } from 'wouter';
import { useApi } from '../data/api';
import { useToken } from '../session/useToken';
import { claimText as text } from '../text/guide';
import { shellText } from '../text/shell';
import { Problem } from '../ui/Problem';
import { Slip } from '../ui/Slip';

interface Props {
  setupToken: string;
  /** The claim may have gone through unanswered, or lost to another. */
  onFailed(): void;
}

const NAME = { maxLength: LIMITS.nameLength };
const CODE = { autoCapitalize: 'none', autoCorrect: 'off', spellCheck: false };
const PASSWORD = { type: 'password', autoComplete: 'new-password' };

export function Claim({ setupToken, onFailed }: Props): ReactElement {
  const api = useApi();
  const { keep } = useToken();
  const [, navigate] = useLocation();
  const form = useForm({
    initialValues: { businessName: '', businessCode: '', ownerName: '', username: '', password: '', passwordAgain: '' },
    validate: {
      businessName: isNotEmpty(text.required),
      businessCode: (code) => businessCodeProblem(code.trim()),
      ownerName: isNotEmpty(text.required),
      username: usernameProblem,
      password: passwordProblem,
      passwordAgain: matchesField('password', text.passwordsDiffer),
    },
  });
  form.watch('businessName', ({ previousValue, value }) => {
    const isOurs = form.getValues().businessCode === suggestBusinessCode(previousValue);
    if (isOurs) form.setFieldValue('businessCode', suggestBusinessCode(value));
  });
  const claim = useMutation({
    async mutationFn({ passwordAgain: _, ...fields }: typeof form.values) {
      await api.call('setup.claim', { setupToken, ...fields });
      const { businessCode, username, password } = fields;
      return api.call('session.signIn', { businessCode, username, password, deviceName: shellText.deviceName });
    },
    onSuccess(signedIn) {
      // This also takes the spent token out of the address bar.
      navigate('/kurulum', { replace: true });
      keep(signedIn);
    },
    onError: () => void onFailed(),
  });

  return (
    <Slip title={text.title} width={560}>
      <Text>{text.intro}</Text>
      <form noValidate onSubmit={form.onSubmit((fields) => claim.mutate(fields))}>
        <Stack>
          <TextInput
            label={text.businessName}
            autoComplete="organization"
            {...NAME}
            {...form.getInputProps('businessName')}
          />
          <TextInput
            label={text.businessCode}
            description={text.businessCodeHint}
            {...CODE}
            {...form.getInputProps('businessCode')}
          />
          <SimpleGrid cols={{ base: 1, xs: 2 }}>
            <TextInput label={text.ownerName} autoComplete="name" {...NAME} {...form.getInputProps('ownerName')} />
            <TextInput label={text.username} autoComplete="username" {...CODE} {...form.getInputProps('username')} />
            <TextInput
              label={text.password}
              placeholder={text.passwordHint(MIN_PASSWORD_LENGTH)}
              {...PASSWORD}
              {...form.getInputProps('password')}
            />
            <TextInput label={text.passwordAgain} {...PASSWORD} {...form.getInputProps('passwordAgain')} />
          </SimpleGrid>
          <Problem error={claim.error} />
          <Button size="lg" type="submit" loading={claim.isPending}>
            {text.submit}
          </Button>
        </Stack>
      </form>
    </Slip>
  );
}
