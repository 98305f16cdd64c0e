import type { Schematic } from '@blinkbench/engine/circuit';
import type { WireColor } from '@blinkbench/engine/layout';
import { PartIcon, WIRE_MATERIALS } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Badge, ListGroup, ListRow, SectionLabel, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';

import { useAssemblyGuide } from './useAssemblyGuide';

const JUMPER_COLORS: WireColor[] = ['red', 'black', 'orange'];

function WireSwatch({ color }: { color: WireColor }): ReactElement {
  const { fill, edge } = WIRE_MATERIALS[color];
  return <View className="h-1.5 w-7 rounded-full border" style={{ backgroundColor: fill, borderColor: edge }} />;
}

interface PartRowProps extends PropsWithChildren {
  name: string;
  count: number;
  details?: string;
}

function PartRow({ name, count, details, children }: PartRowProps): ReactElement {
  return (
    <ListRow
      title={name}
      subtitle={details}
      leading={<View className="h-12 w-14 items-center justify-center gap-1 rounded-xl bg-inset">{children}</View>}
      trailing={<Badge label={`× ${count}`} />}
    />
  );
}

/** The parts to buy for `schematic`, and the order in which to connect them. */
export function PartsList({ schematic }: { schematic: Schematic }): ReactElement {
  const { t } = useTranslation('partsList');
  const { partGroups, jumperCount, instructions } = useAssemblyGuide(schematic);
  return (
    <View className="gap-2.5">
      <SectionLabel hasMarker title={t('parts')} />
      <ListGroup>
        {partGroups.map(({ component, name, count, bands }) => (
          <PartRow key={name} name={name} count={count} details={bands && t('bands', { bands })}>
            <PartIcon type={component.type} props={{ ...component.props, rotation: 0 }} width={46} height={38} />
          </PartRow>
        ))}
        {jumperCount > 0 && (
          <PartRow name={t('jumperWires')} count={jumperCount}>
            {JUMPER_COLORS.map((color) => (
              <WireSwatch key={color} color={color} />
            ))}
          </PartRow>
        )}
      </ListGroup>
      {instructions.length > 0 && (
        <>
          <SectionLabel hasMarker title={t('wiring')} className="mt-2" />
          <ListGroup>
            {instructions.map(({ title, details, wireColor }, index) => (
              <ListRow
                key={index}
                title={title}
                subtitle={<Text className="font-medium text-sm text-muted">{details.join('\n')}</Text>}
                leading={<Badge tone="accent" label={String(index + 1)} className="min-w-10 justify-center" />}
                trailing={wireColor && <WireSwatch color={wireColor} />}
              />
            ))}
          </ListGroup>
        </>
      )}
    </View>
  );
}
