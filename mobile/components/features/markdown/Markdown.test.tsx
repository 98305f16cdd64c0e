import { renderWithProviders } from '@blinkbench/mobile/testing/render';
import { screen } from '@testing-library/react-native';

import { Markdown } from './Markdown';

it('renders paragraphs, lists, tables and code, with angle brackets as text', () => {
  const source = [
    'Include <stdio.h>, and **test**\n`a < b && c`.',
    '3. Third\n4. Fourth',
    '| Ohms |\n| --- |\n| 220 |',
    '```c\nint count;\n```',
  ].join('\n\n');
  renderWithProviders(<Markdown source={source} />);
  const exactWhitespace = { normalizer: (text: string) => text };
  expect(screen.getByText('Include <stdio.h>, and test a < b && c.', exactWhitespace)).toBeOnTheScreen();
  for (const text of ['4.', 'Fourth', '220', 'int count;']) expect(screen.getByText(text)).toBeOnTheScreen();
});
