interface CalendarSummary {
  id: string;
  title: string;
}

export interface CalendarEventInput {
  title: string;
  location: string;
  notes: string;
  startDate: Date;
  endDate: Date;
}

export interface CalendarEvent extends CalendarEventInput {
  id: string;
  calendarId: string;
}

/** Calls must not overlap, because Android parses their dates with one shared formatter. */
export interface CalendarService {
  /** Prompts for full access where the system allows it. Resolves to true if granted. */
  requestPermission(): Promise<boolean>;
  listCalendars(): Promise<CalendarSummary[]>;
  /** Returns the calendar for new events. Creates `newCalendarTitle` when none is writable. */
  resolveDefaultCalendarId(newCalendarTitle: string): Promise<string>;
  /** Resolves to null when the event does not exist, and rejects on any other failure. */
  getEvent(eventId: string): Promise<CalendarEvent | null>;
  /** Returns the events between the two instants, from all writable calendars. */
  listEvents(startDate: Date, endDate: Date): Promise<CalendarEvent[]>;
  /** Creates an event in the Europe/Zurich time zone, and returns its id. */
  createEvent(calendarId: string, input: CalendarEventInput): Promise<string>;
  /** Keeps the event's calendar, alarms and availability. */
  updateEvent(eventId: string, input: CalendarEventInput): Promise<void>;
  deleteEvent(eventId: string): Promise<void>;
}
