import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon from '@/components/Icon';
import IconButton from '@/components/IconButton';
import Touchable from '@/components/Touchable';
import { useAppDispatch, useAppSelector } from '@/hooks/redux';
import { selectLoadProgress, selectPageUrl } from '@/store/browser/selectors';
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
import LoadProgressBar from './LoadProgressBar';
import PageMenu from './PageMenu';

interface AddressBarProps {
  onEdit: () => void;
  onStop: () => void;
}

/** The open page's host, shield, Reload or Stop, menu and load progress. */
const AddressBar: React.FC<AddressBarProps> = ({ onEdit, onStop }) => {
  const dispatch = useAppDispatch();
  const pageUrl = useAppSelector(selectPageUrl);
  const loadProgress = useAppSelector(selectLoadProgress);
  const host = getDisplayHost(pageUrl);
  const isSecure = pageUrl.startsWith('https:');
  const isLoading = loadProgress < 1;

  return (
    <View style={styles.bar}>
      <View style={styles.pill}>
        <Touchable
          aria-label={`Address: ${host}${isSecure ? '' : ', not secure'}`}
          accessibilityHint="Search or enter another address"
          onPress={onEdit}
          style={styles.address}
        >
          <Icon
            name={isSecure ? 'lock' : 'alert-outline'}
            size={iconSizes.xs}
            color={isSecure ? palette.secondaryText : palette.warning}
          />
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
        <AdBlockShield />
        <IconButton
          icon={isLoading ? 'close' : 'refresh'}
          label={isLoading ? 'Stop loading' : 'Reload'}
          iconSize={iconSizes.md}
          onPress={isLoading ? onStop : () => dispatch(reloadPage())}
        />
      </View>
      <PageMenu />
      {isLoading && <LoadProgressBar progress={loadProgress} />}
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
  host: { ...typography.description, flex: 1, color: palette.primaryText },
});

export default AddressBar;
