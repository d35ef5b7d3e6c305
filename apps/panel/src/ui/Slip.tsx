import { Stack, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import classes from './ui.module.css';

/** A page on its own, with no navigation around it: one leaf of the pad. */
export function Slip({
  title,
  width = 420,
  children,
}: {
  title: string;
  width?: number;
  children: ReactNode;
}): ReactElement {
  return (
    <Stack component="main" className={classes.slip} maw={width}>
      <Title order={1}>{title}</Title>
      {children}
    </Stack>
  );
}
