export { CalendarGroupEditorScreen as default } from '../../features/calendarGroups/CalendarGroupEditorScreen';
