export { EditReminderScreen } from './edit-reminder-screen';
export { NewReminderScreen } from './new-reminder-screen';
export { RemindersScreen } from './reminders-screen';
