import { useState, type ReactElement } from 'react';

import { LayoutEditor } from './LayoutEditor';
import { LayoutPicker } from './LayoutPicker';

interface LayoutSheets {
  /** The open sheet, for the caller to render. */
  sheet: ReactElement | null;
  openPicker: () => void;
  openEditor: () => void;
}

export function useLayoutSheets(connectedDeviceName?: string | null): LayoutSheets {
  const [view, setView] = useState<'picker' | 'pickerFromEditor' | 'editor' | 'creator' | null>(null);
  const openEditor = (): void => setView('editor');
  const closeSheet = (): void => setView(null);

  let sheet: ReactElement | null = null;
  if (view === 'editor' || view === 'creator') {
    sheet = (
      <LayoutEditor
        isNew={view === 'creator'}
        connectedDeviceName={connectedDeviceName}
        onOpenPicker={() => setView('pickerFromEditor')}
        onClose={closeSheet}
      />
    );
  } else if (view) {
    sheet = (
      <LayoutPicker
        onEdit={openEditor}
        onCreate={() => setView('creator')}
        onSelect={view === 'picker' ? closeSheet : openEditor}
        onClose={closeSheet}
      />
    );
  }
  return { sheet, openPicker: () => setView('picker'), openEditor };
}
