import { create } from 'zustand';

export interface ToastOptions {
  message: string;
  tone?: 'neutral' | 'accent' | 'warning' | 'danger';
  action?: { label: string; onPress: () => void };
}

export const useToastStore = create<{ toast: ToastOptions | null }>(() => ({ toast: null }));

/** Shows `toast` at the top of the screen, in place of the current one. */
export function showToast(toast: ToastOptions): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
