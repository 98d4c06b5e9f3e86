import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { ScrollView, StyleSheet, Text, View } from 'react-native';

import Button from '@/components/controls/Button';
import Logo from '@/components/graphics/Logo';
import NoticeCard from '@/components/status/NoticeCard';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { openAddress } from '@/store/browser/thunks';
import { selectIsOnline } from '@/store/device/selectors';
import { palette, spacingScale, typography } from '@/styles/tokens';

import AddressInput from './AddressInput';
import BookmarkShortcuts from './BookmarkShortcuts';
import DownloadButton from './DownloadButton';
import DownloadGuide from './DownloadGuide';
import Toolbar from './Toolbar';

const LOGO_SIZE = 64;

/** What the Browser shows while no page is open. */
const StartPage: React.FC = () => {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const isOnline = useAppSelector(selectIsOnline);

  function handleOpen(text: string): void {
    dispatch(openAddress(text));
  }

  return (
    <>
      <ScrollView
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <View style={styles.brand}>
          <Logo size={LOGO_SIZE} />
          <Text role="heading" style={styles.appName}>
            Reelkeep
          </Text>
          <Text style={styles.tagline}>
            Save videos. Watch offline. Keep&nbsp;them&nbsp;private.
          </Text>
        </View>
        <AddressInput isLarge onSubmit={handleOpen} />
        {!isOnline && (
          <NoticeCard
            icon="wifi-off"
            iconColor={palette.warning}
            message="No connection. Your saved videos still play."
          >
            <Button
              variant="link"
              label="Open Library"
              onPress={() => navigation.navigate('Home', { screen: 'Library' })}
            />
          </NoticeCard>
        )}
        <BookmarkShortcuts onOpen={handleOpen} />
        <DownloadGuide />
      </ScrollView>
      <Toolbar>
        <DownloadButton />
      </Toolbar>
    </>
  );
};

const styles = StyleSheet.create({
  content: { gap: spacingScale.lg, padding: spacingScale.gutter },
  brand: {
    alignItems: 'center',
    marginTop: spacingScale.xl,
    marginBottom: spacingScale.sm,
  },
  appName: { ...typography.pageTitle, marginTop: spacingScale.md },
  tagline: { ...typography.description, textAlign: 'center' },
});

export default StartPage;
