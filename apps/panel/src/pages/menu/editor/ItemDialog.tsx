import type { Menu, MenuItem } from '@garson/contract';
import { Button, Divider } from '@mantine/core';
import { useForm } from '@mantine/form';
import { notifications } from '@mantine/notifications';
import { useMutation } from '@tanstack/react-query';
import { Trash2 } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../../../data/useCommand';
import { menuText as text } from '../../../text/menu';
import { ConfirmDialog } from '../../../ui/ConfirmDialog';
import { FormDialog } from '../../../ui/FormDialog';
import { BasicInputs } from './BasicInputs';
import { Declarations } from './Declarations';
import { blankFields, changedIn, fieldsOf, type ItemFields, readFields } from './item-fields';
import { OptionGroups } from './OptionGroups';
import { PhotoInput } from './PhotoInput';
import { shrinkPhoto } from './shrink-photo';

interface Props {
  menu: Menu;
  /** As it was when the dialog opened. Without it, a new one is added. */
  item: MenuItem | undefined;
  categoryId: string | undefined;
  onClose(): void;
}

export function ItemDialog({ menu, item, categoryId, onClose }: Props): ReactElement {
  const create = useCommand('items.create');
  const update = useCommand('items.update');
  const [isRemoving, setIsRemoving] = useState(false);
  const [initialValues] = useState(() => (item ? fieldsOf(item) : blankFields(menu, categoryId)));
  const form = useForm<ItemFields>({ initialValues, validate: (fields) => readFields(fields).errors });
  const shrinking = useMutation({ mutationFn: shrinkPhoto, onSuccess: (photo) => form.setFieldValue('photo', photo) });
  const [firstError] = Object.values(form.errors);

  function save(fields: ItemFields): void {
    const { input } = readFields(fields);
    const changes = changedIn(input, readFields(initialValues).input);
    function onSuccess(): void {
      notifications.show({ color: 'green', message: text.item.saved(input.name) });
      onClose();
    }
    if (!item) create.mutate(input, { onSuccess });
    else if (Object.keys(changes).length > 0) update.mutate({ itemId: item.id, ...changes }, { onSuccess });
    else onClose();
  }

  if (item && isRemoving) {
    return (
      <ConfirmDialog
        title={text.item.remove}
        warning={text.item.removeWarning(item.name)}
        command="items.remove"
        input={{ itemId: item.id }}
        onDone={onClose}
        onClose={() => setIsRemoving(false)}
      />
    );
  }
  // The form is long, so the footer repeats an error that may be out of sight.
  const checking = {
    isPending: shrinking.isPending,
    error: firstError ? new Error(text.item.notSaved(String(firstError))) : null,
  };
  return (
    <FormDialog
      large
      title={item ? text.item.edit : text.addItem}
      commands={[checking, create, update]}
      isDirty={form.isDirty()}
      onSubmit={form.onSubmit(save, (errors) => form.getInputNode(Object.keys(errors)[0] ?? '')?.focus())}
      onClose={onClose}
    >
      <BasicInputs form={form} menu={menu} isNew={!item} />
      <PhotoInput form={form} photoId={item?.photoId ?? null} shrinking={shrinking} />
      <Divider />
      <OptionGroups form={form} menu={menu} />
      <Divider />
      <Declarations form={form} />
      {item && (
        <Button variant="subtle" color="red" leftSection={<Trash2 size={20} />} onClick={() => setIsRemoving(true)}>
          {text.item.remove}
        </Button>
      )}
    </FormDialog>
  );
}
