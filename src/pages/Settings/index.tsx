import React from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import Page from '@/components/layout/Page';
import PageHeader from '@/components/layout/PageHeader';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { spacingScale } from '@/styles/tokens';

import AppSection from './AppSection';
import BrowserSection from './BrowserSection';
import DownloadsSection from './DownloadsSection';
import LockerSection from './LockerSection';
import PlayerSection from './PlayerSection';
import StorageCard from './StorageCard';
import { useStorageUsage } from './useStorageUsage';

/** The Settings tab. A change applies at once; there is no save step. */
const SettingsPage: React.FC = () => {
  const paddingBottom = useTabBarInset() + spacingScale.xl;
  const { measurement, measureStorage } = useStorageUsage();

  return (
    <Page>
      <PageHeader title="Settings" />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <StorageCard measurement={measurement} onRetry={measureStorage} />
        <DownloadsSection />
        <BrowserSection onDataCleared={measureStorage} />
        <PlayerSection />
        <LockerSection />
        <AppSection />
      </ScrollView>
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacingScale.lg, paddingHorizontal: spacingScale.gutter },
});

export default SettingsPage;
