import { findComponent } from '@blinkbench/engine/circuit';
import type { ReactElement } from 'react';

import type { ConnectionSuggestion } from '../connect/connection-suggestion';
import { GroupPanel } from '../group/GroupPanel';
import type { Clipboard } from '../group/useClipboard';
import { Inspector } from '../inspector/Inspector';
import { Palette, type PaletteProps } from '../palette/Palette';
import type { Editor } from '../useEditor';
import { WirePanel } from '../wiring/WirePanel';
import { WireStartPanel } from '../wiring/WireStartPanel';
import type { PanelSubject } from './usePanelSubject';

interface EditPanelsProps extends PaletteProps {
  editor: Editor;
  subject: PanelSubject;
  suggestion?: ConnectionSuggestion;
  clipboard: Clipboard;
}

/** Shows the panel of `subject`. */
export function EditPanels({
  editor,
  subject,
  suggestion,
  clipboard,
  ...paletteProps
}: EditPanelsProps): ReactElement | undefined {
  if (subject === 'palette') return <Palette {...paletteProps} />;
  if (subject?.kind === 'pin') return <WireStartPanel editor={editor} selection={subject} />;
  if (subject?.kind === 'wire') return <WirePanel editor={editor} selection={subject} />;
  if (subject?.kind === 'group') return <GroupPanel editor={editor} selection={subject} clipboard={clipboard} />;
  const component = subject ? findComponent(editor.schematic, subject.componentId) : undefined;
  return component && <Inspector editor={editor} component={component} suggestion={suggestion} />;
}
