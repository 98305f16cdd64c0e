import {
  describeBoardPins,
  findComponent,
  IO_PIN_NAMES,
  type Component,
  type Schematic,
} from '@blinkbench/engine/circuit';
import { acceptSuggestion } from '@blinkbench/engine/code-assist';
import { PartIcon, usePartName } from '@blinkbench/mobile/components/features/circuit-canvas';
import { useFormatters, useTranslation } from '@blinkbench/mobile/src/i18n';
import { playLightHaptic } from '@blinkbench/mobile/src/lib/haptics';
import { useRef, type ReactElement } from 'react';
import { Pressable, ScrollView, Text, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';

import type { EditorStore } from '../editor.store';
import { CallHintRow } from './CallHintRow';
import { useAssistance, type SourceContext } from './useAssistance';

interface WiredPin {
  pinNumber: number;
  component?: Component;
  description: string;
}

function useWiredPins(schematic: Schematic | undefined): WiredPin[] {
  const { formatMessage } = useFormatters();
  const formatPartName = usePartName();
  if (!schematic) return [];
  return describeBoardPins(schematic).flatMap(({ pinNumber, label, connections: [connection] }) => {
    if (!label) return [];
    const component = findComponent(schematic, connection.componentId);
    // A chip has no space for the series resistor.
    const description = component && connection.seriesOhms > 0 ? formatPartName(component) : formatMessage(label);
    return { pinNumber, component, description };
  });
}

interface SuggestionChipProps {
  index: number;
  label: string;
  isPin: boolean;
  component?: Component;
  onPress: (index: number) => void;
}

/** A plain Pressable, since the chips change with each keystroke and two quick taps on one spot both count. */
function SuggestionChip({ index, label, isPin, component, onPress }: SuggestionChipProps): ReactElement {
  const colorClasses = isPin ? 'border-code-string/50 bg-accent/20' : 'border-code-key bg-code';
  return (
    <Pressable
      role="button"
      tabIndex={-1}
      className={`h-11 min-w-11 flex-row items-center justify-center gap-2 rounded-full border px-3.5 active:opacity-60 ${colorClasses}`}
      onPress={() => onPress(index)}
    >
      {component && (
        <View className="-ml-2 h-8 w-8 items-center justify-center rounded-full bg-white">
          <PartIcon type={component.type} props={component.props} width={22} height={22} />
        </View>
      )}
      <Text
        maxFontSizeMultiplier={1.3}
        className={`text-sm text-code-ink ${isPin ? 'font-semibold' : 'font-mono-bold'}`}
      >
        {label}
      </Text>
    </Pressable>
  );
}

interface AssistPanelProps {
  store: EditorStore;
  context: SourceContext;
  schematic?: Schematic;
}

/** The parameter hint and the row of suggestions, for an editor that has the focus. */
export function AssistPanel({ store, context, schematic }: AssistPanelProps): ReactElement {
  const wiredPins = useWiredPins(schematic);
  return (
    <Suggestions
      store={store}
      context={context}
      wiredPins={wiredPins}
      pinNumbers={wiredPins.map(({ pinNumber }) => pinNumber)}
    />
  );
}

function Suggestions({
  store,
  context,
  wiredPins,
  pinNumbers,
}: AssistPanelProps & { wiredPins: WiredPin[]; pinNumbers: number[] }): ReactElement {
  const { t } = useTranslation('codeEditor');
  const { suggestions, hint } = useAssistance(store, context, pinNumbers);
  const scrollViewRef = useRef<ScrollView>(null);

  const acceptAtIndex = useLatestCallback((index: number) => {
    const { text, selection, applyEdit } = store.getState();
    playLightHaptic();
    applyEdit(acceptSuggestion(text, selection.end, suggestions[index]));
    scrollViewRef.current?.scrollTo({ x: 0, animated: false });
  });

  return (
    <>
      {hint && <CallHintRow hint={hint} />}
      <ScrollView
        ref={scrollViewRef}
        horizontal
        role="toolbar"
        aria-label={t('suggestions')}
        tabIndex={0}
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        className="h-[50px] shrink-0 grow-0 web:contain-strict"
        contentContainerClassName="gap-1.5 px-1.5 pt-1.5"
      >
        {suggestions.map(({ label, pinNumber }, index) => {
          const pin = wiredPins.find((wiredPin) => wiredPin.pinNumber === pinNumber);
          const isPin = pinNumber !== undefined;
          const fullLabel =
            isPin && label === IO_PIN_NAMES[pinNumber] ? `${label} · ${pin?.description ?? t('boardLed')}` : label;
          return (
            <SuggestionChip
              key={index}
              index={index}
              label={fullLabel}
              isPin={isPin}
              component={pin?.component}
              onPress={acceptAtIndex}
            />
          );
        })}
      </ScrollView>
    </>
  );
}
