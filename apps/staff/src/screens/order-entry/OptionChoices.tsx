import { choiceProblem, formatAmount, type Option, type OptionGroup, toggleOption } from '@garson/domain';
import type { ReactElement } from 'react';
import { orderText } from '../../text/order';
import { Chip, Stack, Text } from '../../ui';

interface Props {
  group: OptionGroup;
  chosen: string[];
  /** The waiter has tried to add the item, so a missing choice is now a fault. */
  tried: boolean;
  onChange: (chosen: string[]) => void;
}

function labelOf({ name, priceDelta }: Option): string {
  return priceDelta === 0 ? name : `${name} ${priceDelta > 0 ? '+' : ''}${formatAmount(priceDelta)}`;
}

export function OptionChoices({ group, chosen, tried, onChange }: Props): ReactElement {
  const multiple = group.max > 1;
  const full = multiple && group.options.filter(({ id }) => chosen.includes(id)).length >= group.max;
  const faulty = tried && choiceProblem(group, chosen) !== null;
  return (
    <Stack gap="sm">
      <Stack row wrap gap="sm">
        <Text bold>{group.name}</Text>
        <Text variant="caption" bold={faulty} tone={faulty ? 'danger' : 'pencil'}>
          {orderText.sheet.rule(group.min, group.max)}
        </Text>
      </Stack>
      <Stack row wrap gap="sm" role={multiple ? 'group' : 'radiogroup'} aria-label={group.name}>
        {group.options.map((option) => (
          <Chip
            key={option.id}
            label={labelOf(option)}
            multiple={multiple}
            selected={chosen.includes(option.id)}
            disabled={full && !chosen.includes(option.id)}
            onPress={() => onChange(toggleOption(chosen, group, option.id))}
          />
        ))}
      </Stack>
    </Stack>
  );
}
