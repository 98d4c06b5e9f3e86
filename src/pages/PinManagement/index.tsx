import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const PinManagementPage: React.FC = () => (
  <Page>
    <PageHeader title="PinManagement" />
  </Page>
);

export default PinManagementPage;
