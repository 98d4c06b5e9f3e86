import { useNavigation } from '@react-navigation/native';
import React from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import IconButton from '@/components/controls/IconButton';
import AdSlot from '@/components/layout/AdSlot';
import PageHeader from '@/components/layout/PageHeader';
import MediaCollection from '@/components/media/MediaCollection';
import QueryBar from '@/components/media/QueryBar';
import StatusMessage from '@/components/status/StatusMessage';
import { useAdBanner } from '@/hooks/useAdBanner';
import { useMediaCollection } from '@/hooks/useMediaCollection';
import { spacingScale } from '@/styles/tokens';

import ContinueWatching from './ContinueWatching';
import LayoutToggle from './LayoutToggle';

const LibraryAd: React.FC = () => (
  <View style={styles.ad}>
    <AdSlot {...useAdBanner('library')} />
  </View>
);

/** The files that are not locked. */
const LibraryPage: React.FC = () => {
  const navigation = useNavigation();
  const { model, queryControls, importButtonProps } =
    useMediaCollection('library');
  const isSearching = queryControls.searchText.trim() !== '';

  return (
    <MediaCollection
      model={model}
      header={
        <PageHeader title="Library">
          {model.status !== 'empty' && (
            <View style={styles.headerActions}>
              <LayoutToggle />
              <IconButton icon="plus" {...importButtonProps} />
            </View>
          )}
        </PageHeader>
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
          <Button variant="link" {...importButtonProps} />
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
  headerActions: { flexDirection: 'row', marginRight: -spacingScale.md },
  ad: { paddingHorizontal: spacingScale.gutter },
});

export default LibraryPage;
