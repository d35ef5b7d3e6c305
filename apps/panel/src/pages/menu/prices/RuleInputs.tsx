import type { Menu } from '@garson/contract';
import { formatAmount, kurus, PRICE_STEPS, type PriceRule, ROUNDINGS } from '@garson/domain';
import { Checkbox, MultiSelect, NativeSelect, SimpleGrid, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ReactElement } from 'react';
import { menuText } from '../../../text/menu';
import { choicesOf } from '../choices';

const text = menuText.prices;

export interface RuleFields extends Pick<PriceRule, 'rounding' | 'withOptions'> {
  direction: 'rise' | 'cut';
  percent: string;
  /** None means the whole menu. */
  categoryIds: string[];
  step: string;
}

const DIRECTIONS = (['rise', 'cut'] as const).map((value) => ({ value, label: text[value] }));
const STEPS = PRICE_STEPS.map((step) => ({
  value: String(step),
  label: step === 1 ? text.noStep : formatAmount(kurus(step)),
}));

interface Props {
  form: UseFormReturnType<RuleFields>;
  categories: Menu['categories'];
}

export function RuleInputs({ form, categories }: Props): ReactElement {
  return (
    <>
      <SimpleGrid cols={2} spacing={8} verticalSpacing={16}>
        <NativeSelect label={text.direction} data={DIRECTIONS} {...form.getInputProps('direction')} />
        <TextInput
          data-autofocus
          label={text.percent}
          inputMode="decimal"
          autoComplete="off"
          {...form.getInputProps('percent')}
        />
        <NativeSelect label={text.step} data={STEPS} {...form.getInputProps('step')} />
        <NativeSelect
          label={text.rounding}
          disabled={form.values.step === '1'}
          data={ROUNDINGS.map((value) => ({ value, label: text.roundings[value] }))}
          {...form.getInputProps('rounding')}
        />
      </SimpleGrid>
      <MultiSelect
        label={text.categories}
        placeholder={form.values.categoryIds.length === 0 ? text.allCategories : undefined}
        data={choicesOf(categories)}
        {...form.getInputProps('categoryIds')}
      />
      <Checkbox label={text.withOptions} {...form.getInputProps('withOptions', { type: 'checkbox' })} />
    </>
  );
}
