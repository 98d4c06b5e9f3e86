import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const VideoPlayerPage: React.FC = () => (
  <Page>
    <PageHeader title="VideoPlayer" />
  </Page>
);

export default VideoPlayerPage;
