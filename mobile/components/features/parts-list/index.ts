export { PartsList } from './PartsList';
export { useAssemblyLines, useAssemblyText } from './useAssemblyText';
