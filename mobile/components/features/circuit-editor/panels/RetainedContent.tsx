import { Activity, useState, type ReactElement } from 'react';
import { View } from 'react-native';

interface RetainedContentProps {
  /** Rendered out of sight while the app is idle, until there are `children`. It should be of their type. */
  renderSample: () => ReactElement;
  children?: ReactElement | false;
}

/** Keeps its latest child mounted but hidden while it has none, so that showing the next one is only an update. */
export function RetainedContent({ renderSample, children }: RetainedContentProps): ReactElement {
  const [retainedChild, setRetainedChild] = useState(renderSample);
  if (children && children !== retainedChild) setRetainedChild(children);
  return (
    <View aria-hidden={!children} className={children ? 'shrink gap-2' : 'hidden'}>
      <Activity mode={children ? 'visible' : 'hidden'}>{retainedChild}</Activity>
    </View>
  );
}
