export type ReminderStatus = 'off' | 'scheduled' | 'denied' | 'failed';

export interface ReminderPlan {
  text: string;
  times: number[];
}

export interface Notifier {
  isAllowed: (mayPrompt: boolean) => Promise<boolean>;
  /** Replaces whatever was scheduled. */
  schedule: (plan: ReminderPlan) => Promise<void>;
  cancelAll: () => Promise<void>;
  openSettings: () => Promise<void>;
}
