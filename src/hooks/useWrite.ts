import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../components/feedback/ToastProvider';
import { formatApiError } from '../i18n/errorMessages';
import { selectIsOnline } from '../redux/connectionSlice';
import { useAppStore } from '../redux/typedHooks';
import {
  isRetryable,
  toApiError,
  type ApiError,
} from '../services/api/apiError';

interface WriteOptions<Args extends unknown[], Result> {
  /** Sends the requests, and rejects if one fails. */
  write(...args: Args): Promise<Result>;
  /** Not called if the component has unmounted. */
  onSuccess?(result: Result): void;
  successMessage?: string;
  /** Returns true if it has shown the error. Otherwise the error gets a toast. */
  handleError?(error: ApiError): boolean;
  /** Replaces the toast's Retry, which by default repeats the write with the same arguments. */
  retryWrite?(): void;
}

/**
 * Runs a user's write: blocks it while offline, ignores a second tap, and shows a failure as a toast,
 * with Retry if repeating it can help. Nothing is retried without the user.
 */
export function useWrite<Args extends unknown[], Result>(
  options: WriteOptions<Args, Result>,
) {
  const { t } = useTranslation();
  const store = useAppStore();
  const showToast = useToast();
  const [isWriting, setIsWriting] = useState(false);
  const isWritingRef = useRef(false);
  const hideRetryToastRef = useRef<() => void>(null);
  // Holds the options of the latest render, and null once the component has unmounted.
  const optionsRef = useRef<typeof options | null>(options);

  useEffect(() => {
    optionsRef.current = options;
  });
  useEffect(
    () => () => {
      optionsRef.current = null;
      hideRetryToastRef.current?.();
    },
    [],
  );

  function showError(error: ApiError, args: Args) {
    // Sign-in explains an expired session.
    if (
      error.code === 'unauthenticated' ||
      optionsRef.current?.handleError?.(error)
    ) {
      return;
    }
    const message = formatApiError(error);
    if (isRetryable(error) && optionsRef.current) {
      const onRetry =
        optionsRef.current.retryWrite ?? (() => runWrite(...args));
      hideRetryToastRef.current = showToast({
        kind: 'error',
        message,
        onRetry,
      });
    } else {
      showToast({ kind: 'error', message });
    }
  }

  async function runWrite(...args: Args) {
    if (isWritingRef.current || !optionsRef.current) {
      return;
    }
    hideRetryToastRef.current?.();
    if (!selectIsOnline(store.getState())) {
      showToast({
        kind: 'offline',
        message: t('common.offline.internetNeeded'),
      });
      return;
    }
    const { write, successMessage } = optionsRef.current;
    isWritingRef.current = true;
    setIsWriting(true);
    try {
      const result = await write(...args);
      optionsRef.current?.onSuccess?.(result);
      if (successMessage) {
        showToast({ kind: 'success', message: successMessage });
      }
    } catch (error) {
      showError(toApiError(error), args);
    } finally {
      isWritingRef.current = false;
      setIsWriting(false);
    }
  }

  return { runWrite, isWriting };
}
