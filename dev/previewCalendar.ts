import type { CalendarEvent, CalendarService } from '../src/services/calendar';

const STORAGE_KEY = 'previewCalendarEvents';
const CALENDAR = { id: 'preview', title: 'Preview calendar' };

function reviveDate(key: string, value: string): Date | string {
  return key === 'startDate' || key === 'endDate' ? new Date(value) : value;
}

function readEvents(): CalendarEvent[] {
  return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? '[]', reviveDate) as CalendarEvent[];
}

function writeEvents(events: CalendarEvent[]): void {
  localStorage.setItem(STORAGE_KEY, JSON.stringify(events));
}

/** One calendar, whose events are a JSON array in `localStorage`. */
export function createPreviewCalendar(): CalendarService {
  return {
    requestPermission: async () => true,
    listCalendars: async () => [CALENDAR],
    resolveDefaultCalendarId: async () => CALENDAR.id,
    getEvent: async (eventId) => readEvents().find((event) => event.id === eventId) ?? null,
    listEvents: async (startDate, endDate) =>
      readEvents().filter((event) => event.startDate >= startDate && event.endDate <= endDate),
    async createEvent(calendarId, input) {
      const id = crypto.randomUUID();
      writeEvents([...readEvents(), { ...input, id, calendarId }]);
      return id;
    },
    async updateEvent(eventId, input) {
      writeEvents(
        readEvents().map((event) => (event.id === eventId ? { ...event, ...input } : event)),
      );
    },
    async deleteEvent(eventId) {
      writeEvents(readEvents().filter((event) => event.id !== eventId));
    },
  };
}
