import type { CalendarEvent, CalendarEventInput } from '../../src/services/calendar';

/** Grants permission and writes to "Home". A test edits `eventsById` as a calendar app would. */
export function createFakeCalendar() {
  const eventsById = new Map<string, CalendarEvent>();
  let createdEventCount = 0;

  function getExistingEvent(eventId: string) {
    const event = eventsById.get(eventId);
    if (!event) throw new Error(`No event has id ${eventId}`);
    return event;
  }

  return {
    eventsById,
    getAllEvents: () => [...eventsById.values()],
    getEventTitles: () => [...eventsById.values()].map((event) => event.title),
    requestPermission: jest.fn(async () => true),
    listCalendars: jest.fn(async () => [
      { id: 'home', title: 'Home' },
      { id: 'work', title: 'Work' },
    ]),
    resolveDefaultCalendarId: jest.fn(async (_newCalendarTitle: string) => 'home'),
    getEvent: jest.fn(async (eventId: string) => eventsById.get(eventId) ?? null),
    listEvents: jest.fn(async (startDate: Date, endDate: Date) =>
      [...eventsById.values()].filter(
        (event) => event.startDate >= startDate && event.endDate <= endDate,
      ),
    ),
    createEvent: jest.fn(async (calendarId: string, input: CalendarEventInput) => {
      createdEventCount += 1;
      const id = `event-${createdEventCount}`;
      eventsById.set(id, { ...input, id, calendarId });
      return id;
    }),
    updateEvent: jest.fn(async (eventId: string, input: CalendarEventInput) => {
      eventsById.set(eventId, { ...getExistingEvent(eventId), ...input });
    }),
    deleteEvent: jest.fn(async (eventId: string) => {
      eventsById.delete(getExistingEvent(eventId).id);
    }),
  };
}
