export { AddFilesButton } from './AddFilesButton';
export { ImportButton } from './ImportButton';
export { TransferSheet } from './TransferSheet';
export { OpenLinkButton } from './link/OpenLinkButton';
