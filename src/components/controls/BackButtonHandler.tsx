import type React from 'react';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

interface BackButtonHandlerProps {
  onPress: () => void;
}

/** Consumes Android's back button while mounted. The most recently mounted handler has priority. */
const BackButtonHandler: React.FC<BackButtonHandlerProps> = ({ onPress }) => {
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener(
      'hardwareBackPress',
      () => {
        handlePress();
        return true;
      },
    );
    return () => subscription.remove();
  }, []);

  return null;
};

export default BackButtonHandler;
