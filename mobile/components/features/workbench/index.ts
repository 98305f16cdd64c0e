export type { WorkbenchHandle, WorkbenchView } from './useWorkbench';
export { Workbench } from './Workbench';
export { WorkbenchViewRouter } from './WorkbenchViewRouter';
export { CircuitViewer } from './CircuitViewer';
