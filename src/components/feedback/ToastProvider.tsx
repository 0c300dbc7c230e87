import {
  useCallback,
  useEffect,
  useState,
  type PropsWithChildren,
} from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { createRequiredContext } from '../../utils/createRequiredContext';

const DURATIONS_MS = { success: 2_500, offline: 3_000, error: 8_000 };

export interface ToastContent {
  kind: keyof typeof DURATIONS_MS;
  message: string;
  onRetry?(): void;
  /** Does not replace a visible toast that offers Retry. */
  isLowPriority?: boolean;
}

/** Shows a toast, and returns a function that hides it unless another has replaced it. */
type ShowToast = (toast: ToastContent) => () => void;

const [ToastContext, useToast] =
  createRequiredContext<ShowToast>('ToastContext');

export { useToast };

/** Shows a toast after the next render, so that it does not go to a sheet that is closing. */
export function ToastProvider({ children }: PropsWithChildren) {
  const [toast, setToast] = useState<ToastContent | null>(null);
  const showToast = useCallback<ShowToast>(content => {
    setToast(current =>
      content.isLowPriority && current?.onRetry ? current : content,
    );
    return () => setToast(current => (current === content ? null : current));
  }, []);

  useEffect(() => {
    if (!toast) {
      Toast.hide();
      return undefined;
    }
    const visibilityTime = DURATIONS_MS[toast.kind];
    Toast.show({ type: 'message', props: { toast }, visibilityTime });
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), visibilityTime);
    return () => clearTimeout(timer);
  }, [toast]);
  return <ToastContext value={showToast}>{children}</ToastContext>;
}
