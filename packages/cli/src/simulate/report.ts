import { roundToDecimals, type ResultDiagnostic, type SimulationResult } from './result';

const MAX_LISTED_CHANGE_COUNT = 8;

function formatDiagnostic({ severity, code, file, line, column, message }: ResultDiagnostic): string {
  const position = line === undefined ? '' : ` at line ${line}${column === undefined ? '' : `:${column}`}`;
  return `${severity} ${code}${file ? ` in ${file}` : ''}${position}: ${message}`;
}

function formatPinChanges(changes: SimulationResult['pinChanges'][string]): string {
  const texts = changes
    .slice(0, MAX_LISTED_CHANGE_COUNT)
    .map(([atMs, level]) => `${level ? 'HIGH' : 'LOW'} at ${roundToDecimals(atMs, 1)} ms`);
  const omittedCount = changes.length - texts.length;
  return texts.join(', ') + (omittedCount > 0 ? `, and ${omittedCount} more` : '');
}

function formatEntries<Value>(values: Record<string, Value>, formatValue: (value: Value) => string): string[] {
  return Object.entries(values).map(([name, value]) => `${name}: ${formatValue(value)}`);
}

/** Lists the pins of each voltage on one line, omitting those that float or are at ground. */
function formatVoltages(voltages: SimulationResult['voltages']): string[] {
  const pinIdsByVoltage: Record<string, string[]> = {};
  for (const [pinId, voltage] of Object.entries(voltages)) {
    if (voltage) (pinIdsByVoltage[`${voltage.toFixed(3)} V`] ??= []).push(pinId);
  }
  return formatEntries(pinIdsByVoltage, (pinIds) => pinIds.join(' '));
}

/** Lists the outputs that `currentsMa` and `servoAngles` do not give. A display gets one line for each of its rows. */
function formatPartOutputs({ parts, servoAngles }: SimulationResult): string[] {
  return Object.entries(parts)
    .filter(([id, outputs]) => !(id in servoAngles || 'currentMa' in outputs))
    .flatMap(([id, outputs]) =>
      Object.entries(outputs).flatMap(([name, value]) =>
        Array.isArray(value) && typeof value[0] !== 'number'
          ? [`${id} ${name}:`, ...value.map((row) => `  ${JSON.stringify(row)}`)]
          : `${id} ${name}: ${JSON.stringify(value)}`,
      ),
    );
}

function formatHeadline({ file, status, exitCode, simulatedMs, wallMs, compileMs }: SimulationResult): string {
  if (status === 'blocked') return `${file}: blocked`;
  const duration = simulatedMs > 0 ? ` after ${simulatedMs} ms` : '';
  const exit = exitCode === undefined ? '' : ` with exit code ${exitCode}`;
  return `${file}: ${status}${duration}${exit} (compiled in ${compileMs.toFixed(1)} ms, ran in ${wallMs.toFixed(1)} ms)`;
}

export function formatReport(result: SimulationResult): string {
  const sections = {
    Circuit: (result.inferredParts ?? []).map(
      ({ id, type, pins, isGuess }) => `${id}: ${type} on ${pins.join(', ')}${isGuess ? ' (a guess)' : ''}`,
    ),
    Diagnostics: result.diagnostics.map(formatDiagnostic),
    Output: result.serial === '' ? [] : result.serial.replace(/\r?\n$/, '').split(/\r?\n/),
    Pins: [
      ...formatEntries(result.pinChanges, formatPinChanges),
      ...formatEntries(result.finalPwmDuty, (duty) => `PWM, ends at duty ${duty}`),
      ...formatEntries(result.finalToneHz, (frequencyHz) => `tone, ends at ${frequencyHz} Hz`),
    ],
    Parts: [
      ...formatEntries(result.currentsMa, (currentMa) => `${currentMa.toFixed(3)} mA`),
      ...formatEntries(result.servoAngles, (angleDegrees) => `${angleDegrees}°`),
      ...formatPartOutputs(result),
    ],
    Voltages: formatVoltages(result.voltages),
  };
  const sectionLines = Object.entries(sections)
    .filter(([, lines]) => lines.length > 0)
    .flatMap(([title, lines]) => [`  ${title}`, ...lines.map((line) => `    ${line}`)]);
  return [formatHeadline(result), ...sectionLines].join('\n');
}
