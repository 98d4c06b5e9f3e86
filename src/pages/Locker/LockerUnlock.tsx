import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { View } from 'react-native';

import Page from '@/components/layout/Page';
import PinPrompt from '@/components/locker/PinPrompt';
import { useCredentialInput } from '@/hooks/useCredentialInput';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { unlockLocker } from '@/store/locker/accessThunks';

interface LockerUnlockProps {
  pinLength: number;
}

/** The closed Locker. It looks the same whether or not it holds files. */
const LockerUnlock: React.FC<LockerUnlockProps> = ({ pinLength }) => {
  const navigation = useNavigation();
  const input = useCredentialInput('PIN', unlockLocker);
  const bottomInset = useTabBarInset();

  return (
    <Page>
      <PinPrompt
        title="Enter your PIN"
        message="Your PIN opens the Locker."
        pinLength={pinLength}
        input={input}
        onForgotPress={() =>
          navigation.navigate('PinRecovery', { opensLocker: true })
        }
      />
      <View style={{ height: bottomInset }} />
    </Page>
  );
};

export default LockerUnlock;
