import React from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { palette } from '@/styles/tokens';

/** A black page that starts below the status bar. Its content handles the bottom inset. */
const Page: React.FC<React.PropsWithChildren> = ({ children }) => {
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.page,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: palette.pageBackground },
});

export default Page;
