import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import ActionDialog from '@/components/overlays/ActionDialog';
import Sheet from '@/components/overlays/Sheet';
import ChoiceRow from '@/components/rows/ChoiceRow';
import ListRow from '@/components/rows/ListRow';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { useAttachSubtitle } from '@/hooks/useAttachSubtitle';
import { selectSubtitleTracks } from '@/store/library/selectors';
import { subtitleTrackSelected } from '@/store/library/slice';
import { removeSubtitleTrack } from '@/store/library/subtitleThunks';
import { iconSizes, palette, spacingScale } from '@/styles/tokens';
import type { MediaFile, SubtitleTrack } from '@/types/library';

interface SubtitleSheetProps {
  isOpen: boolean;
  mediaFile: MediaFile;
  onClose: () => void;
}

/** Selects, removes and attaches the subtitle tracks of a video. */
const SubtitleSheet: React.FC<SubtitleSheetProps> = ({
  isOpen,
  mediaFile: { id: mediaFileId, selectedSubtitleTrackId },
  onClose,
}) => {
  const dispatch = useAppDispatch();
  const attachSubtitle = useAttachSubtitle();
  const tracks = useAppSelector(state =>
    selectSubtitleTracks(state, mediaFileId),
  );
  const [trackToRemove, setTrackToRemove] = useState<SubtitleTrack>();

  function handleSelect(trackId: string | undefined): void {
    dispatch(subtitleTrackSelected({ mediaFileId, trackId }));
    onClose();
  }

  function handleAttachPress(): void {
    onClose();
    attachSubtitle(mediaFileId);
  }

  function handleRemoveConfirm(trackId: string): void {
    setTrackToRemove(undefined);
    void dispatch(removeSubtitleTrack(trackId));
  }

  return (
    <>
      <Sheet isOpen={isOpen} onClose={onClose} title="Subtitles">
        <ChoiceRow
          icon="cancel"
          label="Off"
          isSelected={selectedSubtitleTrackId === undefined}
          onPress={() => handleSelect(undefined)}
        />
        {tracks.map(track => (
          <View key={track.id} style={styles.trackRow}>
            <View style={styles.choice}>
              <ChoiceRow
                icon="subtitles-outline"
                label={track.label}
                isSelected={track.id === selectedSubtitleTrackId}
                onPress={() => handleSelect(track.id)}
              />
            </View>
            <IconButton
              icon="trash-can-outline"
              label={`Remove ${track.label}`}
              iconSize={iconSizes.md}
              color={palette.secondaryText}
              onPress={() => setTrackToRemove(track)}
            />
          </View>
        ))}
        <View style={styles.footer}>
          <ListRow
            icon="plus"
            label="Attach subtitle"
            description="An SRT or VTT file of up to 2 MB"
            onPress={handleAttachPress}
          />
        </View>
      </Sheet>
      {trackToRemove && (
        <ActionDialog
          title="Remove these subtitles?"
          message={`The track “${trackToRemove.label}” will be removed from this video.`}
          confirmLabel="Remove"
          onConfirm={() => handleRemoveConfirm(trackToRemove.id)}
          onCancel={() => setTrackToRemove(undefined)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  trackRow: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacingScale.md,
  },
  choice: { flex: 1 },
  footer: {
    marginTop: spacingScale.xs,
    paddingTop: spacingScale.xs,
    borderTopWidth: 1,
    borderTopColor: palette.divider,
  },
});

export default SubtitleSheet;
