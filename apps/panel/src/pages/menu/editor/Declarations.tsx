import { ALLERGEN_NAMES, ALLERGENS, defaultVatRate, LIMITS } from '@garson/domain';
import { Checkbox, Group, Radio, SimpleGrid, Textarea, TextInput, Title } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { ComponentProps, ReactElement } from 'react';
import { menuText } from '../../../text/menu';
import type { ItemFields } from './item-fields';

const text = menuText.declarations;

function Answers(props: Omit<ComponentProps<typeof Radio.Group>, 'children'>): ReactElement {
  return (
    <Radio.Group {...props}>
      <Group gap={16} mih={44}>
        {Object.entries(text.answers).map(([value, label]) => (
          <Radio key={value} value={value} label={label} />
        ))}
      </Group>
    </Radio.Group>
  );
}

export function Declarations({ form }: { form: UseFormReturnType<ItemFields> }): ReactElement {
  const { hasAllergens, alcohol, vatRate } = form.values;

  /** The KDV rate follows, unless somebody has set another. */
  function setAlcohol(next: boolean): void {
    const follows = vatRate === String(defaultVatRate(alcohol));
    form.setValues({ alcohol: next, vatRate: follows ? String(defaultVatRate(next)) : vatRate });
  }

  return (
    <>
      <Title order={3} fz={18}>
        {text.title}
      </Title>
      <Answers label={text.allergens} description={text.unknownHint} {...form.getInputProps('hasAllergens')} />
      {hasAllergens === 'yes' && (
        <Checkbox.Group label={text.whichAllergens} {...form.getInputProps('allergens')}>
          <SimpleGrid cols={{ base: 2, sm: 3 }} spacing={8} verticalSpacing={20} my={12}>
            {ALLERGENS.map((allergen) => (
              <Checkbox key={allergen} value={allergen} label={ALLERGEN_NAMES[allergen]} />
            ))}
          </SimpleGrid>
        </Checkbox.Group>
      )}
      <Answers label={text.pork} {...form.getInputProps('pork')} />
      <Checkbox
        label={text.alcohol}
        description={alcohol && text.vatNote(vatRate)}
        checked={alcohol}
        onChange={(event) => setAlcohol(event.currentTarget.checked)}
      />
      <Textarea
        label={text.ingredients}
        rows={2}
        maxLength={LIMITS.descriptionLength}
        {...form.getInputProps('ingredients')}
      />
      <TextInput
        label={text.calories}
        maw={200}
        inputMode="numeric"
        autoComplete="off"
        {...form.getInputProps('calories')}
      />
    </>
  );
}
