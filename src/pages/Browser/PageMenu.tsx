import React, { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Divider, Menu } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import IconButton from '@/components/controls/IconButton';
import ListRow from '@/components/rows/ListRow';
import SwitchRow from '@/components/rows/SwitchRow';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useAdapters } from '@/hooks/useAdapters';
import { useToast } from '@/hooks/useToast';
import { selectIsDesktopSite, selectPageUrl } from '@/store/browser/selectors';
import { desktopSiteToggled, pageClosed } from '@/store/browser/slice';
import { controlSizes, cornerRadii, spacingScale } from '@/styles/tokens';

const MENU_WIDTH = 256;

/** The address bar's menu button, with its menu. */
const PageMenu: React.FC = () => {
  const dispatch = useAppDispatch();
  const { appLinks, clipboard } = useAdapters();
  const showToast = useToast();
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const pageUrl = useAppSelector(selectPageUrl);
  const isDesktopSite = useAppSelector(selectIsDesktopSite);
  const [isOpen, setIsOpen] = useState(false);

  async function handleCopy(): Promise<void> {
    setIsOpen(false);
    await clipboard.writeText(pageUrl);
    showToast({ tone: 'success', message: 'Link copied' });
  }

  function handleShare(): void {
    setIsOpen(false);
    appLinks
      .shareUrl(pageUrl)
      .catch(() =>
        showToast({ tone: 'error', message: 'The page could not be shared.' }),
      );
  }

  function handleDesktopSiteChange(): void {
    setIsOpen(false);
    dispatch(desktopSiteToggled());
  }

  return (
    <>
      <IconButton
        icon="dots-vertical"
        label="Page menu"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Menu
          visible
          onDismiss={() => setIsOpen(false)}
          anchor={{
            x: width - spacingScale.sm,
            y: top + controlSizes.browserToolbar,
          }}
          statusBarHeight={0}
          contentStyle={styles.menu}
        >
          <ListRow
            icon="home-outline"
            label="Home"
            onPress={() => dispatch(pageClosed())}
          />
          <ListRow icon="link-variant" label="Copy link" onPress={handleCopy} />
          <ListRow
            icon="share-variant-outline"
            label="Share page"
            onPress={handleShare}
          />
          <Divider />
          <SwitchRow
            icon="monitor"
            label="Desktop site"
            value={isDesktopSite}
            onValueChange={handleDesktopSiteChange}
          />
        </Menu>
      )}
    </>
  );
};

const styles = StyleSheet.create({
  menu: {
    width: MENU_WIDTH,
    paddingVertical: 0,
    borderRadius: cornerRadii.card,
  },
});

export default PageMenu;
