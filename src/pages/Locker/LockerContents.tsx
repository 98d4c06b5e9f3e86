import { useNavigation } from '@react-navigation/native';
import React, { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import Button from '@/components/controls/Button';
import IconButton from '@/components/controls/IconButton';
import PageHeader from '@/components/layout/PageHeader';
import MediaCollection from '@/components/media/MediaCollection';
import QueryBar from '@/components/media/QueryBar';
import NoticeCard from '@/components/status/NoticeCard';
import StatusMessage from '@/components/status/StatusMessage';
import { useAppDispatch } from '@/hooks/redux';
import { useMediaCollection } from '@/hooks/useMediaCollection';
import { lockerClosed } from '@/store/locker/slice';
import { palette, spacingScale } from '@/styles/tokens';

/** The open Locker. Unmounting it discards the search text and closes its sheets and dialogs. */
const LockerContents: React.FC = () => {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { model, queryControls, importButtonProps } =
    useMediaCollection('locker');
  const [isSearchOpen, setIsSearchOpen] = useState(false);

  function handleSearchToggle(): void {
    model.onQueryReset();
    setIsSearchOpen(!isSearchOpen);
  }

  return (
    <MediaCollection
      model={model}
      header={
        <PageHeader title="Locker">
          {model.status !== 'empty' && (
            <>
              <IconButton
                icon={isSearchOpen ? 'close' : 'magnify'}
                label={isSearchOpen ? 'Close search' : 'Search'}
                onPress={handleSearchToggle}
              />
              <IconButton icon="plus" {...importButtonProps} />
            </>
          )}
          <Button
            variant="pill"
            icon="lock"
            label="Lock"
            onPress={() => dispatch(lockerClosed())}
            style={styles.lockButton}
          />
        </PageHeader>
      }
      queryBar={
        isSearchOpen && (
          <QueryBar
            {...queryControls}
            placeholder="Search your Locker"
            autoFocus
          />
        )
      }
      emptyState={
        <StatusMessage
          icon="shield-lock"
          title="Your Locker is empty"
          message="Move a video here from the Library, or import one from this phone."
          bottomInset={model.list.bottomInset}
        >
          <Button
            label="Open Library"
            onPress={() => navigation.navigate('Home', { screen: 'Library' })}
          />
          <Button variant="link" {...importButtonProps} />
        </StatusMessage>
      }
    >
      {!isSearchOpen && (
        <View style={styles.notice}>
          <NoticeCard
            icon="shield-check"
            iconColor={palette.success}
            message="Locks when you leave the app, or after a minute without use."
          />
        </View>
      )}
    </MediaCollection>
  );
};

const styles = StyleSheet.create({
  lockButton: { marginLeft: spacingScale.sm },
  notice: {
    paddingHorizontal: spacingScale.gutter,
    paddingVertical: spacingScale.xs,
  },
});

export default LockerContents;
