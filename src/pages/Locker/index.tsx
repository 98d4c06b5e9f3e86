import React from 'react';

import Page from '@/components/layout/Page';
import PageHeader from '@/components/layout/PageHeader';
import LockerUnavailable from '@/components/locker/LockerUnavailable';
import { useAppSelector } from '@/hooks/redux';
import { useLockerConfig } from '@/hooks/useLockerConfig';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import {
  selectIsLockerOpen,
  selectLockerSessionId,
} from '@/store/locker/selectors';

import LockerContents from './LockerContents';
import LockerIntro from './LockerIntro';
import LockerUnlock from './LockerUnlock';
import { useRelockOnTabChange } from './useRelockOnTabChange';

/** The Locker tab. Closing it unmounts the contents, with their sheets and dialogs. */
const LockerPage: React.FC = () => {
  const { status, summary, refreshConfig } = useLockerConfig();
  const isOpen = useAppSelector(selectIsLockerOpen);
  const sessionId = useAppSelector(selectLockerSessionId);
  const bottomInset = useTabBarInset();
  useRelockOnTabChange();

  if (isOpen) {
    return <LockerContents />;
  }
  if (summary) {
    return <LockerUnlock key={sessionId} pinLength={summary.pinLength} />;
  }
  return (
    <Page>
      <PageHeader title="Locker" />
      {status === 'no_pin' && <LockerIntro bottomInset={bottomInset} />}
      {status === 'unreadable' && (
        <LockerUnavailable onRetry={refreshConfig} bottomInset={bottomInset} />
      )}
    </Page>
  );
};

export default LockerPage;
