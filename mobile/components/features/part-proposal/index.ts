export { hasPastedCode } from './paste-detection';
export { ProposalSheet } from './ProposalSheet';
