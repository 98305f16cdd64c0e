import type { Schematic } from '@blinkbench/engine/circuit';
import { useTranslation } from '@blinkbench/mobile/src/i18n';

import { useAssemblyGuide, type AssemblyInstruction } from './useAssemblyGuide';

/** Returns one line for each kind of part, and the instructions. */
export function useAssemblyLines(schematic: Schematic): { partLines: string[]; instructions: AssemblyInstruction[] } {
  const { t } = useTranslation('partsList');
  const { partGroups, jumperCount, instructions } = useAssemblyGuide(schematic);
  const partLines = partGroups
    .map(({ name, count, bands }) => `${count} × ${name}${bands ? ` (${t('bands', { bands })})` : ''}`)
    .concat(jumperCount > 0 ? `${jumperCount} × ${t('jumperWires')}` : []);
  return { partLines, instructions };
}

/** Returns what `PartsList` shows, as plain text. */
export function useAssemblyText(schematic: Schematic): string {
  const { t } = useTranslation('partsList');
  const { partLines, instructions } = useAssemblyLines(schematic);
  const lines = [t('parts'), ...partLines];
  if (instructions.length > 0) lines.push('', t('wiring'));
  instructions.forEach(({ title, details }, index) => {
    lines.push(`${index + 1}. ${title}`, ...details.map((detail) => `   ${detail}`));
  });
  return lines.join('\n');
}
