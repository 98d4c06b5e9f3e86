import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const PinRecoveryPage: React.FC = () => (
  <Page>
    <PageHeader title="PinRecovery" />
  </Page>
);

export default PinRecoveryPage;
