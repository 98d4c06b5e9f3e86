import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import type { IconName } from '@/components/graphics/Icon';
import Thumbnail from '@/components/graphics/Thumbnail';
import ActionSheet from '@/components/overlays/ActionSheet';
import { splitExtension } from '@/services/library/mediaPaths';
import { spacingScale, typography } from '@/styles/tokens';
import type { MediaFile } from '@/types/library';
import { formatBytes, joinMetadata } from '@/utils/format';
import { getDisplayHost } from '@/utils/url';

import { getMoveAction } from './getMoveAction';

const THUMBNAIL_WIDTH = 112;

export type MediaAction =
  'rename' | 'share' | 'move' | 'attachSubtitle' | 'delete';

interface ActionRow {
  action: MediaAction;
  label: string;
  icon: IconName;
}

interface MediaActionSheetProps {
  isOpen: boolean;
  mediaFile: MediaFile;
  thumbnailUri?: string;
  onAction: (action: MediaAction) => void;
  onClose: () => void;
}

function getActionRows({ kind, locked }: MediaFile): ActionRow[] {
  const rows: ActionRow[] = [
    { action: 'rename', label: 'Rename', icon: 'pencil-outline' },
    { action: 'share', label: 'Share', icon: 'share-variant-outline' },
    { action: 'move', ...getMoveAction(locked) },
    {
      action: 'attachSubtitle',
      label: 'Attach subtitle',
      icon: 'subtitles-outline',
    },
    { action: 'delete', label: 'Delete', icon: 'trash-can-outline' },
  ];
  return rows.filter(
    row => kind === 'video' || row.action !== 'attachSubtitle',
  );
}

function describeFormat({ width, height, path, sizeBytes }: MediaFile): string {
  return joinMetadata(
    Boolean(width && height) && `${width} × ${height}`,
    splitExtension(path).extension.toUpperCase(),
    formatBytes(sizeBytes),
  );
}

/** A file's details above its actions. */
const MediaActionSheet: React.FC<MediaActionSheetProps> = ({
  isOpen,
  mediaFile,
  thumbnailUri,
  onAction,
  onClose,
}) => (
  <ActionSheet
    isOpen={isOpen}
    actions={getActionRows(mediaFile).map(({ action, ...rowProps }) => ({
      ...rowProps,
      isDestructive: action === 'delete',
      onPress: () => onAction(action),
    }))}
    onClose={onClose}
  >
    <View style={styles.summary}>
      <Thumbnail
        uri={thumbnailUri}
        kind={mediaFile.kind}
        tintKey={mediaFile.id}
        durationMs={mediaFile.durationMs}
        style={styles.thumbnail}
      />
      <View style={styles.textColumn}>
        <Text role="heading" numberOfLines={4} style={typography.bodyStrong}>
          {mediaFile.name}
        </Text>
        <Text style={typography.metadata}>{describeFormat(mediaFile)}</Text>
        {mediaFile.sourcePageUrl !== undefined && (
          <Text numberOfLines={1} style={typography.metadata}>
            {getDisplayHost(mediaFile.sourcePageUrl)}
          </Text>
        )}
      </View>
    </View>
  </ActionSheet>
);

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacingScale.md },
  thumbnail: { width: THUMBNAIL_WIDTH, aspectRatio: 16 / 9 },
  textColumn: { flex: 1, gap: spacingScale.xs / 2 },
});

export default MediaActionSheet;
