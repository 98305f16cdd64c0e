import { SegmentedTabs } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';

const VIEWS = [
  { value: 'circuit', icon: 'cpu' },
  { value: 'scene', icon: 'image' },
] as const;

interface SceneSwitchProps {
  isSceneSelected: boolean;
  onChange: (isSceneSelected: boolean) => void;
  isIconOnly?: boolean;
  className: string;
}

export function SceneSwitch({ isSceneSelected, onChange, isIconOnly, className }: SceneSwitchProps): ReactElement {
  const { t } = useTranslation('scenes');
  return (
    <SegmentedTabs
      variant="primary"
      className={className}
      isIconOnly={isIconOnly}
      options={VIEWS.map(({ value, icon }) => ({
        value,
        label: t(`views.${value}`),
        icon: isIconOnly ? icon : undefined,
      }))}
      value={isSceneSelected ? 'scene' : 'circuit'}
      onChange={(view) => onChange(view === 'scene')}
    />
  );
}
