/** A screen of code has hundreds of tokens, and react-native-web's Text runs a dozen hooks for each. */
export const TokenText = 'span';
