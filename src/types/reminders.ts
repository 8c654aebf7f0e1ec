export type ReminderStatus = 'off' | 'scheduled' | 'denied' | 'failed';
