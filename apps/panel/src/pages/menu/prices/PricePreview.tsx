import type { MenuItem } from '@garson/contract';
import { formatAmount, type PriceChange, type PriceRule, priceRuleName } from '@garson/domain';
import { Group, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { Ledger, TwoLines } from '../../../ledger/Ledger';
import { menuText } from '../../../text/menu';
import { Problem } from '../../../ui/Problem';
import classes from '../menu.module.css';

const text = menuText.prices;

interface Props {
  rule: PriceRule;
  /** How many items the rule was put to. */
  itemCount: number;
  changes: readonly PriceChange<MenuItem>[];
  /** The way back to the rule. */
  children: ReactNode;
}

function optionChanges({ options }: PriceChange<MenuItem>): ReactElement[] {
  return options.map(({ option, priceDelta }) => (
    <Text key={option.id} span inherit display="block">
      {option.name} <span className={classes.amount}>{formatAmount(option.priceDelta)} →</span>{' '}
      <span className={classes.amount}>{formatAmount(priceDelta)}</span>
    </Text>
  ));
}

export function PricePreview({ rule, itemCount, changes, children }: Props): ReactElement {
  const problem = changes.length === 0 ? text.nothing : changes.find((change) => change.problem)?.problem;
  if (problem) return <Problem error={{ message: problem }} />;

  return (
    <>
      <Stack gap={4} role="status">
        <Text fz={18} fw={600}>
          {text.summary(priceRuleName(rule), changes.length)}
        </Text>
        <Text c="dimmed">
          {itemCount > changes.length && text.unchanged(itemCount - changes.length)} {text.soldNote}
        </Text>
      </Stack>
      <Group>{children}</Group>
      <Ledger
        title={text.list}
        rows={changes}
        shownAtFirst={50}
        columns={[
          { title: text.item, cell: (change) => <TwoLines main={change.item.name} detail={optionChanges(change)} /> },
          { title: text.before, isFigure: true, cell: ({ item }) => formatAmount(item.price) },
          { title: text.after, isFigure: true, cell: ({ price }) => <b>{formatAmount(price)}</b> },
        ]}
      />
    </>
  );
}
