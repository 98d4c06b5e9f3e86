import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const LibraryPage: React.FC = () => (
  <Page>
    <PageHeader title="Library" />
  </Page>
);

export default LibraryPage;
