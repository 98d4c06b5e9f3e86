import React, { use, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';
import { Portal } from 'react-native-paper';

import { ModalContext } from './ModalHost';

/** The Portal of a sheet or dialog. Mounting it closes the keyboard, which would cover the children. */
const ModalPortal: React.FC<React.PropsWithChildren> = ({ children }) => {
  const registerModal = use(ModalContext);

  // A layout effect runs before the Portal mounts a child with autoFocus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return registerModal?.();
  }, [registerModal]);

  return <Portal>{children}</Portal>;
};

export default ModalPortal;
