import { BlockSchematicContext } from '@blinkbench/mobile/components/features/block-editor';
import type { ReactElement, ReactNode } from 'react';
import { useStore } from 'zustand';

import type { WorkbenchState } from './useWorkbench';

/** Gives the blocks the circuit's parts. An edit re-renders only the blocks that name a part. */
export function SchematicProvider({
  workbench,
  children,
}: {
  workbench: WorkbenchState;
  children: ReactNode;
}): ReactElement {
  const components = useStore(workbench.history, ({ value }) => value.components);
  const wires = useStore(workbench.history, ({ value }) => value.wires);
  return <BlockSchematicContext value={{ components, wires }}>{children}</BlockSchematicContext>;
}
