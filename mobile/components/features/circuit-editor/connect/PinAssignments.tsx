import { getNet, getPinMarking, parsePinId, type PinId } from '@blinkbench/engine/circuit';
import { locatePin, type ProposalLayout } from '@blinkbench/engine/layout';
import { capitalizeText } from '@blinkbench/engine/utilities';
import type { PinAssignment } from '@blinkbench/engine/wiring';
import { FocusGroup, getBoardPinLabel, WIRE_MATERIALS } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Chip, Icon, SpringPressable, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { mergeClasses } from '@blinkbench/mobile/src/lib/class-names';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChipRow } from '../ChipRow';
import { getPinSymbol, usePinText } from '../usePinText';

const TILE_CLASSES = 'min-h-12 grow flex-row items-center gap-1.5 rounded-2xl border border-transparent bg-inset px-2';
const CHIP_PITCH_PX = 51;
/** How many chips show before the chosen one. */
const LEADING_CHIP_COUNT = 2.5;

interface AssignmentTileProps {
  proposal: ProposalLayout;
  assignment: PinAssignment;
  isExpanded: boolean;
  onPress: () => void;
}

function AssignmentTile({ proposal, assignment, isExpanded, onPress }: AssignmentTileProps): ReactElement | null {
  const { t } = useTranslation('circuitEditor');
  const { formatPin } = usePinText(proposal.schematic);
  const { pinId, boardPin, choices } = assignment;
  const location = locatePin(proposal.schematic, pinId);
  if (!location) return null;
  const wireId = getNet(proposal.netlist, pinId).links.find((link) => link.wireId)?.wireId;
  const color = proposal.wireColors.get(wireId ?? '');
  const target = t('inspector.connectedTo', { pin: getPinMarking(boardPin) });
  const label = `${capitalizeText(formatPin(pinId))}, ${target}`;
  const content = (
    <>
      {color && (
        <View
          className="h-7 w-2 rounded-full border border-track"
          style={{ backgroundColor: WIRE_MATERIALS[color].fill }}
        />
      )}
      <View>
        <Text variant="mono" className="font-mono-bold">
          {getPinSymbol(location.component, location.pinName)}
        </Text>
        <Text variant="caption" className="text-xs">
          {target}
        </Text>
      </View>
    </>
  );
  if (choices.length < 2) {
    return (
      <View accessible role="img" aria-label={label} className={TILE_CLASSES}>
        {content}
      </View>
    );
  }
  return (
    <SpringPressable
      aria-label={label}
      aria-expanded={isExpanded}
      className={mergeClasses(TILE_CLASSES, isExpanded && 'border-accent-deep bg-accent-tint')}
      onPress={onPress}
    >
      {content}
      <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={14} color="accentInk" />
    </SpringPressable>
  );
}

interface PinAssignmentsProps {
  proposal: ProposalLayout;
  assignments: PinAssignment[];
  /** Receives the board pin of every pin that has a choice, by pin name. */
  onChange: (pins: Record<string, string>) => void;
}

/** Where each pin would go. A part with one signal shows only the picker for its board pin. */
export function PinAssignments({ proposal, assignments, onChange }: PinAssignmentsProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const [expandedPinId, setExpandedPinId] = useState<PinId>();
  const signals = assignments.filter(({ choices }) => choices.length > 0);
  const hasTiles = signals.length !== 1;
  const expanded = hasTiles ? signals.find(({ pinId }) => pinId === expandedPinId) : signals[0];

  /** A signal that has the chosen pin takes the replaced one in exchange. */
  function choosePin(replacedPin: string, chosenPin: string): void {
    const swaps = { [replacedPin]: chosenPin, [chosenPin]: replacedPin };
    onChange(
      Object.fromEntries(
        signals.map(({ pinId, boardPin }) => [parsePinId(pinId).pinName, swaps[boardPin] ?? boardPin]),
      ),
    );
  }

  return (
    <>
      <Text variant="overline">
        {hasTiles ? t('connect.wires', { count: assignments.length }) : t('connect.pickPin')}
      </Text>
      {hasTiles && (
        <FocusGroup>
          <ChipRow>
            {assignments.map((assignment) => (
              <AssignmentTile
                key={assignment.pinId}
                proposal={proposal}
                assignment={assignment}
                isExpanded={assignment === expanded}
                onPress={() => setExpandedPinId(assignment === expanded ? undefined : assignment.pinId)}
              />
            ))}
          </ChipRow>
        </FocusGroup>
      )}
      {expanded && (
        <FocusGroup key={expanded.pinId} role="group" aria-label={t('connect.pickPin')}>
          <ChipRow initialOffsetPx={(expanded.choices.indexOf(expanded.boardPin) - LEADING_CHIP_COUNT) * CHIP_PITCH_PX}>
            {expanded.choices.map((pin) => (
              <Chip
                key={pin}
                isMono
                label={getBoardPinLabel(pin)}
                aria-label={capitalizeText(t('circuit:pins.io', { pin }))}
                isSelected={pin === expanded.boardPin}
                className="px-2"
                onPress={() => choosePin(expanded.boardPin, pin)}
              />
            ))}
          </ChipRow>
        </FocusGroup>
      )}
    </>
  );
}
