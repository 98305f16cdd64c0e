import { getFileText } from '@blinkbench/engine/simulation';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import type { WorkbenchState } from './useWorkbench';

/** The open file of a typed sketch, undefined for the main one. A file opens when it is added or changed, also by Undo. */
export function useActiveFile({ history }: WorkbenchState): [string | undefined, (name: string | undefined) => void] {
  const [selectedName, setSelectedName] = useState<string>();
  const hasFile = useStore(history, ({ value }) => getFileText(value.program, selectedName) !== undefined);
  useEffect(
    () =>
      history.subscribe(({ value: { program } }, { value: { program: previous } }) => {
        const changedFile = program.files?.find((file) => !previous.files?.includes(file));
        if (program.source !== previous.source) setSelectedName(undefined);
        else if (changedFile) setSelectedName(changedFile.name);
      }),
    [history],
  );
  return [hasFile ? selectedName : undefined, setSelectedName];
}
