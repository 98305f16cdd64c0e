import { stringify } from 'yaml';

/** Formats `value` as one line of YAML, which an author can paste. */
export function formatInline(value: unknown): string {
  return stringify(value, { collectionStyle: 'flow', lineWidth: 0, doubleQuotedAsJSON: true })
    .trim()
    .replace(/\n\s*/g, '\\n');
}
