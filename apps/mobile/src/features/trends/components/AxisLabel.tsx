import type { ReactElement } from 'react';

import { Text } from '@/components/ui';

/** Larger labels would leave no room for the chart. A selected day's value scales fully. */
const MAX_AXIS_FONT_SCALE = 1.5;

export function AxisLabel({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}>
      {text}
    </Text>
  );
}
