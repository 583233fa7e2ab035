import { useState } from 'react';
import { v4 as createUuid } from 'uuid';

import { useCircle } from '@/features/circles';
import type { ExtractRequest, InputMode } from '@/services/api/types';
import { useUserStores } from '@/store';

import { useEnqueueMessage } from './useEnqueueMessage';

type Input = Pick<ExtractRequest, 'text' | 'inputMode'>;

interface MessageInput {
  text: string;
  changeText: (text: string, inputMode?: InputMode) => void;
  sendMessage: () => Promise<void>;
}

const EMPTY_INPUT: Input = { text: '', inputMode: 'text' };

/** Holds the text of the message box, which stays on disk until the outbox has it. */
export function useMessageInput(): MessageInput {
  const { unsavedInput } = useUserStores();
  const inputKey = `chat:${useCircle().id}`;
  const enqueueMessage = useEnqueueMessage();
  const [input, setInput] = useState(() => unsavedInput.readInput<Input>(inputKey) ?? EMPTY_INPUT);

  function changeText(text: string, inputMode = input.inputMode): void {
    const newInput = text ? { text, inputMode } : EMPTY_INPUT;
    setInput(newInput);
    unsavedInput.writeInput(inputKey, newInput);
  }

  async function sendMessage(): Promise<void> {
    // Clearing the box first leaves nothing for a second tap to send.
    setInput(EMPTY_INPUT);
    const isQueued = await enqueueMessage({
      id: createUuid(),
      text: input.text.trim(),
      inputMode: input.inputMode,
      sentAt: new Date().toISOString(),
    });
    if (!isQueued) {
      setInput(input);
    } else if (unsavedInput.readInput(inputKey) === input) {
      unsavedInput.removeInput(inputKey);
    }
  }

  return { text: input.text, changeText, sendMessage };
}
