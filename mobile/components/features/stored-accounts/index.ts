export { StorageSheet } from './StorageSheet';
export { useStoredAccounts } from './useStoredAccounts';
