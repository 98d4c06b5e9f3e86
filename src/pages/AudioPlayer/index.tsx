import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const AudioPlayerPage: React.FC = () => (
  <Page>
    <PageHeader title="AudioPlayer" />
  </Page>
);

export default AudioPlayerPage;
