import React from 'react';
import type { FallbackProps } from 'react-error-boundary';

import Button from '@/components/controls/Button';
import Page from '@/components/layout/Page';

import StatusMessage from './StatusMessage';

/** The error boundary's fallback. It omits the error's text, which could name a locked file. */
const FailurePage: React.FC<FallbackProps> = ({ resetErrorBoundary }) => (
  <Page>
    <StatusMessage
      icon="alert-circle"
      title="Something went wrong"
      message="Reelkeep ran into a problem. Your saved videos are safe."
    >
      <Button label="Try again" onPress={resetErrorBoundary} />
    </StatusMessage>
  </Page>
);

export default FailurePage;
