import type { AuditEntry } from '@garson/contract';
import { AUDIT_ACTION_NAMES, formatTime } from '@garson/domain';
import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useSession } from '../../session/useSession';
import { reportsText as text } from '../../text/reports';
import { Amount, Badge, makeStyles, Stack, space, Text } from '../../ui';

const joined = (parts: (string | null | false)[]): string => parts.filter(Boolean).join(' · ');

export function CorrectionRow({ entry }: { entry: AuditEntry }): ReactElement {
  const styles = useStyles();
  const { utcOffsetMinutes } = useSession().business;
  const { action, detail, amount, reason, billNumber, askedBy, approvedBy } = entry;
  return (
    <View accessible style={styles.row}>
      <Stack row>
        <Text bold style={styles.title}>
          {AUDIT_ACTION_NAMES[action]}
        </Text>
        {amount !== null && <Amount value={amount} />}
      </Stack>
      <Text>{detail}</Text>
      {reason ? <Text tone="pencil">{text.reason(reason)}</Text> : null}
      <Text variant="caption" tone="pencil">
        {joined([formatTime(entry.at, utcOffsetMinutes), billNumber !== null && text.bill(billNumber)])}
      </Text>
      <Text variant="caption" tone="pencil">
        {text.people(askedBy, approvedBy)}
      </Text>
      {entry.afterPrint && (
        <View style={styles.flag}>
          <Badge tone="danger" icon={Printer} label={text.afterPrint} />
        </View>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    backgroundColor: colors.paper,
    borderBottomWidth: 1,
    borderColor: colors.rule,
  },
  title: { flex: 1 },
  flag: { alignSelf: 'flex-start', marginTop: space.xs },
}));
