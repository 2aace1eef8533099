import { createContext, use } from 'react';

import { describeError } from '../lib/errorMessages';

export const ToastContext = createContext(null);

export function useToast() {
  const showToast = use(ToastContext);
  const showErrorToast = (error) => showToast(describeError(error).title, { isError: true });
  return { showToast, showErrorToast };
}
