import type React from 'react';
import { useEffect } from 'react';

import { useAppSelector } from '@/hooks/redux';
import { useToast } from '@/hooks/useToast';
import { selectIsStateWriteFailing } from '@/store/device/selectors';

/** Shows a toast when writing the persisted state starts to fail. */
const StateWriteAlert: React.FC = () => {
  const showToast = useToast();
  const isStateWriteFailing = useAppSelector(selectIsStateWriteFailing);

  useEffect(() => {
    if (isStateWriteFailing) {
      showToast({
        tone: 'error',
        message:
          'Your latest changes are not saved yet. Free some space on this phone.',
      });
    }
  }, [isStateWriteFailing, showToast]);

  return null;
};

export default StateWriteAlert;
