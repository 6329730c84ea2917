import { useState, type ReactNode } from 'react';
import { IconButton } from '../../components/ui';
import { LightningIcon } from '../../components/ui/icons';
import { GENERAL_PROMPTS } from './generalPrompts';
import { PromptCard } from './PromptCard';
import { appendRandomPrompt } from './promptHistory';

interface PromptCardSlots {
  accessory?: ReactNode;
  inputAction?: ReactNode;
}

/** Props for an EntryComposer: a button that asks for a prompt, and then the prompt's card. */
export function usePromptCard(prompts = GENERAL_PROMPTS): PromptCardSlots {
  const [history, setHistory] = useState<readonly string[]>([]);
  const [isOpen, setIsOpen] = useState(false);
  const prompt = history[history.length - 1];

  function drawPrompt(): void {
    setHistory(appendRandomPrompt(history, prompts));
    setIsOpen(true);
  }

  if (isOpen && prompt !== undefined && prompts.includes(prompt)) {
    return {
      accessory: (
        <PromptCard
          prompt={prompt}
          onNext={drawPrompt}
          onDismiss={() => setIsOpen(false)}
        />
      ),
    };
  }
  return {
    inputAction: (
      <IconButton
        icon={LightningIcon}
        label="Show a prompt"
        tone="textTertiary"
        onPress={drawPrompt}
      />
    ),
  };
}
