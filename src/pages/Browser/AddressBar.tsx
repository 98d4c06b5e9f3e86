import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import IconButton from '@/components/controls/IconButton';
import Touchable from '@/components/controls/Touchable';
import Icon from '@/components/graphics/Icon';
import ProgressBar from '@/components/status/ProgressBar';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import {
  selectCommittedUrl,
  selectLoadProgress,
  selectPageProblem,
  selectPageUrl,
} from '@/store/browser/selectors';
import { reloadPage } from '@/store/browser/thunks';
import {
  COMPACT_FONT_SCALE_LIMIT,
  controlSizes,
  cornerRadii,
  iconSizes,
  palette,
  spacingScale,
  typography,
} from '@/styles/tokens';
import { getDisplayHost } from '@/utils/url';

import AdBlockShield from './AdBlockShield';
import PageMenu from './PageMenu';

/** Shown from the start, so that a slow server still gives feedback. */
const MIN_LOAD_FRACTION = 0.08;
const ICONS_BY_SECURITY = {
  secure: { name: 'lock', color: palette.secondaryText },
  insecure: { name: 'alert-outline', color: palette.warning },
  unknown: { name: 'web', color: palette.secondaryText },
} as const;

interface AddressBarProps {
  onEdit: () => void;
  onStop: () => void;
}

function getSecurity(url: string): 'secure' | 'insecure' {
  return url.startsWith('https:') ? 'secure' : 'insecure';
}

/** The open page's host, shield, Reload or Stop, menu and load progress. */
const AddressBar: React.FC<AddressBarProps> = ({ onEdit, onStop }) => {
  const dispatch = useAppDispatch();
  const pageUrl = useAppSelector(selectPageUrl);
  const loadProgress = useAppSelector(selectLoadProgress);
  const committedUrl = useAppSelector(selectCommittedUrl);
  const hasProblem = useAppSelector(selectPageProblem) !== undefined;
  const host = getDisplayHost(pageUrl);
  const security =
    hasProblem || pageUrl !== committedUrl ? 'unknown' : getSecurity(pageUrl);
  const isLoading = loadProgress < 1 && !hasProblem;

  return (
    <View style={styles.bar}>
      <View style={styles.pill}>
        <Touchable
          aria-label={`Address: ${host}${security === 'insecure' ? ', not secure' : ''}`}
          accessibilityHint="Search or enter another address"
          onPress={onEdit}
          style={styles.address}
        >
          <Icon {...ICONS_BY_SECURITY[security]} size={iconSizes.xs} />
          {/* The end of a host identifies its owner, so a long one loses its start. */}
          <Text
            numberOfLines={1}
            ellipsizeMode="head"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.host}
          >
            {host}
          </Text>
        </Touchable>
        {!hasProblem && <AdBlockShield />}
        <IconButton
          icon={isLoading ? 'close' : 'refresh'}
          label={isLoading ? 'Stop loading' : 'Reload'}
          iconSize={iconSizes.md}
          onPress={isLoading ? onStop : () => dispatch(reloadPage())}
        />
      </View>
      <PageMenu />
      {isLoading && (
        <ProgressBar
          label="Loading page"
          fraction={Math.max(loadProgress, MIN_LOAD_FRACTION)}
          style={styles.progress}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    height: controlSizes.browserToolbar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacingScale.gutter,
    paddingRight: spacingScale.xs,
  },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: spacingScale.xs,
    borderRadius: cornerRadii.pill,
    backgroundColor: palette.controlFill,
  },
  address: {
    flex: 1,
    minHeight: controlSizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacingScale.sm,
    paddingLeft: spacingScale.lg,
    paddingRight: spacingScale.sm,
  },
  progress: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  host: { ...typography.description, flex: 1, color: palette.primaryText },
});

export default AddressBar;
