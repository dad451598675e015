import type { ChangeEvent } from 'react';

export function caretOf({ target }: ChangeEvent<HTMLInputElement>): number {
  return target.selectionEnd ?? Infinity;
}
