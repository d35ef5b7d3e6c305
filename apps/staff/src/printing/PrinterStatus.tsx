import Printer from 'lucide-react-native/icons/printer';
import type { ReactElement } from 'react';
import { commonText } from '../text/common';
import { printingText as text } from '../text/printing';
import { Row, Section } from '../ui';
import { PrinterRow } from './PrinterRow';
import { TroubledJobSlip } from './TroubledJobSlip';
import { usePrinters } from './usePrinters';
import { useTroubledJobs } from './useTroubledJobs';

export function PrinterStatus(): ReactElement {
  const { printers, error } = usePrinters();
  const jobs = useTroubledJobs() ?? [];
  return (
    <>
      <Section title={text.printers}>
        {!printers && (
          <Row icon={Printer} title={error ? text.stateUnknown : commonText.loading} subtitle={error?.message} />
        )}
        {printers?.length === 0 && <Row icon={Printer} title={text.noPrinters} subtitle={text.noPrintersHint} />}
        {printers?.map((printer) => (
          <PrinterRow key={printer.id} printer={printer} />
        ))}
      </Section>
      {jobs.length > 0 && (
        <Section title={text.unprinted}>
          {jobs.map((job) => (
            <TroubledJobSlip key={job.id} job={job} />
          ))}
        </Section>
      )}
    </>
  );
}
