import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const PinSetupPage: React.FC = () => (
  <Page>
    <PageHeader title="PinSetup" />
  </Page>
);

export default PinSetupPage;
