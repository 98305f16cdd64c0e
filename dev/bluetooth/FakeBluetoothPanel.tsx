import { FONT_FAMILIES, FONT_SIZES, THEME_COLORS } from '@blinkbench/mobile/src/theme/tokens';
import { useState, type ReactElement } from 'react';
import { Pressable, StyleSheet, Text, TextInput, View, type PressableProps } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { useStore } from 'zustand';

import type { FakeBluetooth, FakeMode } from './fake-bluetooth';

const MODE_LABELS = new Map<FakeMode, string>([
  ['ready', 'Working'],
  ['permissionDenied', 'Permission refused'],
  ['poweredOff', 'Bluetooth off'],
  ['locationOff', 'Location off'],
  ['emptyScan', 'Empty scan'],
  ['unsupported', 'Unsupported'],
]);

const colors = THEME_COLORS.dark;

// The panel is outside the app's providers, so the theme's classes do not reach it.
const styles = StyleSheet.create({
  panel: { backgroundColor: colors.code, paddingHorizontal: 10, paddingBottom: initialWindowMetrics?.insets.bottom },
  bar: { height: 24, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  body: { gap: 6, paddingBottom: 8 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  text: { ...FONT_SIZES.xs, fontFamily: FONT_FAMILIES.mono, color: colors.codeInk },
  mutedText: { color: colors.codeMuted },
  control: { borderRadius: 8, padding: 8, backgroundColor: colors.codeKey },
  checkedControl: { backgroundColor: colors.primary },
  disabledControl: { opacity: 0.4 },
  output: { height: FONT_SIZES.xs.lineHeight * 2, justifyContent: 'flex-end', overflow: 'hidden' },
  outputText: { flexGrow: 1, flexShrink: 0 },
  input: { flex: 1, minWidth: 0, backgroundColor: colors.codeRaised },
});

function PanelButton({ label, ...pressableProps }: PressableProps & { label: string }): ReactElement {
  const { disabled, 'aria-checked': isChecked } = pressableProps;
  return (
    <Pressable
      role="button"
      style={[styles.control, isChecked && styles.checkedControl, disabled && styles.disabledControl]}
      {...pressableProps}
    >
      <Text style={styles.text}>{label}</Text>
    </Pressable>
  );
}

/** Operates the fake radio. It takes its own space under the app, so it covers nothing. */
export function FakeBluetoothPanel({ fake }: { fake: FakeBluetooth }): ReactElement {
  const { mode, scanCount, isConnected, receivedText } = useStore(fake.store);
  const [isExpanded, setIsExpanded] = useState(false);
  const [line, setLine] = useState('Ready');

  return (
    <View role="complementary" aria-label="Development tools" style={styles.panel}>
      <Pressable role="button" aria-expanded={isExpanded} style={styles.bar} onPress={() => setIsExpanded(!isExpanded)}>
        <Text style={[styles.text, styles.mutedText]}>Fake Bluetooth: {MODE_LABELS.get(mode)}</Text>
        <Text style={[styles.text, styles.mutedText]}>{isExpanded ? 'Hide' : 'Show'}</Text>
      </Pressable>
      {isExpanded && (
        <View style={styles.body}>
          <View role="radiogroup" aria-label="Radio state" style={styles.row}>
            {[...MODE_LABELS].map(([value, label]) => (
              <PanelButton
                key={value}
                role="radio"
                aria-checked={value === mode}
                label={label}
                onPress={() => fake.setMode(value)}
              />
            ))}
          </View>
          <View style={styles.row}>
            <PanelButton label="Lose link" disabled={!isConnected} onPress={fake.dropLink} />
            <TextInput
              aria-label="Line from the module"
              style={[styles.text, styles.control, styles.input]}
              value={line}
              onChangeText={setLine}
            />
            <PanelButton label="Emit line" disabled={!isConnected} onPress={() => fake.emitLine(line)} />
          </View>
          <Text style={[styles.text, styles.mutedText]}>Scans started: {scanCount}. Module received:</Text>
          <View role="group" aria-label="Bytes that the module received" style={styles.output}>
            <Text style={[styles.text, styles.outputText]}>{receivedText.replaceAll('\n', '\\n') || 'nothing'}</Text>
          </View>
        </View>
      )}
    </View>
  );
}
