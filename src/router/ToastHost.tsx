import React, { useEffect } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Toast, { type ToastContent } from '@/components/overlays/Toast';
import { useAnnouncement } from '@/components/status/useAnnouncement';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { controlSizes } from '@/styles/tokens';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 6000;
const TAB_ROUTE_NAMES = [
  'Browser',
  'Downloads',
  'Library',
  'Locker',
  'Settings',
];

interface ToastHostProps {
  content: ToastContent;
  routeName: string;
  /** Must keep its identity between renders. */
  onDismiss: () => void;
}

/** Places a toast above the bars of the current screen, and dismisses it after a delay. */
const ToastHost: React.FC<ToastHostProps> = ({
  content,
  routeName,
  onDismiss,
}) => {
  const tabBarHeight = useTabBarInset() - useSafeAreaInsets().bottom;
  const toolbarHeight =
    routeName === 'Browser' ? controlSizes.browserToolbar : 0;
  const bottomOffset = TAB_ROUTE_NAMES.includes(routeName)
    ? tabBarHeight + toolbarHeight
    : 0;

  useAnnouncement(content.message);

  useEffect(() => {
    const needsLongDuration =
      content.action !== undefined || content.tone === 'error';
    const timer = setTimeout(
      onDismiss,
      needsLongDuration ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [content, onDismiss]);

  return (
    <Toast {...content} bottomOffset={bottomOffset} onDismiss={onDismiss} />
  );
};

export default ToastHost;
