import type { ReactElement } from 'react';
import type { NoMatchCause } from '../../../contracts/shadeMatches';
import type { IconName } from '../../ui/Icon';
import { Notice } from '../../ui/Notice';
import { ScrollContent } from '../../ui/ScrollContent';
import { Column, Row } from '../../ui/Stack';
import { Text } from '../../ui/Text';
import { Thumbnail } from '../../ui/Thumbnail';
import { radii } from '../../ui/tokens';
import { ShadeFamilyGrid } from './ShadeFamilyGrid';

const CAUSE_NOTICES: Record<NoMatchCause, { icon: IconName; title: string; message: string }> = {
  too_dark: {
    icon: 'weather-night',
    title: 'The photo looks too dark',
    message: 'Move next to a window or step outside, then take it again.',
  },
  blown_out: {
    icon: 'white-balance-sunny',
    title: 'The photo looks too bright',
    message: 'Turn off the flash and step out of direct sun, then take it again.',
  },
  not_hair: {
    icon: 'crop-free',
    title: 'We couldn’t make out the hair',
    message: 'Move closer so that combed hair fills the frame and the strands are in focus.',
  },
  far_from_every_shade: {
    icon: 'palette-swatch-outline',
    title: 'None of our shades is close',
    message: 'Colored light or a filter can shift the tone. Try again in daylight.',
  },
};

interface NoMatchStateProps {
  photoUri: string;
  cause: NoMatchCause;
}

export function NoMatchState({ photoUri, cause }: NoMatchStateProps): ReactElement {
  return (
    <ScrollContent>
      <Row gap="lg">
        <Thumbnail url={photoUri} width={84} height={104} radius={radii.control} />
        <Column gap="xs" isFlexible>
          <Text role="heading" variant="subtitle">
            No confident match
          </Text>
          <Text color="textSecondary">
            This didn’t use an analysis, and we didn’t keep the photo.
          </Text>
        </Column>
      </Row>
      <Notice {...CAUSE_NOTICES[cause]} />
      <ShadeFamilyGrid />
    </ScrollContent>
  );
}
