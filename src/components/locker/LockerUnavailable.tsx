import React from 'react';

import Button from '@/components/controls/Button';
import StatusMessage from '@/components/status/StatusMessage';

interface LockerUnavailableProps {
  onRetry: () => void;
  bottomInset?: number;
}

/** The state of every PIN screen while the secure store cannot be read. */
const LockerUnavailable: React.FC<LockerUnavailableProps> = ({
  onRetry,
  bottomInset,
}) => (
  <StatusMessage
    icon="lock-alert"
    title="Locker unavailable"
    message="This phone’s secure storage could not be read, so your files stay locked. Try again, or restart the phone."
    bottomInset={bottomInset}
  >
    <Button label="Try again" icon="refresh" onPress={onRetry} />
  </StatusMessage>
);

export default LockerUnavailable;
