import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Text } from '@/components/ui/Text';
import { useLayout } from '@/components/ui/useLayout';
import { space } from '@/constants/theme';

/** A chart fills a card's body. Worked out, not measured, so that its labels come with its bars. */
export function useChartWidth(): number {
  return useLayout().width - 2 * (space.edge + space.card + 1);
}

/** A label's centre: over its bar, unless that would push it out of the card. */
export function labelCentre(barCentre: number, labelWidth: number, chartWidth: number): number {
  const margin = labelWidth / 2;
  return Math.min(Math.max(barCentre, margin), chartWidth - margin);
}

interface Props extends ComponentProps<typeof Text> {
  /** The centre of the bar that it names. */
  x: number;
  width: number;
}

export function ChartLabel({ x, width, style, ...rest }: Props): ReactElement {
  const left = labelCentre(x, width, useChartWidth()) - width / 2;
  return (
    <Text
      size="fixed"
      centered
      selectable={false}
      style={[styles.label, { left, width }, style]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  label: { position: 'absolute' },
});
