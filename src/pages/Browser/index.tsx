import { useIsFocused } from '@react-navigation/native';
import React, { useEffect, useLayoutEffect } from 'react';

import Page from '@/components/layout/Page';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import {
  selectBrowserSessionId,
  selectPageRequest,
} from '@/store/browser/selectors';
import { browserFocusChanged, pageClosed } from '@/store/browser/slice';

import OpenPage from './OpenPage';
import StartPage from './StartPage';
import { useSharedLinks } from './useSharedLinks';

const BrowserPage: React.FC = () => {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const request = useAppSelector(selectPageRequest);
  const sessionId = useAppSelector(selectBrowserSessionId);
  useSharedLinks();

  useLayoutEffect(() => {
    dispatch(browserFocusChanged(isFocused));
  }, [dispatch, isFocused]);

  // Android can destroy the activity during a download, which unmounts the screens but keeps the store.
  useEffect(
    () => () => {
      dispatch(pageClosed());
    },
    [dispatch],
  );

  return (
    <Page>
      {request ? <OpenPage key={sessionId} request={request} /> : <StartPage />}
    </Page>
  );
};

export default BrowserPage;
