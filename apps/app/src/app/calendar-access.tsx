export { CalendarAccess as default } from '@/features/calendar/CalendarAccess';
