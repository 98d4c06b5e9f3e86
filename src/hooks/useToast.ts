import { createContext, use } from 'react';

import type { ToastContent } from '@/components/overlays/Toast';

type ShowToast = (content: ToastContent) => void;

export const ToastContext = createContext<ShowToast | undefined>(undefined);

/** Returns a stable function that shows a toast in place of the current one. */
export function useToast(): ShowToast {
  const showToast = use(ToastContext);
  if (!showToast) {
    throw new Error('useToast requires a ToastContext provider');
  }
  return showToast;
}
