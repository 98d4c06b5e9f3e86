import { useNavigation } from '@react-navigation/native';
import React from 'react';

import CardSection from '@/components/rows/CardSection';

import LinkRow from './LinkRow';

const AppSection: React.FC = () => {
  const navigation = useNavigation();

  return (
    <CardSection title="App">
      <LinkRow
        label="About"
        icon="information-outline"
        description="Version, privacy and credits."
        onPress={() => navigation.navigate('About')}
      />
    </CardSection>
  );
};

export default AppSection;
