export { PartsList } from './PartsList';
export { useAssemblyText } from './useAssemblyText';
