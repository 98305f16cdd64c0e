const baseConfig = require('../../svgr.config');

/** A part is drawn inside the canvas's own `Svg`, so its root element becomes a fragment. */
module.exports = {
  ...baseConfig,
  template(variables, context) {
    const jsx = {
      type: 'JSXFragment',
      openingFragment: { type: 'JSXOpeningFragment' },
      closingFragment: { type: 'JSXClosingFragment' },
      children: variables.jsx.children,
    };
    return baseConfig.template({ ...variables, jsx }, context);
  },
};
