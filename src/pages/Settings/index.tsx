import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const SettingsPage: React.FC = () => (
  <Page>
    <PageHeader title="Settings" />
  </Page>
);

export default SettingsPage;
