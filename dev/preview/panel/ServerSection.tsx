import type { ReactElement } from 'react';
import type { PhoneProps } from './phoneSections';

export function ServerSection(_props: PhoneProps): ReactElement | null {
  return null;
}
