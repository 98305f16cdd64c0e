import type { ReactElement } from 'react';

import { BottomSheet } from './BottomSheet';
import { Icon } from '../graphics/Icon';
import { ListGroup, ListRow } from '../containers/List';
import type { SelectOption } from '../controls/SegmentedTabs';

interface OptionSheetProps<Value extends string> {
  isOpen: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  onClose: () => void;
}

/** A bottom sheet that picks one of `options`, and then closes. */
export function OptionSheet<Value extends string>({
  options,
  value,
  onChange,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  return (
    <BottomSheet {...sheetProps}>
      <ListGroup role="radiogroup" aria-label={sheetProps.title}>
        {options.map((option) => (
          <ListRow
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={option.value === value}
            title={option.label}
            icon={option.icon}
            trailing={option.value === value ? <Icon name="check" color="accentInk" /> : null}
            onPress={() => {
              onChange(option.value);
              sheetProps.onClose();
            }}
          />
        ))}
      </ListGroup>
    </BottomSheet>
  );
}
