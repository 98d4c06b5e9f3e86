import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import AdSlot from '@/components/AdSlot';
import Button from '@/components/Button';
import MediaCollection from '@/components/MediaCollection';
import QueryBar from '@/components/MediaCollection/QueryBar';
import StatusMessage from '@/components/StatusMessage';
import { useAdBanner } from '@/hooks/useAdBanner';
import { useMediaCollection } from '@/hooks/useMediaCollection';
import { spacingScale } from '@/styles/tokens';

import ContinueWatching from './ContinueWatching';
import LibraryHeader from './LibraryHeader';

const LibraryAd: React.FC = () => (
  <View style={styles.ad}>
    <AdSlot {...useAdBanner('library')} />
  </View>
);

/** The files that are not locked. */
const LibraryPage: React.FC = () => {
  const navigation = useNavigation();
  const { model, queryControls, startImport } = useMediaCollection('library');
  const isSearching = queryControls.searchText.trim() !== '';

  return (
    <MediaCollection
      model={model}
      header={
        <LibraryHeader
          hasActions={model.status !== 'empty'}
          isImporting={model.isImporting}
          onImport={startImport}
        />
      }
      queryBar={
        <QueryBar {...queryControls} placeholder="Search your Library" />
      }
      emptyState={
        <StatusMessage
          icon="play-box-multiple"
          title="Your Library is empty"
          message="No saved media yet — find a video in the Browser."
          bottomInset={model.list.bottomInset}
        >
          <Button
            label="Open Browser"
            onPress={() => navigation.navigate('Home', { screen: 'Browser' })}
          />
          <Button
            variant="link"
            label="Import from this phone"
            disabled={model.isImporting}
            onPress={startImport}
          />
        </StatusMessage>
      }
    >
      {!isSearching && queryControls.kindFilter !== 'audio' && (
        <ContinueWatching
          itemCallbacks={model.list.itemCallbacks}
          disabled={model.selectionHeader !== undefined}
        />
      )}
      {!isSearching && <LibraryAd />}
    </MediaCollection>
  );
};

const styles = StyleSheet.create({
  ad: { paddingHorizontal: spacingScale.gutter },
});

export default LibraryPage;
