import type { CircuitChallenge } from '@blinkbench/contracts/content';
import type { PartType, Schematic } from '@blinkbench/engine/circuit';
import type { Program } from '@blinkbench/engine/simulation';
import { BlockListing } from '@blinkbench/mobile/components/features/block-editor';
import { CircuitThumbnail, PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import { CodeBlock } from '@blinkbench/mobile/components/features/markdown';
import { Card, SectionLabel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ScoreBadge } from '../ScoreBadge';

export function AllowedParts({ partTypes }: { partTypes: PartType[] }): ReactElement {
  const { t } = useTranslation('challenges');
  const hasLargeText = useFontScale() > 1;
  const basisClass = partTypes.length > 4 ? 'basis-[30%]' : 'basis-[20%]';
  return (
    <View className="gap-2">
      <SectionLabel title={t('allowedParts')} />
      <View role="list" aria-label={t('allowedParts')} className="flex-row flex-wrap gap-1.5">
        {partTypes.map((type) => (
          <View
            key={type}
            role="listitem"
            className={`grow items-center gap-1 rounded-panel bg-inset py-2 ${hasLargeText ? 'basis-[40%]' : basisClass}`}
          >
            <PartIcon type={type} width={48} height={36} />
            <Text variant="label" className="text-center text-xs text-muted">
              {t([`circuitEditor:palette.shortNames.${type}`, `circuit:parts.${type}.name`])}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

export function TestList({ challenge, bestScore }: { challenge: CircuitChallenge; bestScore?: number }): ReactElement {
  const { t } = useTranslation('challenges');
  return (
    <View className="gap-2">
      <SectionLabel title={t('tests')} trailing={bestScore !== undefined && <ScoreBadge score={bestScore} />} />
      <Card role="list" aria-label={t('tests')} className="gap-2.5 rounded-tile">
        {challenge.tests.map(({ title }, index) => (
          <View key={index} role="listitem" className="flex-row items-center gap-2.5">
            <View className="min-h-6 min-w-6 items-center justify-center rounded-full bg-inset">
              <Text variant="label" className="text-xs text-muted">
                {index + 1}
              </Text>
            </View>
            <Text className="flex-1 font-semibold text-sm">{title}</Text>
          </View>
        ))}
      </Card>
    </View>
  );
}

/** Draws nothing while the editor covers it, so that an edit does not route its wires twice. */
export function CircuitPreview({ circuit }: { circuit: Schematic }): ReactElement {
  const { t } = useTranslation('challenges');
  const isFocused = useIsFocused();
  return (
    <View className="gap-2">
      <SectionLabel title={t('yourCircuit')} />
      <View className="aspect-[4/3] overflow-hidden rounded-tile border border-line bg-canvas">
        {isFocused && <CircuitThumbnail schematic={circuit} />}
      </View>
    </View>
  );
}

export function ProgramPreview({ program: { source, blocks } }: { program: Program }): ReactElement | null {
  const { t } = useTranslation('challenges');
  if (!source && !blocks?.roots.length) return null;
  return (
    <View role="group" aria-label={t('yourProgram')} className="gap-2">
      <SectionLabel title={t('yourProgram')} />
      {source ? (
        <CodeBlock source={source} />
      ) : (
        <View className="overflow-hidden rounded-tile border border-line bg-canvas px-3 pb-0.5 pt-3">
          {blocks && <BlockListing program={blocks} />}
        </View>
      )}
    </View>
  );
}
