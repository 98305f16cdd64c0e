import { findComponent } from '@blinkbench/engine/circuit';
import { memo, useState, type ReactElement } from 'react';

import { Inspector } from '../inspector/Inspector';
import { Palette, type PaletteProps } from '../palette/Palette';
import type { Editor } from '../useEditor';
import { WirePanel } from '../wiring/WirePanel';
import { WireStartPanel } from '../wiring/WireStartPanel';
import { RetainedContent } from './RetainedContent';
import { createSampleEditor, SAMPLE_COMPONENT, SAMPLE_PIN_SELECTION, SAMPLE_WIRE_SELECTION } from './sample-editor';
import type { PanelSubject } from './usePanelSubject';

interface EditPanelsProps extends PaletteProps {
  editor: Editor;
  subject: PanelSubject;
}

/** Shows the panel of `subject`, and keeps the others ready. */
export const EditPanels = memo(function EditPanels({
  editor,
  subject,
  ...paletteProps
}: EditPanelsProps): ReactElement {
  const selection = subject === 'palette' ? null : subject;
  const [sampleEditor] = useState(() => createSampleEditor(editor));
  const component = selection?.kind === 'component' && findComponent(editor.schematic, selection.componentId);
  const palette = <Palette {...paletteProps} />;
  return (
    <>
      <RetainedContent renderSample={() => <Inspector editor={sampleEditor} component={SAMPLE_COMPONENT} />}>
        {component && <Inspector editor={editor} component={component} />}
      </RetainedContent>
      <RetainedContent renderSample={() => <WireStartPanel editor={sampleEditor} selection={SAMPLE_PIN_SELECTION} />}>
        {selection?.kind === 'pin' && <WireStartPanel editor={editor} selection={selection} />}
      </RetainedContent>
      <RetainedContent renderSample={() => <WirePanel editor={sampleEditor} selection={SAMPLE_WIRE_SELECTION} />}>
        {selection?.kind === 'wire' && <WirePanel editor={editor} selection={selection} />}
      </RetainedContent>
      <RetainedContent renderSample={() => palette}>{subject === 'palette' && palette}</RetainedContent>
    </>
  );
});
