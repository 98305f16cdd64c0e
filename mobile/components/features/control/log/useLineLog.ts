import { useEffect, useMemo } from 'react';

import { LineLog, type LineChannel } from './line-log';

export function useLineLog(channel: LineChannel): LineLog {
  const log = useMemo(() => new LineLog(channel), [channel]);
  useEffect(() => log.recordReceivedLines(), [log]);
  return log;
}
