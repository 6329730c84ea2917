import { useEffect, useState } from 'react';
import { useServices } from './useServices';

export function useIsKeyboardVisible(): boolean {
  const { softKeyboard } = useServices();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => softKeyboard.subscribe(setIsVisible), [softKeyboard]);
  return isVisible;
}
