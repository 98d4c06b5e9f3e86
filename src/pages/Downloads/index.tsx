import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const DownloadsPage: React.FC = () => (
  <Page>
    <PageHeader title="Downloads" />
  </Page>
);

export default DownloadsPage;
