import { Portal } from '@gorhom/portal';
import { Fragment, useId } from 'react';

/** Renders its children in the nearest OverlayHost. */
export function Overlay({ children }) {
  // The host lists portals without keys, so closing one would remount those after it.
  const key = useId();
  return (
    <Portal>
      <Fragment key={key}>{children}</Fragment>
    </Portal>
  );
}
