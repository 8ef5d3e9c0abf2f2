export { CalendarGroupsScreen as default } from '../../features/calendarGroups/CalendarGroupsScreen';
