import type { Schematic } from '@blinkbench/engine/circuit';
import { Card, IconBadge, SectionHeader, SeeAllButton, Text } from '@blinkbench/mobile/components/ui';
import { useRecords } from '@blinkbench/mobile/src/hooks/useRecords';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useFontScale } from '@blinkbench/mobile/src/theme';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

const MAX_CIRCUIT_COUNT = 2;

interface CircuitTileProps {
  title: string;
  subtitle: string;
  thumbnail: ReactNode;
  onPress: () => void;
}

function CircuitTile({ title, subtitle, thumbnail, onPress }: CircuitTileProps): ReactElement {
  const basisClass = useFontScale() > 1 ? 'basis-full' : 'basis-2/5';
  return (
    <Card className={`grow flex-row items-center gap-2 rounded-tile p-1.5 ${basisClass}`} onPress={onPress}>
      <View className="h-14 w-14 overflow-hidden rounded-[18px] bg-inset">{thumbnail}</View>
      <View className="flex-1">
        <Text variant="label" numberOfLines={3}>
          {title}
        </Text>
        <Text variant="caption" className="text-xs">
          {subtitle}
        </Text>
      </View>
    </Card>
  );
}

export interface RecentCircuitsProps {
  renderThumbnail: (schematic: Schematic) => ReactNode;
  onOpenCircuit: (circuitId: string) => void;
  onOpenCircuitList: () => void;
}

export function RecentCircuits({
  renderThumbnail,
  onOpenCircuit,
  onOpenCircuitList,
}: RecentCircuitsProps): ReactElement {
  const { t } = useTranslation('learn');
  const { formatTimeAgo } = useFormatters();
  const circuits = useRecords('circuits').slice(0, MAX_CIRCUIT_COUNT);
  const title = t('recentCircuits.title');
  return (
    <View role="region" aria-label={title} className="gap-1">
      <SectionHeader
        title={title}
        className="min-h-11"
        trailing={circuits.length > 0 && <SeeAllButton sectionTitle={title} onPress={onOpenCircuitList} />}
      />
      <View className="flex-row flex-wrap gap-2">
        {circuits.map((circuit) => (
          <CircuitTile
            key={circuit.id}
            title={circuit.title}
            subtitle={formatTimeAgo(circuit.updatedAt)}
            thumbnail={renderThumbnail(circuit)}
            onPress={() => onOpenCircuit(circuit.id)}
          />
        ))}
        {circuits.length === 0 && (
          <CircuitTile
            title={t('recentCircuits.emptyTitle')}
            subtitle={t('recentCircuits.emptyMessage')}
            thumbnail={<IconBadge icon="plus" size={56} className="rounded-none" />}
            onPress={() => onOpenCircuitList()}
          />
        )}
      </View>
    </View>
  );
}
