const ELEMENTS_MODULE = '@blinkbench/mobile/components/ui/graphics/svg-elements';
const ID_REFERENCE_PATTERN = /^url\(#(.+)\)$/;

/**
 * Babel plugin that prefixes each SVG id, and each reference to it, with the component instance's `idPrefix`.
 * On web, ids are global, and a gradient does not paint when the first element with its id is on a hidden screen.
 */
function prefixIdsPerInstance({ template, types }) {
  return {
    visitor: {
      JSXAttribute({ node }) {
        if (!types.isStringLiteral(node.value)) return;
        const referencedId = ID_REFERENCE_PATTERN.exec(node.value.value)?.[1];
        if (!referencedId && node.name.name !== 'id') return;
        const source = referencedId ? `'url(#' + idPrefix + '${referencedId})'` : `idPrefix + '${node.value.value}'`;
        node.value = types.jsxExpressionContainer(template.expression.ast(source));
      },
    },
  };
}

/** Moves the named imports of react-native-svg, which are the elements inside the root, to `ELEMENTS_MODULE`. */
function redirectElementImports(declaration) {
  if (declaration.source.value !== 'react-native-svg') return declaration;
  const [rootSpecifier, ...elementSpecifiers] = declaration.specifiers;
  return [
    { ...declaration, specifiers: [rootSpecifier] },
    { ...declaration, specifiers: elementSpecifiers, source: { type: 'StringLiteral', value: ELEMENTS_MODULE } },
  ];
}

module.exports = {
  jsx: { babelConfig: { plugins: [prefixIdsPerInstance] } },
  template: ({ imports, componentName, props, jsx, exports }, { tpl }) => tpl`
    ${imports.flatMap(redirectElementImports)};
    function ${componentName}(${props}) {
      const idPrefix = React.useId();
      return ${jsx};
    }
    ${exports};
  `,
};
