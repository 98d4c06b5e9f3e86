import React from 'react';

import CardSection from '@/components/rows/CardSection';
import SwitchRow from '@/components/rows/SwitchRow';
import { useAdapters } from '@/hooks/useAdapters';
import type { DefaultQuality } from '@/types/settings';

import PickerRow from './PickerRow';
import type { PickerOption } from './PickerRow/types';
import { useSetting } from './useSetting';

const MAX_PARALLEL_OPTIONS: PickerOption<number>[] = [1, 2, 3, 4, 5].map(
  value => ({ label: String(value), value }),
);

const QUALITY_OPTIONS: PickerOption<DefaultQuality>[] = [
  { label: 'Ask', value: 'ask' },
  { label: 'Highest', value: 'highest' },
  { label: 'Lowest', value: 'lowest' },
];

/** A suspended iOS app cannot stop its transfers from moving to mobile data. */
const IOS_WIFI_ONLY_DESCRIPTION =
  'With this on, downloads pause when you leave the app.';

const DownloadsSection: React.FC = () => {
  const { platform } = useAdapters();
  const maxParallel = useSetting('maxParallel');
  const defaultQuality = useSetting('defaultQuality');
  const wifiOnly = useSetting('wifiOnly');

  return (
    <CardSection title="Downloads">
      <PickerRow
        label="Max parallel downloads"
        icon="layers-triple-outline"
        options={MAX_PARALLEL_OPTIONS}
        {...maxParallel}
      />
      <PickerRow
        label="Default quality"
        icon="high-definition-box"
        options={QUALITY_OPTIONS}
        {...defaultQuality}
      />
      <SwitchRow
        label="Wi-Fi only"
        icon="wifi"
        description={platform === 'ios' ? IOS_WIFI_ONLY_DESCRIPTION : undefined}
        {...wifiOnly}
      />
    </CardSection>
  );
};

export default DownloadsSection;
