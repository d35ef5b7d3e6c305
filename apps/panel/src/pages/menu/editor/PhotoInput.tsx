import { Button, FileButton, Group, Image, Input } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import type { UseMutationResult } from '@tanstack/react-query';
import { ImagePlus } from 'lucide-react';
import { type ReactElement, useRef } from 'react';
import { menuText } from '../../../text/menu';
import type { ItemFields } from './item-fields';

const text = menuText.photo;

interface Props {
  form: UseFormReturnType<ItemFields>;
  /** The photo that is saved. */
  photoId: string | null;
  shrinking: UseMutationResult<string, Error, File>;
}

export function PhotoInput({ form, photoId, shrinking }: Props): ReactElement {
  const forgetFile = useRef<() => void>(null);
  const { photo } = form.values;
  const source = photo === undefined ? photoId && `/photos/${photoId}` : photo && `data:image/jpeg;base64,${photo}`;

  function choose(file: File | null): void {
    if (file) shrinking.mutate(file);
    forgetFile.current?.();
  }

  return (
    <Input.Wrapper
      label={text.title}
      labelElement="div"
      description={text.hint}
      error={shrinking.error?.message}
      errorProps={{ role: 'alert' }}
    >
      <Group gap={8} my={8}>
        {source && <Image src={source} alt={text.preview} w={128} h={96} radius="sm" />}
        <FileButton
          accept="image/jpeg,image/png,image/webp"
          resetRef={forgetFile}
          inputProps={{ 'aria-label': text.input }}
          onChange={choose}
        >
          {(props) => (
            <Button {...props} variant="default" loading={shrinking.isPending} leftSection={<ImagePlus size={20} />}>
              {source ? text.change : text.choose}
            </Button>
          )}
        </FileButton>
        {source && (
          <Button variant="subtle" onClick={() => form.setFieldValue('photo', null)}>
            {text.remove}
          </Button>
        )}
      </Group>
    </Input.Wrapper>
  );
}
