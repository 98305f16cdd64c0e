export { PartsList } from './PartsList';
