export type RemindersTables = Record<never, never>;
