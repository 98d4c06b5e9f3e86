import React, { createContext, useCallback, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

/** Counts one open modal, until the returned function is called. */
type RegisterModal = () => () => void;

export const ModalContext = createContext<RegisterModal | undefined>(undefined);

/** Hides its children from TalkBack while a ModalPortal is mounted: only iOS implements aria-modal. */
const ModalHost: React.FC<React.PropsWithChildren> = ({ children }) => {
  const [modalCount, setModalCount] = useState(0);
  const registerModal = useCallback(() => {
    setModalCount(count => count + 1);
    return () => setModalCount(count => count - 1);
  }, []);

  return (
    <View
      aria-hidden={Platform.OS === 'android' && modalCount > 0}
      collapsable={false}
      style={styles.host}
    >
      <ModalContext value={registerModal}>{children}</ModalContext>
    </View>
  );
};

const styles = StyleSheet.create({
  host: { flex: 1 },
});

export default ModalHost;
