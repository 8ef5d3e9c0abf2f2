export interface HapticsService {
  play(feedback: 'impact' | 'selection' | 'success'): void;
}
