import englishReference from './locales/en/reference.json';
import spanishReference from './locales/es/reference.json';

/** A key of `reference` lists the functions that share its text. */
function indexDescriptions(reference: Record<string, string>): Map<string, string> {
  return new Map(
    Object.entries(reference).flatMap(([names, text]) => names.split(' ').map((name) => [name, text] as const)),
  );
}

/** By a name such as `delay` or `Servo.write`. Unlike the other texts, they are not part of the first screen. */
export const FUNCTION_DESCRIPTIONS = {
  en: indexDescriptions(englishReference),
  es: indexDescriptions(spanishReference satisfies typeof englishReference),
};
