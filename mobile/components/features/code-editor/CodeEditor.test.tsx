import { pressControl, renderWithProviders } from '@blinkbench/mobile/testing/render';
import { fireEvent, screen } from '@testing-library/react-native';
import { useState, type ComponentProps } from 'react';

import { CodeEditor } from './CodeEditor';

function EditorHost({ source: initialSource, ...props }: Omit<ComponentProps<typeof CodeEditor>, 'onChange'>) {
  const [source, setSource] = useState(initialSource);
  return <CodeEditor source={source} onChange={setSource} {...props} />;
}

const getInput = () => screen.getByLabelText('Code editor');

function moveCaret(offset: number) {
  fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start: offset, end: offset } } });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('indents a new line and inserts a symbol at the caret, despite a stale native selection event', async () => {
  renderWithProviders(<EditorHost source={'if (a) {\n}'} />);
  moveCaret(8);
  fireEvent.changeText(getInput(), 'if (a) {\n\n}');
  moveCaret(9);
  expect(getInput()).toHaveProp('selection', { start: 11, end: 11 });

  await pressControl('Insert ;');
  expect(getInput()).toHaveProp('value', 'if (a) {\n  ;\n}');
});

it('marks error and running lines, and has no toolbar while read-only', () => {
  const diagnostic = { code: 'compile-error', severity: 'error', messageKey: '', line: 2 } as const;
  renderWithProviders(<EditorHost isReadOnly source={'a\nb\nc'} diagnostics={[diagnostic]} runningLine={3} />);
  expect(screen.getByLabelText('Error on line 2')).toBeOnTheScreen();
  expect(screen.getByLabelText('Line 3 is running')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

it('renders only the lines near the view of a long source', () => {
  renderWithProviders(<EditorHost source={Array.from({ length: 500 }, (_, index) => `line${index}`).join('\n')} />);
  expect(screen.getAllByText(/^line\d+$/, { includeHiddenElements: true }).length).toBeLessThan(100);
});
