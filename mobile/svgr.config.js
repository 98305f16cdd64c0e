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

module.exports = {
  jsx: { babelConfig: { plugins: [prefixIdsPerInstance] } },
  template: ({ imports, componentName, props, jsx, exports }, { tpl }) => tpl`
    ${imports};
    function ${componentName}(${props}) {
      const idPrefix = React.useId();
      return ${jsx};
    }
    ${exports};
  `,
};
