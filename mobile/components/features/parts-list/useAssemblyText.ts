import type { Schematic } from '@blinkbench/engine/circuit';
import { useTranslation } from '@blinkbench/mobile/src/i18n';

import { useAssemblyGuide } from './useAssemblyGuide';

/** Returns what `PartsList` shows, as plain text. */
export function useAssemblyText(schematic: Schematic): string {
  const { t } = useTranslation('partsList');
  const { partGroups, jumperCount, instructions } = useAssemblyGuide(schematic);
  const lines = [t('parts')];
  for (const { name, count, bands } of partGroups) {
    lines.push(`${count} × ${name}${bands ? ` (${t('bands', { bands })})` : ''}`);
  }
  if (jumperCount > 0) lines.push(`${jumperCount} × ${t('jumperWires')}`);
  if (instructions.length > 0) lines.push('', t('wiring'));
  instructions.forEach(({ title, details }, index) => {
    lines.push(`${index + 1}. ${title}`, ...details.map((detail) => `   ${detail}`));
  });
  return lines.join('\n');
}
