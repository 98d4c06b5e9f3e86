import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import { useAppSelector } from '@/hooks/redux';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { selectCanGoForward } from '@/store/browser/selectors';
import {
  controlSizes,
  iconSizes,
  palette,
  spacingScale,
} from '@/styles/tokens';

import BookmarkStar from './BookmarkStar';

/** The start page passes no handlers, which disables the page's buttons. */
interface ToolbarProps {
  onBack?: () => void;
  onForward?: () => void;
  /** The main action, at the end of the bar. */
  children: React.ReactNode;
}

/** The Browser's bottom bar, above the tab bar and the mini player. */
const Toolbar: React.FC<ToolbarProps> = ({ onBack, onForward, children }) => {
  const navigation = useNavigation();
  const tabBarInset = useTabBarInset();
  const canGoForward = useAppSelector(selectCanGoForward);

  return (
    <View style={[styles.bar, { marginBottom: tabBarInset }]}>
      <View style={styles.iconButtons}>
        <IconButton
          icon="chevron-left"
          label="Previous page"
          iconSize={iconSizes.xl}
          disabled={!onBack}
          onPress={() => onBack?.()}
        />
        <IconButton
          icon="chevron-right"
          label="Next page"
          iconSize={iconSizes.xl}
          disabled={!canGoForward}
          onPress={() => onForward?.()}
        />
        <BookmarkStar />
        <IconButton
          icon="bookmark-multiple-outline"
          label="Bookmarks"
          onPress={() => navigation.navigate('Bookmarks')}
        />
      </View>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: controlSizes.browserToolbar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacingScale.md,
    backgroundColor: palette.barBackground,
  },
  iconButtons: {
    flexGrow: 1,
    flexDirection: 'row',
    justifyContent: 'space-evenly',
  },
});

export default Toolbar;
