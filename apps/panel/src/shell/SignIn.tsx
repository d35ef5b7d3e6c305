import { createAuthClient, standardPlatform } from '@garson/client';
import type { SignedIn } from '@garson/contract';
import { can, Refusal } from '@garson/domain';
import { Button, Container, Stack, Text, TextInput, Title } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { shellText as text } from '../text/shell';

export function SignIn({ onSignedIn }: { onSignedIn(session: SignedIn): void }): ReactElement {
  const [problem, setProblem] = useState<string>();
  const [pending, setPending] = useState(false);

  async function submit(form: FormData): Promise<void> {
    const field = (name: string): string => String(form.get(name));
    setPending(true);
    try {
      const session = await createAuthClient({ baseUrl: location.origin, platform: standardPlatform() }).signIn({
        businessCode: field('businessCode'),
        username: field('username'),
        password: field('password'),
        deviceName: text.deviceName,
      });
      if (can(session.user.role, 'manage')) onSignedIn(session);
      else setProblem(text.managersOnly);
    } catch (error) {
      setProblem(error instanceof Refusal ? error.message : text.noNetwork);
    }
    setPending(false);
  }

  return (
    <Container component="main" size={400} py={64}>
      <form
        onSubmit={(event) => {
          event.preventDefault();
          void submit(new FormData(event.currentTarget));
        }}
      >
        <Stack>
          <Title order={1}>{text.title}</Title>
          <TextInput size="md" name="businessCode" label={text.businessCode} autoCapitalize="none" />
          <TextInput size="md" name="username" label={text.username} autoComplete="username" autoCapitalize="none" />
          <TextInput size="md" name="password" label={text.password} type="password" autoComplete="current-password" />
          {problem && (
            <Text role="alert" c="var(--mantine-color-error)">
              {problem}
            </Text>
          )}
          <Button size="lg" type="submit" loading={pending}>
            {text.signIn}
          </Button>
        </Stack>
      </form>
    </Container>
  );
}
