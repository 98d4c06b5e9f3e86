import { useNavigation } from '@react-navigation/native';
import React from 'react';

import Button from '@/components/Button';
import Page from '@/components/Page';
import PageHeader from '@/components/PageHeader';
import StatusMessage from '@/components/StatusMessage';
import { useTabBarInset } from '@/hooks/useTabBarInset';

/** The Locker tab until a PIN exists. */
const LockerIntro: React.FC = () => {
  const navigation = useNavigation();
  const bottomInset = useTabBarInset();

  return (
    <Page>
      <PageHeader title="Locker" />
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
    </Page>
  );
};

export default LockerIntro;
