export { Text as TokenText } from 'react-native';
