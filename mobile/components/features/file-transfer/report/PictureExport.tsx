import type { CircuitContent } from '@blinkbench/contracts/records';
import {
  drawCircuitPicture,
  drawDisplayPicture,
  usePartName,
  useSchematicLayout,
} from '@blinkbench/mobile/components/features/circuit-canvas';
import type { LastRun } from '@blinkbench/mobile/components/features/simulation';
import { useAdapters } from '@blinkbench/mobile/src/adapters/adapters';
import { toByteArray } from 'base64-js';
import type { ReactElement } from 'react';

import { convertTitleToBaseName } from '../output-files';
import { PictureCapture } from './PictureCapture';
import { formatReportHtml } from './report-html';
import { useReport } from './useReport';

interface PictureExportProps {
  format: 'picture' | 'report';
  circuit: CircuitContent;
  lastRun: LastRun | undefined;
  /** Receives the task that delivers the file, once its pictures are ready. */
  onReady: (exportFile: () => Promise<void>) => void;
}

/** Prepares one export that needs pictures, when it mounts. */
export function PictureExport({ format, circuit, lastRun, onReady }: PictureExportProps): ReactElement {
  const { fileTransfer } = useAdapters();
  const formatPartName = usePartName();
  const createReport = useReport(circuit, lastRun);
  const layout = useSchematicLayout(circuit);
  const circuitPicture = drawCircuitPicture(layout, lastRun?.isOutdated ? undefined : lastRun?.partStates);
  const displays = ((format === 'report' && lastRun?.components) || []).flatMap((component) => {
    const picture = drawDisplayPicture(component, lastRun?.partStates[component.id]);
    return picture ? { title: formatPartName(component), picture } : [];
  });

  function exportImages(images: string[]): Promise<void> {
    const baseName = convertTitleToBaseName(circuit.title);
    if (format === 'picture') {
      return fileTransfer.exportFile({
        name: `${baseName}.png`,
        mimeType: 'image/png',
        content: toByteArray(images[0]),
      });
    }
    const displayImages = displays.map(({ title }, index) => ({ title, image: images[index] }));
    const html = formatReportHtml(createReport(images.at(displays.length), displayImages));
    return fileTransfer.exportPdf(`${baseName}.pdf`, html);
  }

  return (
    <PictureCapture
      pictures={displays.map(({ picture }) => picture).concat(circuitPicture ?? [])}
      onCapture={(images) => onReady(() => exportImages(images))}
    />
  );
}
