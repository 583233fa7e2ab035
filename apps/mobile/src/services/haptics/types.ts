type HapticPattern = 'selection' | 'success' | 'error';

export interface Haptics {
  triggerFeedback: (pattern: HapticPattern) => void;
}
