export { ImportButton } from './ImportButton';
export { TransferSheet } from './TransferSheet';
