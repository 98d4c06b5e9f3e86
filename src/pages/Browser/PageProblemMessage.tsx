import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import type { IconName } from '@/components/graphics/Icon';
import StatusMessage from '@/components/status/StatusMessage';
import { useAppDispatch } from '@/hooks/redux';
import { reloadPage } from '@/store/browser/thunks';
import { palette } from '@/styles/tokens';
import type { PageProblem } from '@/types/browser';
import type { HomeTabParams } from '@/types/routes';

interface ProblemContent {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  /** The tab that the action opens; without one, it reloads the page. */
  actionTab?: keyof HomeTabParams;
}

const CONTENT_BY_PROBLEM: Record<PageProblem, ProblemContent> = {
  offline: {
    icon: 'wifi-off',
    title: 'No connection',
    message:
      'This page will load when you are back online. Your saved videos still play.',
    actionLabel: 'Open Library',
    actionTab: 'Library',
  },
  blocked: {
    icon: 'shield-check',
    title: 'Ad site blocked',
    message: 'This address serves ads. Turn off the ad blocker to open it.',
    actionLabel: 'Open Settings',
    actionTab: 'Settings',
  },
  load_failed: {
    icon: 'web-off',
    title: 'This page did not load',
    message:
      'Check the address. The site may be down, or it may not be secure.',
    actionLabel: 'Try again',
  },
  crashed: {
    icon: 'alert-circle',
    title: 'This page stopped working',
    message: 'It may have run out of memory. Your downloads are not affected.',
    actionLabel: 'Reload page',
  },
};

interface PageProblemMessageProps {
  problem: PageProblem;
}

/** Covers the web view with the reason why its page cannot be shown. */
const PageProblemMessage: React.FC<PageProblemMessageProps> = ({ problem }) => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { actionLabel, actionTab, ...messageProps } =
    CONTENT_BY_PROBLEM[problem];

  function handleAction(): void {
    if (actionTab) {
      navigation.navigate('Home', { screen: actionTab });
    } else {
      dispatch(reloadPage());
    }
  }

  return (
    <View aria-live="polite" style={[StyleSheet.absoluteFill, styles.cover]}>
      <StatusMessage {...messageProps}>
        <Button label={actionLabel} onPress={handleAction} />
      </StatusMessage>
    </View>
  );
};

const styles = StyleSheet.create({
  cover: { backgroundColor: palette.pageBackground },
});

export default PageProblemMessage;
