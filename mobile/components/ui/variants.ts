import type { ColorName } from '@blinkbench/mobile/src/theme';

import type { IconName } from './graphics/Icon';

interface SurfaceStyle {
  surfaceClass: string;
  inkColor: ColorName;
}

const BUTTON_STYLES = {
  primary: { surfaceClass: 'bg-primary', inkColor: 'white' },
  secondary: { surfaceClass: 'bg-inset', inkColor: 'ink' },
  outline: { surfaceClass: 'border border-line bg-card', inkColor: 'ink' },
  tint: { surfaceClass: 'border border-accent-wash bg-accent-tint', inkColor: 'accentInk' },
  link: { surfaceClass: '', inkColor: 'accentInk' },
  ghost: { surfaceClass: '', inkColor: 'ink' },
  danger: { surfaceClass: 'bg-danger-fill', inkColor: 'white' },
  dangerTint: { surfaceClass: 'bg-danger-tint', inkColor: 'dangerInk' },
  /** On a primary surface. */
  inverse: { surfaceClass: 'bg-white', inkColor: 'primaryDeep' },
  /** On artwork or a code panel. */
  overlay: { surfaceClass: 'border border-white/20 bg-black/40', inkColor: 'white' },
} satisfies Record<string, SurfaceStyle>;

export type ButtonVariant = keyof typeof BUTTON_STYLES;

export function getButtonStyle(variant: ButtonVariant, isDisabled: boolean): SurfaceStyle {
  const style = BUTTON_STYLES[variant];
  return isDisabled ? { surfaceClass: style.surfaceClass && 'bg-inset', inkColor: 'faint' } : style;
}

export const TONE_STYLES = {
  neutral: { surfaceClass: 'border-inset bg-inset', inkColor: 'muted', icon: 'info' },
  accent: { surfaceClass: 'border-accent-wash bg-accent-tint', inkColor: 'accentInk', icon: 'check-circle' },
  info: { surfaceClass: 'border-info-line bg-info-tint', inkColor: 'infoInk', icon: 'info' },
  warning: { surfaceClass: 'border-warning-line bg-warning-tint', inkColor: 'warningInk', icon: 'alert-triangle' },
  danger: { surfaceClass: 'border-danger-line bg-danger-tint', inkColor: 'dangerInk', icon: 'alert-circle' },
} satisfies Record<string, SurfaceStyle & { icon: IconName }>;

export type Tone = keyof typeof TONE_STYLES;
