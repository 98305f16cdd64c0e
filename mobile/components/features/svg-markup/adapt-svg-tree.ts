import { FONT_FAMILIES } from '@blinkbench/mobile/src/theme/tokens';
import { decode as decodeEntities } from 'html-entities';
import type { XmlAST } from 'react-native-svg';

const ID_REFERENCE_PATTERN = /^url\(#/;
const WEIGHT_BY_KEYWORD: Partial<Record<string, number>> = { normal: 400, bold: 700 };
const FONT_BY_WEIGHT: Partial<Record<number, string>> = {
  500: FONT_FAMILIES.medium,
  600: FONT_FAMILIES.semibold,
  700: FONT_FAMILIES.bold,
  800: FONT_FAMILIES.extrabold,
  900: FONT_FAMILIES.extrabold,
};

interface Font {
  isMono: boolean;
  weight: number;
}

function getFontFamily({ isMono, weight }: Font): string {
  if (isMono) return weight >= 600 ? FONT_FAMILIES.monoBold : FONT_FAMILIES.mono;
  return FONT_BY_WEIGHT[weight] ?? FONT_FAMILIES.regular;
}

function prefixIds(name: string, value: string, idPrefix: string): string {
  if (name === 'id') return idPrefix + value;
  return value.replace(name === 'href' || name === 'xlinkHref' ? /^#/ : ID_REFERENCE_PATTERN, `$&${idPrefix}`);
}

/**
 * Prefixes ids with `idPrefix`, since they are global on web; replaces each font family and weight by the bundled font
 * of that weight; and decodes entities in text, which react-native-svg's parser leaves as written.
 */
export function adaptSvgTree(
  node: XmlAST,
  idPrefix: string,
  inheritedFont: Font = { isMono: false, weight: 400 },
): XmlAST {
  const { fontFamily, fontWeight, class: _className, ...attributes } = node.props;
  const font = {
    isMono: fontFamily ? /mono/i.test(String(fontFamily)) : inheritedFont.isMono,
    weight: fontWeight ? (WEIGHT_BY_KEYWORD[String(fontWeight)] ?? Number(fontWeight)) : inheritedFont.weight,
  };
  const props = Object.fromEntries(
    Object.entries(attributes).map(([name, value]) => [
      name,
      typeof value === 'string' ? prefixIds(name, value, idPrefix) : value,
    ]),
  );
  if (node.tag === 'text' || node.tag === 'tspan') props.fontFamily = getFontFamily(font);
  const children = node.children.map((child) =>
    typeof child === 'string' ? decodeEntities(child) : adaptSvgTree(child, idPrefix, font),
  );
  return { ...node, props, children };
}
