import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useOnline } from '../../data/useOnline';
import { useDevice } from '../../device/deviceContext';
import { useQueueBlock } from '../../outbox/useQueueBlock';
import { useSession } from '../../session/useSession';
import { settingsText as text } from '../../text/settings';
import { ChoiceRow, Section } from '../../ui';

export function BranchChoice(): ReactElement | null {
  const { session } = useDevice();
  const { branch, branches } = useSession();
  const online = useOnline();
  const blocked = useQueueBlock() ?? (online ? undefined : text.branchNeedsServer);
  if (branches.length < 2) return null;
  return (
    <Section title={text.branch}>
      <View role="radiogroup" aria-label={text.branch}>
        {branches.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            title={name}
            checked={id === branch.id}
            disabledReason={id === branch.id ? undefined : blocked}
            onPress={() => id !== branch.id && session.switchBranch(id)}
          />
        ))}
      </View>
    </Section>
  );
}
