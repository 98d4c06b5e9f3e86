import React, { useEffect, useState } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useAnnouncement } from '@/components/status/useAnnouncement';
import { fontFamilies, palette, typography } from '@/styles/tokens';
import { formatDuration } from '@/utils/format';

import PromptHeading from './PromptHeading';

const TITLE = 'Too many attempts';
const TICK_INTERVAL_MS = 250;

interface LockoutHeadingProps {
  /** ISO 8601. */
  lockoutUntil: string;
}

function formatTimeUntil(isoTime: string): string {
  const remainingSeconds = Math.ceil((Date.parse(isoTime) - Date.now()) / 1000);
  return formatDuration(remainingSeconds * 1000);
}

/** A PromptHeading that counts down to the end of a lockout. */
const LockoutHeading: React.FC<LockoutHeadingProps> = ({ lockoutUntil }) => {
  const [remainingTime, setRemainingTime] = useState(() =>
    formatTimeUntil(lockoutUntil),
  );

  useAnnouncement(TITLE);

  useEffect(() => {
    const timer = setInterval(
      () => setRemainingTime(formatTimeUntil(lockoutUntil)),
      TICK_INTERVAL_MS,
    );
    return () => clearInterval(timer);
  }, [lockoutUntil]);

  return (
    <PromptHeading
      icon="timer-sand"
      title={TITLE}
      message={
        <>
          Try again in <Text style={styles.time}>{remainingTime}</Text>
        </>
      }
    />
  );
};

const styles = StyleSheet.create({
  time: {
    ...typography.tabular,
    fontFamily: fontFamilies.bold,
    color: palette.primaryText,
  },
});

export default LockoutHeading;
