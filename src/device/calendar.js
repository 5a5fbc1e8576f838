import { setHours } from 'date-fns/setHours';
import { createEventInCalendarAsync, requestCalendarPermissionsAsync } from 'expo-calendar/legacy';
import { Platform } from 'react-native';

const MIN_IOS_VERSION_WITHOUT_PERMISSION = 17;
const NOON_HOUR = 12;

export const calendar = {
  /**
   * Opens the system's prefilled event form. Rejects if there is no calendar app or access is denied.
   * @param {import('../features/calendar/calendar-event').CalendarEvent} event
   */
  async openEventForm(event) {
    if (isPermissionRequired()) await requestCalendarPermissionsAsync();
    await createEventInCalendarAsync({
      title: event.title,
      location: event.location,
      notes: event.notes,
      // Only iOS reads `alarms`; an Android calendar adds its default reminder.
      alarms: event.reminderMinutes === null ? [] : [{ relativeOffset: -event.reminderMinutes }],
      ...getTimeFields(event),
    });
  },
};

function isPermissionRequired() {
  return Platform.OS === 'ios' && Number.parseInt(Platform.Version, 10) < MIN_IOS_VERSION_WITHOUT_PERMISSION;
}

function getTimeFields({ isAllDay, startDate, endDate, timeZone }) {
  if (!isAllDay) return { allDay: false, startDate, endDate, timeZone };
  // A calendar app may read an all-day instant in local time or in UTC, and a midnight end as exclusive or inclusive.
  // Local noon falls on the same day under each reading.
  return { allDay: true, startDate: setHours(startDate, NOON_HOUR), endDate: setHours(endDate, NOON_HOUR) };
}
