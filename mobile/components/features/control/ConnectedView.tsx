import { Screen, useBottomClearance } from '@blinkbench/mobile/components/layout';
import { Button } from '@blinkbench/mobile/components/ui';
import { useIsKeyboardVisible } from '@blinkbench/mobile/src/hooks/useIsKeyboardVisible';
import { useIsWideLayout } from '@blinkbench/mobile/src/hooks/useIsWideLayout';
import { useTranslation } from '@blinkbench/mobile/src/i18n';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ConnectionTitle, ReconnectBanner } from './ConnectionStatus';
import type { Connection, ControlSession } from './control-session';
import { HelpButton } from './help/HelpButton';
import { LayoutButton } from './layouts/LayoutButton';
import type { LineLog } from './log/line-log';
import { LogPanel } from './log/LogPanel';
import { GamePad } from './pad/GamePad';
import { usePadInput } from './pad/usePadInput';

const SPLIT_MIN_WIDTH = 560;
const SPLIT_MAX_HEIGHT = 560;

/** The largest share of the window that one cluster of buttons takes, by arrangement. */
const CLUSTER_FRACTIONS = {
  portrait: { width: 0.405, height: 0.21 },
  split: { width: 0.21, height: 0.39 },
  row: { width: 0.21, height: 0.26 },
};

const PORTRAIT_MIN_HEIGHT = 505;
const COMPACT_MIN_HEIGHT = 440;

/** Returns the largest pad that leaves space for the log in a narrow column of `contentHeight`. */
function selectNarrowArrangement(contentHeight: number): 'portrait' | 'compact' | 'strip' {
  if (contentHeight >= PORTRAIT_MIN_HEIGHT) return 'portrait';
  return contentHeight >= COMPACT_MIN_HEIGHT ? 'compact' : 'strip';
}

interface ConnectedViewProps {
  session: ControlSession;
  connection: Connection;
  log: LineLog;
  onOpenPicker: () => void;
  onEdit: () => void;
}

/** The log and the pad of an established link. After the link is lost they stay, with the pad disabled. */
export function ConnectedView({ session, connection, log, onOpenPicker, onEdit }: ConnectedViewProps): ReactElement {
  const { t } = useTranslation('control');
  const { width, height } = useWindowDimensions();
  const [measuredHeight, setMeasuredHeight] = useState(height);
  const bottomClearance = useBottomClearance();
  const isKeyboardVisible = useIsKeyboardVisible();
  const isConnected = connection.status === 'connected';
  const input = usePadInput(log.sendLine, isConnected);
  const stackedArrangement = useIsWideLayout() ? 'row' : 'portrait';
  const arrangement = width >= SPLIT_MIN_WIDTH && height <= SPLIT_MAX_HEIGHT ? 'split' : stackedArrangement;
  const fractions = CLUSTER_FRACTIONS[arrangement];
  const clusterSize = Math.min(width * fractions.width, height * fractions.height);
  const padProps = {
    input,
    arrangement: arrangement === 'portrait' ? selectNarrowArrangement(measuredHeight - bottomClearance) : arrangement,
    clusterSize,
    isDisabled: !isConnected,
  } as const;

  function disconnectDevice(): void {
    input.releaseAllButtons();
    void session.disconnect();
  }

  const layoutButtons = (
    <>
      <LayoutButton onPress={onOpenPicker} />
      <Button variant="tint" size="sm" icon="edit-2" label={t('editor.open')} onPress={onEdit} />
    </>
  );
  const logWithBanner = (
    <>
      {!isConnected && (
        <ReconnectBanner session={session} connection={connection} isStacked={arrangement === 'split'} />
      )}
      <LogPanel log={log} canSend={isConnected} />
    </>
  );

  return (
    <Screen>
      <View
        className="w-full max-w-[1040px] flex-1 gap-2.5 self-center px-4 pt-2"
        style={{ paddingBottom: isKeyboardVisible ? 8 : bottomClearance }}
        onLayout={({ nativeEvent }) => setMeasuredHeight(nativeEvent.layout.height)}
      >
        <View className="flex-row items-center gap-2">
          <ConnectionTitle {...connection} />
          {arrangement !== 'portrait' && layoutButtons}
          <Button
            variant="outline"
            size="sm"
            className="border-track"
            label={t('connection.disconnect')}
            onPress={disconnectDevice}
          />
          <HelpButton />
        </View>
        {arrangement === 'split' ? (
          <GamePad {...padProps}>{logWithBanner}</GamePad>
        ) : (
          <>
            {logWithBanner}
            <View className={isKeyboardVisible ? 'hidden' : 'gap-2.5'}>
              {arrangement === 'portrait' && <View className="flex-row justify-between gap-2">{layoutButtons}</View>}
              <GamePad {...padProps} />
            </View>
          </>
        )}
      </View>
    </Screen>
  );
}
