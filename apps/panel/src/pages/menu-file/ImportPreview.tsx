import type { MenuImportPreview } from '@garson/contract';
import { formatAmount, rowLabel } from '@garson/domain';
import { Alert, Stack, Text } from '@mantine/core';
import { CircleAlert } from 'lucide-react';
import type { ReactElement, ReactNode } from 'react';
import { Ledger, TwoLines } from '../../ledger/Ledger';
import { menuFileText as text } from '../../text/menu-file';
import classes from './menu-file.module.css';

const NAME_LISTS = ['newCategories', 'newStations', 'ignoredColumns', 'ignoredSheets'] as const;

const itemColumn = {
  title: text.item,
  cell: ({ name, category }: { name: string; category: string }) => <TwoLines main={name} detail={category} />,
};

/** On a laptop the preview starts below the fold, where choosing a file would seem to have done nothing. */
function reveal(preview: HTMLElement | null): void {
  preview?.scrollIntoView({ block: 'start' });
}

/** `children` come straight after the summary, so that the main action is not under a long list. */
export function ImportPreview({
  preview,
  children,
}: {
  preview: MenuImportPreview;
  children: ReactNode;
}): ReactElement {
  const { problems, additions, changes } = preview;
  if (problems.length > 0) {
    return (
      <Stack ref={reveal} className={classes.revealed}>
        <Alert color="red" icon={<CircleAlert />} title={text.problems(problems.length)}>
          {text.problemsDetail}
        </Alert>
        <Ledger
          title={text.badRows}
          rows={problems}
          shownAtFirst={50}
          columns={[
            {
              title: text.row,
              cell: (problem) => (
                <Text miw={72} inherit>
                  {rowLabel(problem)}
                </Text>
              ),
            },
            { title: text.cause, cell: ({ message }) => message },
          ]}
        />
      </Stack>
    );
  }

  const omitsAlcohol = additions.length > 0 && preview.plan?.added.every(({ alcohol }) => alcohol === undefined);
  return (
    <Stack ref={reveal} className={classes.revealed}>
      <Stack gap={4} role="status">
        <Text fz={18} fw={600}>
          {text.counts(additions.length, changes.length, preview.unchangedCount)}
        </Text>
        <Text c="dimmed">{additions.length + changes.length === 0 ? text.nothingToDo : text.keptNote}</Text>
        {NAME_LISTS.filter((list) => preview[list].length > 0).map((list) => (
          <Text key={list}>
            <b>{text[list]}:</b> {preview[list].join(', ')}
          </Text>
        ))}
        {omitsAlcohol && <Text c="dimmed">{text.alcoholNote}</Text>}
      </Stack>
      {children}
      <Ledger
        title={text.skippedRows}
        rows={preview.skippedRows}
        columns={[
          { title: text.row, cell: rowLabel },
          { title: text.content, cell: ({ message }) => message },
        ]}
      />
      <Ledger
        title={text.changes}
        rows={changes}
        shownAtFirst={20}
        columns={[
          itemColumn,
          {
            title: text.change,
            cell: ({ fields }) =>
              fields.map(({ title, from, to }) => (
                <div key={title}>
                  {title}: {from || text.notEntered} → <b>{to}</b>
                </div>
              )),
          },
        ]}
      />
      <Ledger
        title={text.additions}
        rows={additions}
        shownAtFirst={20}
        columns={[
          itemColumn,
          { title: text.station, cell: ({ station }) => station ?? text.noStation },
          { title: text.price, isFigure: true, cell: ({ price }) => formatAmount(price) },
        ]}
      />
    </Stack>
  );
}
