import type { ReactElement } from 'react';

import { useFontScale } from '../../../components/hooks/useFontScale';
import { Text } from '../../../components/Text';
import { FIGURES_DISCLAIMER } from '../../../domain/format/disclaimers';
import { getTextStyle } from '../../../theme/typography';

// The text never scrolls away, so at a larger scale it would cover a quarter of a small screen.
const MAX_FONT_SCALE = 1.4;

export function PinnedDisclaimer(): ReactElement {
  const textStyle = getTextStyle('caption', Math.min(useFontScale(), MAX_FONT_SCALE));
  return (
    <Text color="secondaryText" align="center" style={textStyle}>
      {FIGURES_DISCLAIMER}
    </Text>
  );
}
