import { useState } from 'react';
import type { Instant } from '../../domain/time/instant';

interface PromptState {
  overlay: 'startTime' | 'workplace' | null;
  /** Until when "Still working" hides the question about a forgotten Clock Out. */
  snoozedUntil: Instant;
}

const INITIAL_STATE: PromptState = { overlay: null, snoozedUntil: 0 };

export type SessionPrompts = ReturnType<typeof useSessionPrompts>;

/**
 * The state resets when `sessionId` changes. Call it above the cards: rotating a tablet moves them
 * to another pane, which remounts them.
 */
export function useSessionPrompts(sessionId: string | undefined) {
  const [stored, setStored] = useState({ sessionId, state: INITIAL_STATE });
  const state = stored.sessionId === sessionId ? stored.state : INITIAL_STATE;
  const updateState = (changes: Partial<PromptState>) =>
    setStored({ sessionId, state: { ...state, ...changes } });
  return {
    ...state,
    setOverlay: (overlay: PromptState['overlay']) => updateState({ overlay }),
    snoozeUntil: (snoozedUntil: Instant) => updateState({ snoozedUntil }),
  };
}
