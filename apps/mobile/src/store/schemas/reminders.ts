import { reminderSchema } from '../../domain/reminders';
import { defineTable } from '../definitions';

export const remindersTable = defineTable({ name: 'reminders', schema: reminderSchema });
