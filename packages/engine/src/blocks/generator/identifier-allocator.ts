import { capitalizeText } from '../../utilities';
import { HELPER_IDENTIFIERS } from './helper-functions';
import { RESERVED_WORDS } from './reserved-words';

/** Lower camel case also avoids the hundreds of upper-case macros for the chip's registers, such as `SP` and `B1`. */
function convertToCamelCase(name: string): string {
  const asciiName = name
    .normalize('NFD')
    // Spanish programmers write "anio" for "año": dropping the tilde would give a different word.
    .replace(/n\u0303/g, 'ni')
    .replace(/N\u0303/g, 'NI')
    .replace(/[\u0300-\u036f]/g, '');
  const words = asciiName.match(/[A-Z]+(?![a-z])|[A-Z]?[a-z]+|\d+[a-z]*/g) ?? [];
  return words.map((word, index) => (index === 0 ? word.toLowerCase() : capitalizeText(word.toLowerCase()))).join('');
}

/** Turns any name into a C identifier that is valid in a sketch and that it has not returned before. */
export class IdentifierAllocator {
  private readonly usedIdentifiers = new Set<string>();

  allocateIdentifier(name: string, fallbackIdentifier = 'value'): string {
    let stem = convertToCamelCase(name) || fallbackIdentifier;
    if (/^\d/.test(stem) || RESERVED_WORDS.has(stem) || HELPER_IDENTIFIERS.includes(stem)) {
      stem = `my${capitalizeText(stem)}`;
    }
    let identifier = stem;
    for (let suffix = 2; this.isUsed(identifier) || RESERVED_WORDS.has(identifier); suffix++) {
      identifier = `${stem}${suffix}`;
    }
    this.usedIdentifiers.add(identifier);
    return identifier;
  }

  isUsed(identifier: string): boolean {
    return this.usedIdentifiers.has(identifier);
  }

  /** Makes a local identifier available again at the end of its scope. */
  releaseIdentifier(identifier: string): void {
    this.usedIdentifiers.delete(identifier);
  }
}
