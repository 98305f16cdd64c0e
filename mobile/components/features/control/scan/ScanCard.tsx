import { PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Button, GradientFill, Text } from '@blinkbench/mobile/components/ui';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { css, useReducedMotion } from 'react-native-reanimated';
import { useStore } from 'zustand';

import type { ControlSession } from '../control-session';

const RING_SIZES = [230, 170, 116];

const styles = css.create({
  pulse: {
    position: 'absolute',
    animationName: { from: { opacity: 1, transform: [{ scale: 0 }] }, to: { opacity: 0, transform: [{ scale: 1 }] } },
    animationDuration: 1600,
    animationIterationCount: 'infinite',
  },
});

function PulseRing(): ReactElement {
  return (
    <Animated.View style={styles.pulse}>
      <View className="h-60 w-60 rounded-full border-2 border-accent bg-accent/20" />
    </Animated.View>
  );
}

/** The state of the scan, and the button that starts or stops it. */
export function ScanCard({ session }: { session: ControlSession }): ReactElement {
  const { t } = useTranslation('control');
  const { scanStatus, devices, connection } = useStore(session.store);
  const isMotionReduced = useReducedMotion();
  const isScanning = scanStatus === 'scanning';

  return (
    <View className="flex-row overflow-hidden rounded-card border border-accent-line">
      <GradientFill from="card" to="accentTint" direction="horizontal" radius={0} />
      <View className="z-10 flex-1 items-start py-4 pl-5">
        <Text variant="heading" role="heading" aria-level={2} className="text-xl">
          {t(isScanning ? 'scan.scanning' : 'scan.title')}
        </Text>
        <Text variant="caption" aria-live="polite">
          {session.link.hasDeviceChooser ? t('scan.chooser') : t('scan.deviceCount', { count: devices.length })}
        </Text>
        <Button
          size="sm"
          className="mt-3"
          variant={isScanning ? 'outline' : 'primary'}
          icon={isScanning ? 'ion:stop' : 'search'}
          label={t(isScanning ? 'scan.stop' : 'scan.start')}
          disabled={connection !== null}
          onPress={() => (isScanning ? session.stopScan() : void session.startScan())}
        />
      </View>
      <View className="w-28 items-center justify-center">
        {RING_SIZES.map((size) => (
          <View
            key={size}
            className="absolute rounded-full border border-accent/20 bg-accent/10"
            style={{ width: size, height: size }}
          />
        ))}
        {isScanning && !isMotionReduced && <PulseRing />}
        <View style={{ transform: [{ rotate: '15deg' }] }}>
          <PartIcon type="bluetoothModule" width={56} height={116} />
        </View>
      </View>
    </View>
  );
}
