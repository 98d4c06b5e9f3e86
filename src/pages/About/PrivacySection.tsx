import React from 'react';
import { StyleSheet, Text, View } from 'react-native';

import Icon, { type IconName } from '@/components/graphics/Icon';
import CardSection from '@/components/rows/CardSection';
import { iconSizes, palette, spacingScale, typography } from '@/styles/tokens';

interface Disclosure {
  icon: IconName;
  title: string;
  description: string;
}

const DISCLOSURES: Disclosure[] = [
  {
    icon: 'compass-outline',
    title: 'Pages and searches',
    description:
      'Sites see your visits, as in any browser. Searches go to your search engine.',
  },
  {
    icon: 'download-circle-outline',
    title: 'Downloads',
    description:
      'To check a video’s size and to save it, Reelkeep contacts the site that hosts it, with that site’s cookies.',
  },
  {
    icon: 'bullhorn-outline',
    title: 'Ads',
    description:
      'The ad server learns which screen needs a banner and, like any site, your IP address. It gets nothing else about you.',
  },
  {
    icon: 'share-variant-outline',
    title: 'Files you share',
    description: 'A file leaves only when you share it.',
  },
];

const PrivacySection: React.FC = () => (
  <CardSection
    title="What leaves your phone"
    footnote="Everything else stays here. Reelkeep has no account, no cloud copy and no analytics."
  >
    {DISCLOSURES.map(({ icon, title, description }) => (
      <View key={title} accessible style={styles.row}>
        <Icon name={icon} size={iconSizes.md} color={palette.secondaryText} />
        <View style={styles.textColumn}>
          <Text style={typography.body}>{title}</Text>
          <Text style={typography.caption}>{description}</Text>
        </View>
      </View>
    ))}
  </CardSection>
);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: spacingScale.md,
    paddingHorizontal: spacingScale.lg,
    paddingVertical: spacingScale.md,
  },
  textColumn: { flex: 1, gap: spacingScale.xs / 2 },
});

export default PrivacySection;
