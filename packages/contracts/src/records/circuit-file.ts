import { CIRCUIT_FORMAT_VERSION } from '@blinkbench/engine/validation';
import type { Diagnostic, Message } from '@blinkbench/engine/diagnostics';
import { z } from 'zod';
import { MAX_TITLE_LENGTH, circuitContentSchema, getCircuitContent, type CircuitContent } from './circuit';
import { checkDecodedText, REPLACEMENT_CHARACTER } from './decoded-text';
import { getEngineMessage } from './engine-issue';
import { parseJson } from './json';

export const CIRCUIT_FILE_EXTENSION = '.circuit.json';
const MAX_FILE_MEGABYTES = 4;

const formatVersionSchema = z.object({ formatVersion: z.int().min(1) });

const circuitFileSchema = circuitContentSchema.safeExtend({ formatVersion: z.literal(CIRCUIT_FORMAT_VERSION) });
export type CircuitFile = z.infer<typeof circuitFileSchema>;

export type CircuitFileResult = { circuit: CircuitFile } | { diagnostic: Diagnostic };

/** Returns why a file of `sizeBytes` is refused, so that it need not be read. */
export function checkCircuitFileSize(sizeBytes: number): Message | undefined {
  if (sizeBytes <= MAX_FILE_MEGABYTES * 1_000_000) return undefined;
  return { messageKey: 'circuitFile:tooLarge', params: { maxMegabytes: MAX_FILE_MEGABYTES } };
}

/** Parses the text of a `.circuit.json` file. Any fault gives one `invalid-circuit` diagnostic that names its cause. */
export function parseCircuitFile(text: string): CircuitFileResult {
  const fault = checkCircuitFileSize(text.length) ?? checkDecodedText(text);
  if (fault) return rejectFile(fault);
  // trim() also removes a byte order mark.
  const trimmedText = text.trim();
  if (trimmedText === '') return rejectFile({ messageKey: 'circuitFile:emptyCircuit' });
  const json = parseJson(trimmedText);
  if (json === undefined) return rejectFile({ messageKey: 'circuitFile:invalidJson' });

  const formatVersion = formatVersionSchema.safeParse(json).data?.formatVersion;
  if (formatVersion === undefined) return rejectFile({ messageKey: 'circuitFile:missingFormatVersion' });
  if (formatVersion > CIRCUIT_FORMAT_VERSION) {
    const params = { formatVersion, supportedVersion: CIRCUIT_FORMAT_VERSION };
    return rejectFile({ messageKey: 'circuitFile:newerFormatVersion', params });
  }

  const result = circuitFileSchema.safeParse(json, { reportInput: true });
  return result.success ? { circuit: result.data } : rejectFile(describeIssue(result.error.issues[0]));
}

export function createCircuitFile(circuit: CircuitContent): CircuitFile {
  return { formatVersion: CIRCUIT_FORMAT_VERSION, ...getCircuitContent(circuit) };
}

/** Indents the JSON, unless deeply nested blocks would then take it past the size limit. */
export function serializeCircuitFile(circuit: CircuitContent): string {
  const file = createCircuitFile(circuit);
  const indentedText = `${JSON.stringify(file, null, 2)}\n`;
  const text = checkCircuitFileSize(indentedText.length) ? JSON.stringify(file) : indentedText;
  // Unescaped, this character would be read as a decoding error.
  return text.replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function rejectFile(message: Message): CircuitFileResult {
  return { diagnostic: { ...message, code: 'invalid-circuit', severity: 'error' } };
}

function describeIssue(issue: z.core.$ZodIssue): Message {
  const engineMessage = getEngineMessage(issue);
  if (engineMessage) return engineMessage;
  const field = z.core.toDotPath(issue.path);
  if (issue.input === undefined) return { messageKey: 'circuitFile:missingField', params: { field } };
  if (field === 'title') return { messageKey: 'circuitFile:invalidTitle', params: { maxLength: MAX_TITLE_LENGTH } };
  if (issue.code === 'invalid_value' && typeof issue.input !== 'object') {
    const params = { field, value: String(issue.input).slice(0, MAX_TITLE_LENGTH), allowed: issue.values.join(', ') };
    return { messageKey: 'circuitFile:unknownValue', params };
  }
  return { messageKey: 'circuitFile:invalidField', params: { field } };
}
