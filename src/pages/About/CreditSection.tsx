import React from 'react';

import Icon from '@/components/graphics/Icon';
import CardSection from '@/components/rows/CardSection';
import ListRow from '@/components/rows/ListRow';
import { iconSizes, palette } from '@/styles/tokens';

import type { Credit } from './credits';

interface CreditSectionProps {
  title: string;
  footnote: string;
  credits: Credit[];
  onOpenUrl: (url: string) => void;
}

/** Open-source projects with their licences; each row links to the source. */
const CreditSection: React.FC<CreditSectionProps> = ({
  credits,
  onOpenUrl,
  ...sectionProps
}) => (
  <CardSection {...sectionProps}>
    {credits.map(({ name, license, url }) => (
      <ListRow
        key={name}
        role="link"
        label={name}
        valueLabel={license}
        onPress={() => onOpenUrl(url)}
      >
        <Icon
          name="arrow-top-right"
          size={iconSizes.sm}
          color={palette.neutralFill}
        />
      </ListRow>
    ))}
  </CardSection>
);

export default CreditSection;
