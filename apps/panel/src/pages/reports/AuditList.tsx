import type { AuditEntry } from '@garson/contract';
import { AUDIT_ACTION_NAMES, formatAmount, formatDateTime } from '@garson/domain';
import { Group, Table, Text } from '@mantine/core';
import { Printer } from 'lucide-react';
import type { ReactElement } from 'react';
import classes from '../../ledger/ledger.module.css';
import { reportsText } from '../../text/reports';

const text = reportsText.audit;

interface Props {
  entries: AuditEntry[];
  showsBranch: boolean;
  utcOffsetMinutes: number;
}

export function AuditList({ entries, showsBranch, utcOffsetMinutes }: Props): ReactElement {
  const circumstances = ({ at, branchName, billNumber, askedBy, approvedBy }: AuditEntry): string =>
    [
      formatDateTime(at, utcOffsetMinutes),
      showsBranch && branchName,
      billNumber !== null && reportsText.bill(billNumber),
      text.people(askedBy, approvedBy),
    ]
      .filter(Boolean)
      .join(' · ');

  return (
    <div className={classes.sheet}>
      <Table aria-label={text.title} horizontalSpacing={16} verticalSpacing={12}>
        <Table.Tbody>
          {entries.map((entry) => (
            <Table.Tr key={entry.id}>
              <Table.Td style={{ overflowWrap: 'anywhere', whiteSpace: 'pre-line' }}>
                <Text>
                  <b>{AUDIT_ACTION_NAMES[entry.action]}</b> · {entry.detail}
                </Text>
                {entry.reason && <Text c="dimmed">{text.reason(entry.reason)}</Text>}
                <Text fz={13} c="dimmed">
                  {circumstances(entry)}
                </Text>
                {entry.afterPrint && (
                  <Group gap={4} mt={4} fz={13} fw={600} c="var(--mantine-color-error)" wrap="nowrap">
                    <Printer size={16} aria-hidden />
                    {text.afterPrint}
                  </Group>
                )}
              </Table.Td>
              <Table.Td className={classes.figure} fz={16} pl={0} style={{ verticalAlign: 'top' }}>
                {entry.amount !== null && formatAmount(entry.amount)}
              </Table.Td>
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
    </div>
  );
}
