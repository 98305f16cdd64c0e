import { SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

const VIEWS = ['circuit', 'scene'] as const;

interface SceneSwitchProps {
  isSceneSelected: boolean;
  onChange: (isSceneSelected: boolean) => void;
  className: string;
}

export function SceneSwitch({ isSceneSelected, onChange, className }: SceneSwitchProps): ReactElement {
  const { t } = useTranslation('scenes');
  return (
    <SegmentedTabs
      variant="primary"
      className={className}
      options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={isSceneSelected ? 'scene' : 'circuit'}
      onChange={(view) => onChange(view === 'scene')}
    />
  );
}
