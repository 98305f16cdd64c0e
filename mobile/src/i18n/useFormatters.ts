import type { Message } from '@blinkbench/engine/diagnostics';
import { millisecondsInMinute } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';

import { joinUnits } from '../lib/typography';
import { useTranslation } from './useTranslation';

const DATE_LOCALES = { en: enUS, es };

// Constructing a format is slow on Hermes, and a running simulation formats numbers on every frame.
const numberFormatCache: Record<string, Intl.NumberFormat> = {};

function getNumberFormat(language: string, fractionDigits: number | undefined): Intl.NumberFormat {
  return (numberFormatCache[`${language}:${fractionDigits}`] ??= new Intl.NumberFormat(language, {
    minimumFractionDigits: fractionDigits,
    maximumFractionDigits: fractionDigits,
  }));
}

interface Formatters {
  /** Formats an engine `Message` or `Diagnostic`. */
  formatMessage: (message: Message) => string;
  /** Formats `value` with exactly `fractionDigits` decimals, or with up to three when that is omitted. */
  formatNumber: (value: number, fractionDigits?: number) => string;
  /** Formats a virtual time, such as "4.2 s". */
  formatSeconds: (timeMs: number) => string;
  /** Formats a time in the device's time zone, such as "Jan 7, 2027, 9:30 AM". */
  formatDateTime: (time: string) => string;
  /** Formats a past time, such as "2 minutes ago". */
  formatTimeAgo: (time: string | number) => string;
}

/** Returns formatters for the user's language. */
export function useFormatters(): Formatters {
  const { t, language } = useTranslation();
  return {
    formatMessage: ({ messageKey, params }) => joinUnits(t(messageKey, { ...params })),
    formatNumber: (value, fractionDigits) => getNumberFormat(language, fractionDigits).format(value),
    formatSeconds: (timeMs) => `${getNumberFormat(language, 1).format(timeMs / 1000)} s`,
    formatDateTime: (time) => format(time, 'PPp', { locale: DATE_LOCALES[language] }),
    formatTimeAgo: (time) =>
      Date.now() - new Date(time).getTime() < millisecondsInMinute
        ? t('justNow')
        : formatDistanceStrict(time, Date.now(), { addSuffix: true, locale: DATE_LOCALES[language] }),
  };
}
