import { useEffect, useRef, type PropsWithChildren, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

/** Takes the focus, or announces `title` on a phone, because the button that opened the step is unmounted. */
export function StepFocusGroup({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  const viewRef = useRef<View>(null);
  useEffect(() => {
    if (Platform.OS === 'web') viewRef.current?.focus();
    else AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <View ref={viewRef} role="group" aria-label={title} tabIndex={-1} className="flex-1 web:outline-none">
      {children}
    </View>
  );
}
