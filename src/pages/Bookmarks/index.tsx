import React from 'react';

import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';

const BookmarksPage: React.FC = () => (
  <Page>
    <PageHeader title="Bookmarks" />
  </Page>
);

export default BookmarksPage;
