export const TIME_PATTERN = /^([01]\d|2[0-3]):[0-5]\d$/;
export const MAX_MESSAGE_LENGTH = 120;
export const REMINDER_CONTENTS = ['monthly', 'weekly', 'custom'];

export const DEFAULT_REMINDER_SETTINGS = {
  dailyOn: false,
  time: '08:00',
  content: 'monthly',
  message: '',
  monthStartOn: false,
  sundayOn: false,
  scheduledIds: [],
};

export function hasEnabledReminder({dailyOn, monthStartOn, sundayOn}) {
  return dailyOn || monthStartOn || sundayOn;
}
