import { NoAnswerError } from '@garson/client';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { SERVER_KEY } from '../../data/serverLink';
import { useDevice } from '../../device/deviceContext';
import { host } from '../../device/host';
import { useStored } from '../../storage/useStored';
import { commonText } from '../../text/common';
import { sessionText } from '../../text/session';
import { Banner, Button, Stack, Text } from '../../ui';
import { FormField } from '../../ui/FormField';
import { ServerSheet } from './ServerSheet';
import { SignedOutNotices } from './SignedOutNotices';
import { SignInSlip } from './SignInSlip';

const text = sessionText.signIn;

export function SignInScreen(): ReactElement {
  const { session } = useDevice();
  const serverUrl = useStored<string>(SERVER_KEY)[0] ?? host.defaultServerUrl;
  const [lastCode = '', setLastCode] = useStored<string>('businessCode');
  const [failure, setFailure] = useState<Error>();
  const [changingServer, setChangingServer] = useState(false);
  const { control, handleSubmit, setFocus, formState } = useForm({
    defaultValues: { businessCode: lastCode, username: '', password: '' },
  });

  const submit = handleSubmit(async (credentials) => {
    if (!serverUrl) return setChangingServer(true);
    setFailure(undefined);
    await session.signIn(credentials).then(() => setLastCode(credentials.businessCode.trim()), setFailure);
  });
  const unanswered = failure instanceof NoAnswerError;

  const serverLine = (
    <Stack row gap="xs">
      <Stack grow gap="xs">
        <Text variant="caption" tone="pencil">
          {serverUrl ? `${sessionText.server.title}: ${serverUrl}` : sessionText.server.none}
        </Text>
      </Stack>
      <Button
        kind="quiet"
        label={sessionText.server.change}
        accessibilityLabel={sessionText.server.changeAddress}
        onPress={() => setChangingServer(true)}
      />
    </Stack>
  );

  return (
    <SignInSlip stub={serverLine}>
      <SignedOutNotices />
      <FormField
        control={control}
        name="businessCode"
        rules={{ required: text.businessCodeMissing }}
        label={text.businessCode}
        onNext={() => setFocus('username')}
      />
      <FormField
        control={control}
        name="username"
        rules={{ required: text.usernameMissing }}
        label={text.username}
        autoComplete="username"
        onNext={() => setFocus('password')}
      />
      <FormField
        control={control}
        name="password"
        rules={{ required: text.passwordMissing }}
        label={text.password}
        secret
        autoComplete="current-password"
        onSubmitEditing={() => submit()}
      />
      {failure && (
        <Banner
          title={failure.message}
          detail={unanswered && failure.reason !== 'fault' ? text.checkNetwork : undefined}
        />
      )}
      <Button
        large
        label={unanswered ? commonText.retry : text.submit}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      {changingServer && <ServerSheet current={serverUrl} onClose={() => setChangingServer(false)} />}
    </SignInSlip>
  );
}
