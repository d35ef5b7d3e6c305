import type { Menu, MenuItem } from '@garson/contract';
import { PRICE_CHANGE_PCT, PRICE_STEPS, type PriceRule, priceChanges, Refusal } from '@garson/domain';
import { Button } from '@mantine/core';
import { useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import { type ReactElement, useMemo, useState } from 'react';
import { useCommand } from '../../../data/useCommand';
import { useSession } from '../../../session/useSession';
import { menuText } from '../../../text/menu';
import { FormDialog } from '../../../ui/FormDialog';
import { PricePreview } from './PricePreview';
import { type RuleFields, RuleInputs } from './RuleInputs';

const text = menuText.prices;

function percentProblem(typed: string, { direction }: RuleFields): string | null {
  const max = direction === 'rise' ? PRICE_CHANGE_PCT.max : -PRICE_CHANGE_PCT.min;
  const percent = percentIn(typed);
  return percent > 0 && percent <= max ? null : text.percentInvalid(max);
}

/** `12,5`, `12.5` or `%12,5`. */
function percentIn(typed: string): number {
  return Number(/^%?\s*(\d+(?:[.,]\d{1,2})?)\s*%?$/.exec(typed.trim())?.[1]?.replace(',', '.'));
}

function ruleOf({ direction, percent, step, rounding, withOptions }: RuleFields): PriceRule {
  return {
    percent: percentIn(percent) * (direction === 'rise' ? 1 : -1),
    step: PRICE_STEPS.find((candidate) => String(candidate) === step) ?? 1,
    rounding: step === '1' ? 'nearest' : rounding,
    withOptions,
  };
}

export function PricesDialog({ menu, onClose }: { menu: Menu; onClose(): void }): ReactElement {
  const branchId = useSession().branch.id;
  const change = useCommand('menu.changePrices');
  const form = useForm<RuleFields>({
    initialValues: {
      direction: 'rise',
      percent: '',
      categoryIds: [],
      step: '100',
      rounding: 'nearest',
      withOptions: true,
    },
    validate: { percent: percentProblem },
  });
  // The preview keeps the prices that it was made from. Were it to follow the menu, pressing again after a lost
  // answer would put the rise on top of itself.
  const [previewed, setPreviewed] = useState<{ rule: PriceRule; items: MenuItem[] }>();
  const changes = useMemo(() => (previewed ? priceChanges(previewed.items, previewed.rule) : []), [previewed]);

  function preview(fields: RuleFields): void {
    const { categoryIds } = fields;
    const items = menu.items.filter(({ categoryId }) => categoryIds.length === 0 || categoryIds.includes(categoryId));
    change.reset();
    setPreviewed({ rule: ruleOf(fields), items });
  }

  function apply(rule: PriceRule): void {
    const items = changes.map(({ item }) => ({ itemId: item.id, shownPrice: item.price }));
    change.mutate(
      { branchId, rule, items },
      {
        onSuccess({ changedCount }) {
          notifications.show({ color: 'green', message: text.applied(changedCount) });
          onClose();
        },
        onError: (error) => error instanceof Refusal && error.isFinal && setPreviewed(undefined),
      },
    );
  }

  const back = (): void => setPreviewed(undefined);
  const step = !previewed
    ? { submitLabel: text.preview, onSubmit: form.onSubmit(preview) }
    : changes.length > 0 && changes.every(({ problem }) => !problem)
      ? { submitLabel: text.apply, onSubmit: () => apply(previewed.rule) }
      : { submitLabel: text.editRule, onSubmit: back };

  return (
    <FormDialog large title={text.title} commands={[change]} onClose={onClose} {...step}>
      {previewed ? (
        <PricePreview rule={previewed.rule} itemCount={previewed.items.length} changes={changes}>
          <Button variant="default" onClick={back}>
            {text.editRule}
          </Button>
        </PricePreview>
      ) : (
        <RuleInputs form={form} categories={menu.categories} />
      )}
    </FormDialog>
  );
}
