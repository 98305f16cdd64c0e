import { PartIcon } from '@blinkbench/mobile/components/features/circuit-canvas';
import { Button, GradientFill, Text } from '@blinkbench/mobile/components/ui';
import { useReducedMotion } from '@blinkbench/mobile/src/hooks/useReducedMotion';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useEffect, useState, type ReactElement } from 'react';
import { Animated, Platform, View } from 'react-native';
import { useStore } from 'zustand';

import type { ControlSession } from '../control-session';

const RING_SIZES = [230, 170, 116];
const PULSE_DURATION_MS = 1600;

function PulseRing(): ReactElement {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    const animation = Animated.loop(
      Animated.timing(progress, { toValue: 1, duration: PULSE_DURATION_MS, useNativeDriver: Platform.OS !== 'web' }),
    );
    animation.start();
    return () => animation.stop();
  }, [progress]);
  return (
    <Animated.View
      style={{ position: 'absolute', opacity: Animated.subtract(1, progress), transform: [{ scale: progress }] }}
    >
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
