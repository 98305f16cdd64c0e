import { findComponent } from '@blinkbench/engine/circuit';
import type { ReactElement } from 'react';

import { Inspector } from './inspector/Inspector';
import type { Selection } from './selection';
import type { Editor } from './useEditor';
import { WirePanel } from './wiring/WirePanel';
import { WireStartPanel } from './wiring/WireStartPanel';

export function SelectionPanel({ editor, selection }: { editor: Editor; selection: Selection }): ReactElement | null {
  if (selection.kind === 'pin') return <WireStartPanel editor={editor} selection={selection} />;
  if (selection.kind === 'wire') return <WirePanel key={selection.wireId} editor={editor} selection={selection} />;
  const component = findComponent(editor.schematic, selection.componentId);
  return component ? <Inspector key={component.id} editor={editor} component={component} /> : null;
}
