import { useNavigation } from '@react-navigation/native';
import React from 'react';

import Button from '@/components/controls/Button';
import StatusMessage from '@/components/status/StatusMessage';

interface LockerIntroProps {
  bottomInset: number;
}

/** The Locker tab until a PIN exists. */
const LockerIntro: React.FC<LockerIntroProps> = ({ bottomInset }) => {
  const navigation = useNavigation();
  return (
    <StatusMessage
      icon="shield-lock"
      title="Keep videos private"
      message="Videos in the Locker stay out of the Library and open only with your PIN."
      bottomInset={bottomInset}
    >
      <Button
        label="Set up PIN"
        icon="lock"
        onPress={() => navigation.navigate('PinSetup', { opensLocker: true })}
      />
    </StatusMessage>
  );
};

export default LockerIntro;
