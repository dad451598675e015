import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

type Part = string | false | null | undefined;

export function spoken(...parts: Part[]): string {
  return parts.filter(Boolean).join(', ');
}

/** A group of figures that a screen reader says as one phrase. */
export function AccessibleGroup({ label, ...rest }: ViewProps & { label: Part[] }): ReactElement {
  return <View accessible role="group" aria-label={spoken(...label)} {...rest} />;
}
