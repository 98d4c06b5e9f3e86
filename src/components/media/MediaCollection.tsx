import React from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import Page from '@/components/layout/Page';
import NoticeCard from '@/components/status/NoticeCard';
import StatusMessage from '@/components/status/StatusMessage';
import { palette, spacingScale } from '@/styles/tokens';

import DeleteOriginalsDialog, {
  type DeleteOriginalsDialogProps,
} from './DeleteOriginalsDialog';
import ListHeading, { type ListHeadingProps } from './ListHeading';
import MediaList, { type MediaListProps } from './MediaList';
import MediaOverlays, { type MediaOverlaysProps } from './MediaOverlays';
import SelectionHeader, { type SelectionHeaderProps } from './SelectionHeader';
import SkeletonCards from './SkeletonCards';

/** The state and handlers of a screen of media files. */
export interface MediaCollectionModel {
  status: 'loading' | 'empty' | 'noMatches' | 'listed';
  list: MediaListProps;
  heading: ListHeadingProps;
  overlays: MediaOverlaysProps;
  /** Present during multi-select. */
  selectionHeader?: SelectionHeaderProps;
  isImporting: boolean;
  deletionOffer?: DeleteOriginalsDialogProps;
  onQueryReset: () => void;
}

interface MediaCollectionProps {
  model: MediaCollectionModel;
  header: React.ReactNode;
  /** Stays below the header while the list scrolls. */
  queryBar: React.ReactNode;
  emptyState: React.ReactNode;
  /** Scrolls above the files. */
  children?: React.ReactNode;
}

/** The page that the Library and the open Locker share. */
const MediaCollection: React.FC<MediaCollectionProps> = ({
  model,
  header,
  queryBar,
  emptyState,
  children,
}) => {
  const { status, list, selectionHeader, deletionOffer } = model;
  return (
    <Page>
      {selectionHeader ? <SelectionHeader {...selectionHeader} /> : header}
      {status !== 'empty' && queryBar}
      {model.isImporting && (
        <View aria-live="polite" style={styles.notice}>
          <NoticeCard
            icon="tray-arrow-down"
            iconColor={palette.primaryText}
            message="Importing from this phone…"
          >
            <ActivityIndicator color={palette.accentText} />
          </NoticeCard>
        </View>
      )}
      {status === 'loading' && <SkeletonCards layout={list.layout} />}
      {status === 'empty' && emptyState}
      {status === 'noMatches' && (
        <StatusMessage
          icon="magnify"
          title="No matching files"
          message="Try another word, or a different filter."
          bottomInset={list.bottomInset}
        >
          <Button
            variant="secondary"
            label="Show all files"
            onPress={model.onQueryReset}
          />
        </StatusMessage>
      )}
      {status === 'listed' && (
        <MediaList {...list}>
          {children}
          <ListHeading {...model.heading} />
        </MediaList>
      )}
      <MediaOverlays {...model.overlays} />
      {deletionOffer && <DeleteOriginalsDialog {...deletionOffer} />}
    </Page>
  );
};

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: spacingScale.gutter,
    paddingVertical: spacingScale.xs,
  },
});

export default MediaCollection;
