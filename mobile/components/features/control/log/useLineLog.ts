import { useEffect, useState } from 'react';

import { LineLog, type LineChannel } from './line-log';

export function useLineLog(channel: LineChannel): LineLog {
  const [log] = useState(() => new LineLog(channel));
  useEffect(() => log.recordReceivedLines(), [log]);
  return log;
}
