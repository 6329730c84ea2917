import type { ComponentProps, ReactElement } from 'react';
import { TextField } from '../../components/ui';

export function EmailField(
  props: ComponentProps<typeof TextField>,
): ReactElement {
  return (
    <TextField
      placeholder="you@example.com"
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="send"
      submitBehavior="submit"
      {...props}
    />
  );
}
