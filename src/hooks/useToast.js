import { createContext, use, useEffect } from 'react';

import { describeError } from '../lib/errorMessages';

export const ToastContext = createContext(null);
export const ToastOffsetContext = createContext(() => {});

/** Keeps toasts above a footer of `footerHeight` while the component is mounted. */
export function useToastOffset(footerHeight) {
  const setToastOffset = use(ToastOffsetContext);
  useEffect(() => {
    setToastOffset(footerHeight);
    return () => setToastOffset(0);
  }, [footerHeight, setToastOffset]);
}

export function useToast() {
  const { showToast, hideToast } = use(ToastContext);
  const showErrorToast = (error) => showToast(describeError(error).title, { isError: true });
  return { showToast, showErrorToast, hideToast };
}
