import Constants from 'expo-constants';
import React from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Logo from '@/components/graphics/Logo';
import Page from '@/components/layout/Page';
import StackHeader from '@/components/layout/StackHeader';
import { useAppDispatch } from '@/hooks/redux';
import { openAddress } from '@/store/browser/thunks';
import { spacingScale, typography } from '@/styles/tokens';
import type { RootScreenProps } from '@/types/routes';

import { ASSET_CREDITS, LIBRARY_CREDITS } from './credits';
import CreditSection from './CreditSection';
import PrivacySection from './PrivacySection';

const LOGO_SIZE = 72;

/** The version, what leaves the phone, and open-source credits. */
const AboutPage: React.FC<RootScreenProps<'About'>> = ({ navigation }) => {
  const dispatch = useAppDispatch();
  const paddingBottom = useSafeAreaInsets().bottom + spacingScale.xl;

  function handleOpenUrl(url: string): void {
    dispatch(openAddress(url));
    navigation.popTo('Home', { screen: 'Browser' });
  }

  return (
    <Page>
      <StackHeader title="About" onBack={navigation.goBack} />
      <ScrollView contentContainerStyle={[styles.content, { paddingBottom }]}>
        <View style={styles.identity}>
          <Logo size={LOGO_SIZE} />
          <Text style={styles.appName}>Reelkeep</Text>
          <Text style={typography.caption}>
            Version {Constants.expoConfig?.version}
          </Text>
        </View>
        <PrivacySection />
        <CreditSection
          title="Open-source font, icons and data"
          footnote="The ad blocker’s list is built from third-party-web."
          credits={ASSET_CREDITS}
          onOpenUrl={handleOpenUrl}
        />
        <CreditSection
          title="Open-source libraries"
          footnote="Tap a project to read its source code and licence."
          credits={LIBRARY_CREDITS}
          onOpenUrl={handleOpenUrl}
        />
      </ScrollView>
    </Page>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacingScale.lg, paddingHorizontal: spacingScale.gutter },
  identity: { alignItems: 'center', paddingVertical: spacingScale.sm },
  appName: { ...typography.headline, marginTop: spacingScale.md },
});

export default AboutPage;
