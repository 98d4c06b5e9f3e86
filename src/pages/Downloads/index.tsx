import { useNavigation } from '@react-navigation/native';
import React from 'react';

import Button from '@/components/controls/Button';
import Page from '@/components/layout/Page';
import StatusMessage from '@/components/status/StatusMessage';
import { useAppSelector } from '@/hooks/redux';
import { useTabBarInset } from '@/hooks/useTabBarInset';
import { selectAllTasks } from '@/store/downloads/selectors';

import QueueHeader from './QueueHeader';
import TaskList from './TaskList';

const DownloadsPage: React.FC = () => {
  const navigation = useNavigation();
  const bottomInset = useTabBarInset();
  const hasTasks = useAppSelector(state => selectAllTasks(state).length > 0);

  return (
    <Page>
      <QueueHeader />
      {hasTasks ? (
        <TaskList bottomInset={bottomInset} />
      ) : (
        <StatusMessage
          icon="download"
          title="No downloads yet"
          message="Open a video in the Browser, then tap Download to save it."
          bottomInset={bottomInset}
        >
          <Button
            label="Open Browser"
            onPress={() => navigation.navigate('Home', { screen: 'Browser' })}
          />
        </StatusMessage>
      )}
    </Page>
  );
};

export default DownloadsPage;
