import type { Result } from '@garson/contract';
import { Alert, Anchor, Button, Group, Stack, Text, Title, VisuallyHidden } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import { Check, WifiOff } from 'lucide-react';
import { type ComponentType, type ReactElement, useEffect } from 'react';
import { Link, Redirect, useLocation } from 'wouter';
import { useOnline } from '../data/api';
import { useLive } from '../data/useLive';
import { ConnectDevices } from '../pages/devices/ConnectDevices';
import { StaffList } from '../pages/staff/StaffList';
import { Layout } from '../pages/tables/Layout';
import { useSession } from '../session/useSession';
import { guideText as text } from '../text/guide';
import { shellText } from '../text/shell';
import { Slip } from '../ui/Slip';
import { Waiting } from '../ui/Waiting';
import classes from './guide.module.css';
import { MenuStep } from './MenuStep';

type Progress = Result<'setup.progress'>;

interface Step {
  path: string;
  name: string;
  title: string;
  intro: string;
  doneWhen?: keyof Progress;
  Body: ComponentType;
}

const LAST_STEP: Step = { path: '/cihazlar', ...text.devices, Body: ConnectDevices };
const STEPS: Step[] = [
  { path: '/masalar', ...text.tables, doneWhen: 'hasTables', Body: Layout },
  { path: '/menu', ...text.menu, doneWhen: 'hasMenu', Body: MenuStep },
  { path: '/personel', ...text.staff, doneWhen: 'hasStaff', Body: StaffList },
  LAST_STEP,
];

const PANEL_HOME = '~/panel/';

function Mark({ number, isDone }: { number: number; isDone: boolean }): ReactElement {
  return (
    <span className={classes.mark} data-done={isDone || undefined}>
      {isDone ? <Check size={16} strokeWidth={3} /> : number}
      {isDone && <VisuallyHidden>{text.done}</VisuallyHidden>}
    </span>
  );
}

/** It stores nothing of its own: the step is in the address, and what is done is read from the branch. */
export function Guide(): ReactElement {
  const { business, branches, branch } = useSession();
  const progress = useLive('setup.progress', { branchId: branch.id });
  const isOnline = useOnline();
  const [path] = useLocation();
  useDocumentTitle(`${text.title} · ${shellText.product}`);
  useEffect(() => void scrollTo(0, 0), [path]);
  if (!progress.data) return <Waiting query={progress} />;

  const isDone = ({ doneWhen }: Step): boolean => Boolean(doneWhen && progress.data?.[doneWhen]);
  const at = STEPS.findIndex((step) => step.path === path);
  const [previous, step, next] = [STEPS[at - 1], STEPS[at], STEPS[at + 1]];
  if (!step) return <Redirect to={(STEPS.find((one) => !isDone(one)) ?? LAST_STEP).path} replace />;

  const isSkipping = next && !isDone(step);
  return (
    <Slip title={branches.length > 1 ? `${business.name} · ${branch.name}` : business.name} width={860}>
      <nav aria-label={text.steps} className={classes.steps}>
        <span>
          <Mark number={1} isDone />
          {text.business.name}
        </span>
        {STEPS.map((one, index) => (
          <Link key={one.path} href={one.path} aria-current={one === step ? 'step' : undefined}>
            <Mark number={index + 2} isDone={isDone(one)} />
            {one.name}
          </Link>
        ))}
      </nav>
      {!isOnline && (
        <Alert color="orange" icon={<WifiOff />}>
          {shellText.offline}
        </Alert>
      )}
      <Stack gap={4}>
        <Title order={2}>{step.title}</Title>
        <Text c="dimmed">{step.intro}</Text>
      </Stack>
      <step.Body />
      <Group justify="space-between" className={classes.footer}>
        <Anchor component={Link} href={previous?.path ?? PANEL_HOME} py={10} pr={16}>
          {previous ? text.back : text.toPanel}
        </Anchor>
        <Button component={Link} href={next?.path ?? PANEL_HOME} variant={isSkipping ? 'default' : 'filled'}>
          {isSkipping ? text.skip : next ? text.next : text.finish}
        </Button>
      </Group>
    </Slip>
  );
}
