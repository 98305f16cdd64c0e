import { pressControl, renderWithProviders } from '@blinkbench/mobile/testing/render';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { useState, type ComponentProps } from 'react';
import { ScrollView } from 'react-native';
import { createStore, useStore } from 'zustand';

import { CodeEditor } from './CodeEditor';

function EditorHost({ source: initialSource, ...props }: Partial<ComponentProps<typeof CodeEditor>>) {
  const [source, setSource] = useState(initialSource);
  return <CodeEditor source={source} onChange={setSource} diagnostics={[]} {...props} />;
}

const getInput = () => screen.getByLabelText('Code editor');

function moveCaret(offset: number) {
  fireEvent(getInput(), 'selectionChange', { nativeEvent: { selection: { start: offset, end: offset } } });
}

it('indents a new line and inserts a symbol at the caret, despite a stale native selection event', async () => {
  renderWithProviders(<EditorHost source={'if (a) {\n}'} />);
  moveCaret(8);
  fireEvent.changeText(getInput(), 'if (a) {\n\n}');
  moveCaret(9);
  expect(getInput()).toHaveProp('selection', { start: 11, end: 11 });

  await pressControl('Insert ;');
  expect(getInput()).toHaveProp('value', 'if (a) {\n  ;\n}');
});

it('inserts a symbol into the body of loop before the source has been touched', async () => {
  renderWithProviders(<EditorHost source={'#include <Servo.h>\nvoid loop() {\n  delay(1)\n}'} />);
  await pressControl('Insert ;');
  expect(getInput()).toHaveProp('value', '#include <Servo.h>\nvoid loop() {\n  delay(1);\n}');
});

it('marks a line by its worst diagnostic', () => {
  const error = { code: 'compile-error', severity: 'error', messageKey: '', line: 2 } as const;
  const warning = { ...error, severity: 'warning' } as const;
  renderWithProviders(<EditorHost source={'a\nb\nc'} diagnostics={[error, warning, { ...warning, line: 3 }]} />);
  expect(screen.getByLabelText('Error on line 2')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Warning on line 2')).toBeNull();
  expect(screen.getByLabelText('Warning on line 3')).toBeOnTheScreen();
});

it('draws the rest of the source after most of it is deleted', () => {
  renderWithProviders(<EditorHost source={'a\n'.repeat(500)} />);
  fireEvent.changeText(getInput(), 'first\na\nlast');
  const lines = screen.getAllByText(/^(first|a|last)$/, { includeHiddenElements: true });
  expect([...new Set(lines.map(({ props }) => props.children).filter((text) => typeof text === 'string'))]).toEqual([
    'first',
    'a',
    'last',
  ]);
  expect(screen.getByText('3', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('toggles a breakpoint on the line of the caret', async () => {
  const toggle = jest.fn();
  renderWithProviders(<EditorHost source={'a\nb\nc'} breakpoints={{ lines: [], toggle }} />);
  moveCaret(3);
  await pressControl('Breakpoint on line 2');
  expect(toggle).toHaveBeenCalledWith(2);
});

it('shows a new source without reporting a change', () => {
  const onChange = jest.fn();
  const sourceStore = createStore(() => 'a');
  const StoreHost = () => <CodeEditor source={useStore(sourceStore)} diagnostics={[]} onChange={onChange} />;
  renderWithProviders(<StoreHost />);
  act(() => sourceStore.setState('\tb'));
  expect(getInput()).toHaveProp('value', '  b');
  expect(onChange).not.toHaveBeenCalled();
});

it('renders only the lines near the view of a long source', () => {
  renderWithProviders(<EditorHost source={Array.from({ length: 500 }, (_, index) => `line${index}`).join('\n')} />);
  expect(screen.getAllByText(/^line\d+$/, { includeHiddenElements: true }).length).toBeLessThan(100);
});

it('scrolls to the placeholder of a lesson, and numbers the lines there', () => {
  renderWithProviders(<EditorHost source={`${'a\n'.repeat(100)}// Type below\n  \n${'b\n'.repeat(100)}`} />);
  const [scrollView] = screen.UNSAFE_getAllByType(ScrollView);
  const scrollTo = jest.spyOn(scrollView.instance, 'scrollTo');
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { width: 360, height: 220 } } });
  const [{ y }] = scrollTo.mock.lastCall;
  fireEvent.scroll(scrollView, { nativeEvent: { contentOffset: { y } } });
  act(() => jest.advanceTimersByTime(500));
  expect(screen.getByText('102', { includeHiddenElements: true })).toBeOnTheScreen();
  expect(screen.queryByText(/^(80|120)$/, { includeHiddenElements: true })).toBeNull();
});
