import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const LockerPage: React.FC = () => (
  <Page>
    <PageHeader title="Locker" />
  </Page>
);

export default LockerPage;
