import type { IconName } from '@/components/graphics/Icon';

/** Returns the label and icon of the action that moves a file to the other directory. */
export function getMoveAction(locked: boolean): {
  label: string;
  icon: IconName;
} {
  return locked
    ? { label: 'Move out', icon: 'lock-open-variant-outline' }
    : { label: 'Move to Locker', icon: 'lock-outline' };
}
