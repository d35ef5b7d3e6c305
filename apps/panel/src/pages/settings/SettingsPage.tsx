import type { ManagedBranch } from '@garson/contract';
import { can } from '@garson/domain';
import { Button, Group, Stack, Text } from '@mantine/core';
import { useSessionStorage } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { Link } from 'wouter';
import { useCommand } from '../../data/useCommand';
import { useLive } from '../../data/useLive';
import { useSession } from '../../session/useSession';
import { commonText } from '../../text/common';
import { settingsText as text } from '../../text/settings';
import { Page } from '../../ui/Page';
import { Problem } from '../../ui/Problem';
import { Waiting } from '../../ui/Waiting';
import { BranchFields, BusinessFields, type BusinessSettings } from './SettingsFields';
import classes from './settings.module.css';

export function SettingsPage(): ReactElement {
  const { branch } = useSession();
  const query = useLive('branches.list', {});
  const stored = query.data?.branches.find(({ id }) => id === branch.id);
  const guide = (
    <Button component={Link} href="~/panel/kurulum" variant="default">
      {text.guide}
    </Button>
  );
  return (
    <Page title={text.title} intro={text.intro(branch.name)} actions={guide}>
      {stored ? <SettingsForm stored={stored} /> : <Waiting query={query} />}
    </Page>
  );
}

const isEmpty = (edits: object): boolean => Object.keys(edits).length === 0;

/** Unsaved edits are still there after a look at another page. */
function useEdits<Values>(ofId: string) {
  const key = `panel.edits.${useSession().user.id}.${ofId}`;
  return useSessionStorage<Partial<Values>>({ key, defaultValue: {}, getInitialValueInEffect: false });
}

/** It holds only what was edited, so saving never undoes what a colleague changed meanwhile. */
function SettingsForm({ stored }: { stored: ManagedBranch }): ReactElement {
  const { user, business } = useSession();
  const saveBranch = useCommand('branches.update');
  const saveBusiness = useCommand('business.update');
  const [branchEdits, setBranchEdits] = useEdits<ManagedBranch>(stored.id);
  const [businessEdits, setBusinessEdits] = useEdits<BusinessSettings>(business.id);
  const isDirty = !isEmpty(branchEdits) || !isEmpty(businessEdits);
  const isSaving = saveBranch.isPending || saveBusiness.isPending;

  function save(): void {
    saveBranch.mutate({ branchId: stored.id, ...branchEdits }, { onSuccess: () => setBranchEdits({}) });
    if (!isEmpty(businessEdits)) saveBusiness.mutate(businessEdits, { onSuccess: () => setBusinessEdits({}) });
  }

  function discard(): void {
    setBranchEdits({});
    setBusinessEdits({});
    saveBranch.reset();
    saveBusiness.reset();
  }

  return (
    <Stack gap={24} maw={680}>
      <Stack gap={24} inert={isSaving}>
        <BranchFields
          values={{ ...stored, ...branchEdits }}
          onEdit={(edit) => setBranchEdits((edits) => ({ ...edits, ...edit }))}
        />
        {can(user.role, 'own') && (
          <BusinessFields
            code={business.code}
            values={{ ...business, ...businessEdits }}
            onEdit={(edit) => setBusinessEdits((edits) => ({ ...edits, ...edit }))}
          />
        )}
      </Stack>
      <Stack gap={8} className={classes.saveBar}>
        <Problem error={saveBranch.error ?? saveBusiness.error} />
        <Group gap={8}>
          <Button loading={isSaving} onClick={save}>
            {commonText.save}
          </Button>
          {isDirty && (
            <Button variant="default" onClick={discard}>
              {commonText.cancel}
            </Button>
          )}
          <Text role="status">{isDirty ? text.unsaved : saveBranch.isSuccess && text.saved}</Text>
        </Group>
      </Stack>
    </Stack>
  );
}
