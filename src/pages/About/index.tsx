import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const AboutPage: React.FC = () => (
  <Page>
    <PageHeader title="About" />
  </Page>
);

export default AboutPage;
