import { useNavigation } from '@react-navigation/native';
import React from 'react';

import CardSection from '@/components/rows/CardSection';
import { useAppSelector } from '@/hooks/redux';
import {
  selectHasRecoveryQuestion,
  selectLockerStatus,
} from '@/store/locker/selectors';
import type { RootStackParams } from '@/types/routes';

import LinkRow from './LinkRow';

type PinOperation = RootStackParams['PinManagement']['operation'];

/** Offers to set a PIN only when the secure store is known to hold none. */
const LockerSection: React.FC = () => {
  const navigation = useNavigation();
  const status = useAppSelector(selectLockerStatus);
  const hasRecoveryQuestion = useAppSelector(selectHasRecoveryQuestion);

  function openPinManagement(operation: PinOperation): void {
    navigation.navigate('PinManagement', { operation });
  }

  switch (status) {
    case 'loading':
      return null;
    case 'unreadable':
      return (
        <CardSection title="Locker">
          <LinkRow
            label="PIN settings unavailable"
            icon="lock-alert-outline"
            description="Open the Locker to try again."
            onPress={() => navigation.navigate('Home', { screen: 'Locker' })}
          />
        </CardSection>
      );
    case 'no_pin':
      return (
        <CardSection title="Locker">
          <LinkRow
            label="Set PIN"
            icon="lock-plus-outline"
            onPress={() => navigation.navigate('PinSetup')}
          />
        </CardSection>
      );
    case 'has_pin':
      return (
        <CardSection title="Locker">
          <LinkRow
            label="Change PIN"
            icon="dialpad"
            onPress={() => openPinManagement('changePin')}
          />
          <LinkRow
            label="Recovery question"
            icon="help-circle-outline"
            valueLabel={hasRecoveryQuestion ? 'Set' : 'Not set'}
            onPress={() => openPinManagement('changeRecovery')}
          />
          <LinkRow
            label="Remove PIN"
            icon="lock-open-variant-outline"
            isDestructive
            onPress={() => openPinManagement('removePin')}
          />
        </CardSection>
      );
  }
};

export default LockerSection;
