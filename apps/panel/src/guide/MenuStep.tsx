import { Alert, Button, Checkbox, Radio, SimpleGrid, Stack, Text } from '@mantine/core';
import { CircleCheck } from 'lucide-react';
import { type ReactElement, useState } from 'react';
import { useCommand } from '../data/useCommand';
import { useLive } from '../data/useLive';
import { CopyMenuDialog } from '../pages/menu/CopyMenuDialog';
import { QuickItems } from '../pages/menu/QuickItems';
import { MenuImport } from '../pages/menu-file/MenuImport';
import { useSession } from '../session/useSession';
import { guideText } from '../text/guide';
import { Problem } from '../ui/Problem';
import { Waiting } from '../ui/Waiting';
import classes from './guide.module.css';

const text = guideText.menu;

function Sample({ isMenuEmpty }: { isMenuEmpty: boolean }): ReactElement {
  const { branch } = useSession();
  const add = useCommand('menu.addSample');
  const [withAlcohol, setWithAlcohol] = useState(false);
  if (!isMenuEmpty) return <Text>{add.isIdle ? text.sampleNeedsEmpty : text.sampleAdded}</Text>;
  return (
    <Stack align="flex-start">
      <Text>{text.sampleIntro}</Text>
      <Checkbox label={text.withAlcohol} checked={withAlcohol} onChange={() => setWithAlcohol(!withAlcohol)} />
      <Problem error={add.error} />
      <Button loading={add.isPending} onClick={() => add.mutate({ branchId: branch.id, withAlcohol })}>
        {text.addSample}
      </Button>
    </Stack>
  );
}

function Copy(): ReactElement {
  const { branch } = useSession();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button mr="auto" onClick={() => setIsOpen(true)}>
        {text.chooseBranch}
      </Button>
      {isOpen && <CopyMenuDialog branchId={branch.id} onClose={() => setIsOpen(false)} />}
    </>
  );
}

const WAYS = ['file', 'typing', 'sample', 'copy'] as const;

export function MenuStep(): ReactElement {
  const { branch, branches } = useSession();
  const menu = useLive('menu.get', { branchId: branch.id });
  const [way, setWay] = useState('file');
  if (!menu.data) return <Waiting query={menu} />;

  const { items, categories } = menu.data;
  const ways = WAYS.filter((one) => one !== 'copy' || branches.length > 1);
  return (
    <Stack gap={20}>
      <Radio.Group aria-label={text.how} value={way} onChange={setWay}>
        <SimpleGrid cols={{ base: 1, sm: ways.length === 3 ? 3 : 2 }} spacing={8}>
          {ways.map((one) => (
            <Radio.Card key={one} value={one} className={classes.way}>
              <Radio.Indicator />
              {text[one]}
            </Radio.Card>
          ))}
        </SimpleGrid>
      </Radio.Group>
      {way === 'file' && <MenuImport />}
      {way === 'typing' && <QuickItems />}
      {way === 'sample' && <Sample isMenuEmpty={categories.length === 0} />}
      {way === 'copy' && <Copy />}
      {items.length > 0 && (
        <Alert role="status" color="green" icon={<CircleCheck />}>
          {text.count(items.length)}
        </Alert>
      )}
    </Stack>
  );
}
