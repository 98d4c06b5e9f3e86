import React from 'react';

import CardSection from '@/components/rows/CardSection';
import SwitchRow from '@/components/rows/SwitchRow';
import { SEARCH_ENGINES } from '@/constants/searchEngines';
import type { SearchEngineId } from '@/types/settings';

import ClearBrowsingDataRow from './ClearBrowsingDataRow';
import PickerRow from './PickerRow';
import { useSetting } from './useSetting';

const SEARCH_ENGINE_OPTIONS = Object.entries(SEARCH_ENGINES).map(
  ([id, { name }]) => ({ label: name, value: id as SearchEngineId }),
);

interface BrowserSectionProps {
  onDataCleared: () => void;
}

const BrowserSection: React.FC<BrowserSectionProps> = ({ onDataCleared }) => {
  const adBlock = useSetting('adBlock');
  const searchEngine = useSetting('searchEngine');

  return (
    <CardSection title="Browser">
      <SwitchRow label="Ad blocker" icon="shield-check-outline" {...adBlock} />
      <PickerRow
        label="Search engine"
        icon="magnify"
        options={SEARCH_ENGINE_OPTIONS}
        {...searchEngine}
      />
      <ClearBrowsingDataRow onCleared={onDataCleared} />
    </CardSection>
  );
};

export default BrowserSection;
