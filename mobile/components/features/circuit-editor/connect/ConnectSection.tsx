import { findComponent, type Component } from '@blinkbench/engine/circuit';
import { getConnectionState } from '@blinkbench/engine/wiring';
import { usePartName } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Banner, blockRepeatTap, Button, Text } from '@blinkbench/mobile/components/ui';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';

import type { Editor } from '../useEditor';
import { PinAssignments } from './PinAssignments';
import type { ConnectionSuggestion } from './connection-suggestion';

/** In a lower window the two buttons share a row, which leaves the preview more space. */
const MIN_STACKED_HEIGHT_PX = 760;

interface ConnectProps {
  editor: Editor;
  component: Component;
  suggestion: ConnectionSuggestion;
}

/** The pins and the parts that connecting would use, or why the part cannot be connected. */
export function ConnectDetails({
  editor,
  component,
  suggestion: { result, proposal },
}: ConnectProps): ReactElement | null {
  const { t } = useTranslation('circuitEditor');
  const { formatMessage } = useFormatters();
  const formatPartName = usePartName();
  if (!result.ok) return <Banner tone="warning" message={formatMessage(result.refusal)} />;
  if (!proposal) return null;
  const addedNames = proposal.changedComponents
    .filter(({ id }) => !findComponent(editor.schematic, id))
    .map(formatPartName);
  const countedNames = [...new Set(addedNames)].map((name) => {
    const count = addedNames.filter((other) => other === name).length;
    return count > 1 ? `${count} × ${name}` : name;
  });
  return (
    <>
      <PinAssignments
        key={component.id}
        proposal={proposal}
        assignments={result.assignments}
        onChange={(pins) =>
          editor.setSelection({ kind: 'component', componentId: component.id, isSuggestionOpen: true, pins })
        }
      />
      {countedNames.length > 0 && (
        <Text variant="caption">{t('connect.adds', { parts: countedNames.join(', ') })}</Text>
      )}
    </>
  );
}

/** Accepts or declines the suggestion. Accepting selects the next part that is not connected. */
export function ConnectButtons({ editor, component, suggestion: { result, proposal } }: ConnectProps): ReactElement {
  const { t } = useTranslation('circuitEditor');
  const formatPartName = usePartName();
  const isWideLayout = useIsWideLayout();
  const isStacked = useWindowDimensions().height >= MIN_STACKED_HEIGHT_PX || isWideLayout;

  function acceptSuggestion(): void {
    const message = t('connect.done', { name: formatPartName(component) });
    const nextPart = proposal?.schematic.components.find(
      (part) => getConnectionState(proposal.netlist, part) === 'unconnected',
    );
    blockRepeatTap();
    // A toast would cover the next part's suggestion.
    if (nextPart) AccessibilityInfo.announceForAccessibility(message);
    editor.applyEdit(result, nextPart ? undefined : message);
    editor.setSelection(nextPart ? { kind: 'component', componentId: nextPart.id } : null);
  }

  return (
    <View className={isStacked ? '-mb-2' : 'flex-row flex-wrap'}>
      {result.ok && (
        <Button
          size={isStacked ? 'md' : 'sm'}
          icon="zap"
          className="grow"
          label={t('connect.accept')}
          onPress={acceptSuggestion}
        />
      )}
      <Button
        size="sm"
        variant="link"
        className="grow px-2"
        label={t('connect.decline')}
        onPress={() => editor.setSelection({ kind: 'component', componentId: component.id, isSuggestionOpen: false })}
      />
    </View>
  );
}
