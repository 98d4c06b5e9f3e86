import React, { useEffect, useState } from 'react';

import { motionDurationsMs } from '@/styles/tokens';

import ModalPortal from './ModalPortal';
import SheetSurface, { type SheetProps } from './SheetSurface';

/**
 * A modal bottom sheet as tall as its content, which scrolls when it does not fit.
 * It slides out when isOpen turns false, and disappears at once when it is unmounted.
 */
const Sheet: React.FC<SheetProps> = props => {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }

  useEffect(() => {
    if (isOpen || !isMounted) {
      return undefined;
    }
    const timer = setTimeout(
      () => setIsMounted(false),
      motionDurationsMs.medium,
    );
    return () => clearTimeout(timer);
  }, [isOpen, isMounted]);

  return isMounted ? (
    <ModalPortal>
      <SheetSurface {...props} />
    </ModalPortal>
  ) : null;
};

export default Sheet;
