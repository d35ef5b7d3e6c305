import { toUpper } from '@garson/domain';
import { Button, Stack, Table, Text, Title } from '@mantine/core';
import { type ReactElement, type ReactNode, useState } from 'react';
import { reportsText } from '../text/reports';
import classes from './ledger.module.css';

/** A titled sheet of the pad. */
export function Sheet({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <Stack component="section" aria-label={title} gap={8} miw={0}>
      <Title order={2} fz={13} c="dimmed" lts={0.6} aria-label={title}>
        {toUpper(title)}
      </Title>
      <div className={classes.sheet}>{children}</div>
    </Stack>
  );
}

/** A cell's main text, with a second line under it. */
export function TwoLines({ main, detail }: { main: ReactNode; detail: ReactNode }): ReactElement {
  return (
    <>
      {main}
      <Text fz={13} c="dimmed">
        {detail}
      </Text>
    </>
  );
}

interface Props<Row> {
  title: string;
  rows: readonly Row[];
  columns: { title: string; isFigure?: boolean; cell(row: NoInfer<Row>): ReactNode }[];
  shownAtFirst?: number;
}

const SHOWN_PER_STEP = 200;

/** A read-only table that unfolds in steps, as it may have thousands of rows. It is not there at all without any. */
export function Ledger<Row>({ title, rows, columns, shownAtFirst = 10 }: Props<Row>): ReactElement | null {
  const [shown, setShown] = useState(shownAtFirst);
  if (rows.length === 0) return null;
  return (
    <Sheet title={title}>
      <Table horizontalSpacing={12} verticalSpacing={8}>
        <Table.Thead>
          <Table.Tr>
            {columns.map(({ title, isFigure }) => (
              <Table.Th key={title} ta={isFigure ? 'right' : undefined}>
                {title}
              </Table.Th>
            ))}
          </Table.Tr>
        </Table.Thead>
        <Table.Tbody>
          {rows.slice(0, shown).map((row, index) => (
            <Table.Tr key={index}>
              {columns.map(({ title, isFigure, cell }) => (
                <Table.Td key={title} className={isFigure ? classes.figure : undefined}>
                  {cell(row)}
                </Table.Td>
              ))}
            </Table.Tr>
          ))}
        </Table.Tbody>
      </Table>
      {rows.length > shown && (
        <Button variant="subtle" fullWidth onClick={() => setShown(shown + SHOWN_PER_STEP)}>
          {reportsText.showMoreOf(rows.length - shown)}
        </Button>
      )}
    </Sheet>
  );
}
