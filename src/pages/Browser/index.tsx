import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const BrowserPage: React.FC = () => (
  <Page>
    <PageHeader title="Browser" />
  </Page>
);

export default BrowserPage;
