import type { PaperLine } from '@garson/contract';
import { Box } from '@mantine/core';
import type { ReactElement } from 'react';
import { printingText } from '../../text/printing';
import classes from './Paper.module.css';

/** The very lines that the printer is sent, column for column. */
export function Paper({ columns, lines }: { columns: number; lines: PaperLine[] }): ReactElement {
  return (
    <Box
      component="figure"
      aria-label={printingText.jobs.paper}
      className={classes.roll}
      style={{ '--columns': columns }}
    >
      <div className={classes.lines}>
        {lines.map(({ text, size, bold, inverted }, index) => (
          <div key={index} className={classes.line} data-size={size} data-bold={bold} data-inverted={inverted}>
            <span>{text}</span>
          </div>
        ))}
      </div>
    </Box>
  );
}
