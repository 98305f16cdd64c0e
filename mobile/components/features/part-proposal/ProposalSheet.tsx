import type { Schematic } from '@blinkbench/engine/circuit';
import type { Message } from '@blinkbench/engine/diagnostics';
import type { PartProposal } from '@blinkbench/engine/inference';
import { addConnectedParts } from '@blinkbench/engine/wiring';
import { Banner, BottomSheet, Button, ListGroup } from '@blinkbench/mobile/components/ui';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { ChoiceRow, ProposalRow } from './ProposalRow';

interface ProposalSheetProps {
  proposals: readonly PartProposal[];
  schematic: Schematic;
  /** Receives `schematic` with the chosen parts added and wired. */
  onBuild: (schematic: Schematic) => void;
  onClose: () => void;
}

/** Proposes the parts that a sketch uses, each of which can be changed or omitted. */
export function ProposalSheet({ proposals, schematic, onBuild, onClose }: ProposalSheetProps): ReactElement {
  const { t } = useTranslation('workbench', 'partProposal');
  const { formatMessage } = useFormatters();
  // By proposal index. The index after the last choice represents no part.
  const [choiceIndexes, setChoiceIndexes] = useState<Partial<Record<number, number>>>({});
  const [openIndex, setOpenIndex] = useState<number>();
  const [refusal, setRefusal] = useState<Message>();
  const selectedChoices = proposals.map(({ choices }, index) => choices.at(choiceIndexes[index] ?? 0) ?? []);
  const requests = selectedChoices.flat();

  function buildCircuit(): void {
    const result = addConnectedParts(schematic, requests);
    if (result.ok) onBuild(result.schematic);
    else setRefusal(result.refusal);
  }

  function selectChoice(index: number, choiceIndex: number): void {
    setChoiceIndexes({ ...choiceIndexes, [index]: choiceIndex });
    setOpenIndex(undefined);
    setRefusal(undefined);
  }

  if (openIndex !== undefined) {
    const { pinNames, choices } = proposals[openIndex];
    const title = t('question', { count: pinNames.length, pins: pinNames.join(', ') });
    return (
      <BottomSheet isOpen title={title} onClose={() => setOpenIndex(undefined)}>
        <ListGroup role="radiogroup" aria-label={title}>
          {[...choices, []].map((choice, index) => (
            <ChoiceRow
              key={index}
              choice={choice}
              isSelected={index === (choiceIndexes[openIndex] ?? 0)}
              onPress={() => selectChoice(openIndex, index)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
    );
  }
  return (
    <BottomSheet
      isOpen
      title={t('title')}
      subtitle={t('subtitle')}
      banner={refusal && <Banner tone="danger" message={formatMessage(refusal)} />}
      footer={
        <>
          <Button icon="tool" label={t('build')} disabled={requests.length === 0} onPress={buildCircuit} />
          <Button variant="link" size="sm" label={t('decline')} onPress={onClose} />
        </>
      }
      onClose={onClose}
    >
      <View className="gap-1.5">
        {proposals.map((proposal, index) => (
          <ProposalRow
            key={index}
            proposal={proposal}
            choice={selectedChoices[index]}
            isGuess={proposal.guessBasis !== undefined && choiceIndexes[index] === undefined}
            onPress={() => setOpenIndex(index)}
          />
        ))}
      </View>
    </BottomSheet>
  );
}
