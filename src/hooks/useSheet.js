import { useState } from 'react';

/** Returns the state that a Sheet takes as its `sheet` prop. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
