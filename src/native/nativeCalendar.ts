import {
  CalendarAccessLevel,
  createCalendarAsync,
  createEventAsync,
  deleteEventAsync,
  EntityTypes,
  getCalendarsAsync,
  getDefaultCalendarAsync,
  getEventAsync,
  getEventsAsync,
  getSourcesAsync,
  requestCalendarPermissionsAsync,
  SourceType,
  updateEventAsync,
  type Calendar,
  type Event,
} from 'expo-calendar/legacy';
import { Platform } from 'react-native';

import type { CalendarEvent, CalendarService } from '../services/calendar';
import { palettes } from '../ui/tokens';

/** Android replaces an omitted time zone with the device's, on updates too. */
const TIME_FIELDS = { allDay: false, timeZone: 'Europe/Zurich', endTimeZone: 'Europe/Zurich' };

const NOT_FOUND_ERROR_CODES = [
  'E_EVENT_NOT_FOUND',
  'ERR_EVENT_NOT_FOUND',
  'ERR_DEFAULT_CALENDAR_NOT_FOUND',
];

function convertNotFoundToNull(error: { code?: string }): null {
  if (error.code && NOT_FOUND_ERROR_CODES.includes(error.code)) return null;
  throw error;
}

function convertEvent(event: Event): CalendarEvent {
  return {
    id: event.id,
    calendarId: event.calendarId,
    // Contrary to their types, the texts are null or missing when they are empty.
    title: event.title ?? '',
    location: event.location ?? '',
    notes: event.notes ?? '',
    startDate: new Date(event.startDate),
    endDate: new Date(event.endDate),
  };
}

function listCalendars(): Promise<Calendar[]> {
  // Without an entity type, iOS also requires the Reminders permission.
  return getCalendarsAsync(EntityTypes.EVENT);
}

async function listWritableCalendars(): Promise<Calendar[]> {
  const calendars = await listCalendars();
  // Only Android reports `isVisible`.
  return calendars.filter(
    (calendar) => calendar.allowsModifications && calendar.isVisible !== false,
  );
}

async function findDefaultCalendar(): Promise<Calendar | undefined> {
  const calendars = await listWritableCalendars();
  const preferredCalendar =
    Platform.OS === 'ios'
      ? await getDefaultCalendarAsync().catch(convertNotFoundToNull)
      : calendars.find((calendar) => calendar.isPrimary);
  return preferredCalendar?.allowsModifications ? preferredCalendar : calendars[0];
}

async function createLocalCalendar(title: string): Promise<string> {
  const appearance = { title, color: palettes.light.accent };
  if (Platform.OS === 'ios') {
    const sources = await getSourcesAsync();
    const sourceId = sources.find((source) => source.type === SourceType.LOCAL)?.id;
    return createCalendarAsync({ ...appearance, entityType: EntityTypes.EVENT, sourceId });
  }
  return createCalendarAsync({
    ...appearance,
    name: title,
    ownerAccount: title,
    source: { isLocalAccount: true, name: title, type: SourceType.LOCAL },
    accessLevel: CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  });
}

export function createNativeCalendar(): CalendarService {
  return {
    requestPermission: async () => (await requestCalendarPermissionsAsync()).granted,
    listCalendars,
    async resolveDefaultCalendarId(newCalendarTitle) {
      return (await findDefaultCalendar())?.id ?? createLocalCalendar(newCalendarTitle);
    },
    getEvent: (eventId) => getEventAsync(eventId).then(convertEvent, convertNotFoundToNull),
    async listEvents(startDate, endDate) {
      const calendarIds = (await listWritableCalendars()).map((calendar) => calendar.id);
      // `getEventsAsync` rejects an empty list of calendars.
      if (calendarIds.length === 0) return [];
      return (await getEventsAsync(calendarIds, startDate, endDate)).map(convertEvent);
    },
    createEvent: (calendarId, input) => createEventAsync(calendarId, { ...input, ...TIME_FIELDS }),
    async updateEvent(eventId, input) {
      // Both platforms remove omitted alarms, and iOS also resets an omitted availability.
      const { alarms, availability } = await getEventAsync(eventId);
      await updateEventAsync(eventId, {
        ...input,
        ...TIME_FIELDS,
        alarms: alarms ?? [],
        availability,
      });
    },
    deleteEvent: (eventId) => deleteEventAsync(eventId),
  };
}
