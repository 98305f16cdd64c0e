import { Icon, SpringPressable, type IconName } from '@blinkbench/mobile/components/ui';
import type { ReactElement } from 'react';

/** On web, a mouse press on a control would otherwise take the focus, and close a phone's keyboard. */
export const KEEP_FOCUS_PROPS = {
  onMouseDown: (event: { preventDefault: () => void }): void => event.preventDefault(),
};

interface EditorButtonProps {
  icon: IconName;
  label: string;
  disabled?: boolean;
  onPress: () => void;
}

/** An icon button for the editor's dark bars. */
export function EditorButton({ icon, label, disabled, onPress }: EditorButtonProps): ReactElement {
  return (
    <SpringPressable
      {...KEEP_FOCUS_PROPS}
      aria-label={label}
      disabled={disabled}
      className="h-11 w-11 items-center justify-center"
      onPress={onPress}
    >
      <Icon name={icon} color={disabled ? 'codeKey' : 'codeInk'} />
    </SpringPressable>
  );
}
