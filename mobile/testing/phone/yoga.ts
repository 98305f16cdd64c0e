import type { Node, Yoga } from 'yoga-layout/load';

/** The mean advance of the app's fonts, as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.55;

const ENUM_PREFIXES = {
  alignContent: 'ALIGN',
  alignItems: 'ALIGN',
  alignSelf: 'ALIGN',
  display: 'DISPLAY',
  flexDirection: 'FLEX_DIRECTION',
  flexWrap: 'WRAP',
  justifyContent: 'JUSTIFY',
  overflow: 'OVERFLOW',
};

let yoga: Yoga;

export async function initializeYoga() {
  // The package is an ES module, which Node's own `require` loads and Jest's does not.
  const requireFromNode = process.getBuiltinModule('node:module').createRequire(__filename);
  yoga = await requireFromNode('yoga-layout/load').loadYoga();
}

function getConstant(prefix: string, name: string) {
  return yoga[`${prefix}_${(name || 'all').toUpperCase().replace('-', '_')}`];
}

function applyStyle(node: Node, name: string, value) {
  const setterName = `set${name[0].toUpperCase()}${name.slice(1)}`;
  const [, box, edge] = /^(margin|padding)(.*)$/.exec(name) ?? /^(border)(.*)Width$/.exec(name) ?? [];
  if (box) node[setterName.slice(0, 'set'.length + box.length)](getConstant('EDGE', edge), value);
  else if (name in ENUM_PREFIXES) node[setterName](getConstant(ENUM_PREFIXES[name], value));
  else if (name === 'position') node.setPositionType(getConstant('POSITION_TYPE', value));
  else if (name === 'inset') node.setPosition(yoga.EDGE_ALL, value);
  else if (/^(top|right|bottom|left)$/.test(name)) node.setPosition(getConstant('EDGE', name), value);
  else if (/gap$/i.test(name)) node.setGap(getConstant('GUTTER', name.slice(0, -'gap'.length)), value);
  else node[setterName]?.(value);
}

export const createYogaNode = () => yoga.Node.create();

/** Replaces the layout properties of `node`. The size of `text` is estimated from its length. */
export function setYogaStyle(node: Node, style, text?: string) {
  const styledNode = createYogaNode();
  for (const [name, value] of Object.entries(style)) {
    if (value !== undefined) applyStyle(styledNode, name, value);
  }
  node.copyStyle(styledNode);
  styledNode.free();
  if (text === undefined) return;

  const { fontSize = 14, lineHeight = fontSize * 1.2 } = style;
  const lineWidths = text.split('\n').map((line) => Math.max(line.length, 1) * fontSize * CHARACTER_WIDTH_RATIO);
  node.setMeasureFunc((maxWidth) => {
    const width = Math.min(Math.max(...lineWidths), maxWidth || Infinity);
    const lineCount = lineWidths.reduce((count, lineWidth) => count + Math.ceil(lineWidth / (width + 1)), 0);
    return { width, height: lineCount * lineHeight };
  });
  node.markDirty();
}
