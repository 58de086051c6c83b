import { Platform } from 'react-native';

const nativeModule = {};

/** Replaces only the native module, so the argument checks of expo-calendar/legacy run too. */
function loadAdapter() {
  const expoModulesCore = jest.requireMock('expo-modules-core');
  const { requireNativeModule } = expoModulesCore;
  jest
    .spyOn(expoModulesCore, 'requireNativeModule')
    .mockImplementation((name) =>
      name === 'ExpoCalendar' ? nativeModule : requireNativeModule(name),
    );
  return jest.requireActual('./nativeCalendar');
}

const EVENT_INPUT = {
  title: 'Burg Eins',
  location: 'Testwil',
  notes: 'Marker',
  startDate: new Date('2027-05-15T07:00Z'),
  endDate: new Date('2027-05-15T08:30Z'),
};

const EXPECTED_NATIVE_FIELDS = {
  ...EVENT_INPUT,
  startDate: '2027-05-15T07:00:00.000Z',
  endDate: '2027-05-15T08:30:00.000Z',
  allDay: false,
  timeZone: 'Europe/Zurich',
  endTimeZone: 'Europe/Zurich',
};

const READ_ONLY_CALENDAR = { id: 'holidays', allowsModifications: false };
const WRITABLE_CALENDAR = { id: 'work', allowsModifications: true };

const calendar = loadAdapter().createNativeCalendar();

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

beforeEach(() => {
  Object.assign(nativeModule, {
    deleteEventAsync: jest.fn(),
    getCalendarsAsync: jest.fn(async () => [READ_ONLY_CALENDAR, WRITABLE_CALENDAR]),
    getDefaultCalendarAsync: Platform.select({
      ios: jest.fn().mockRejectedValue(createCodedError('ERR_DEFAULT_CALENDAR_NOT_FOUND')),
    }),
    getEventByIdAsync: jest.fn(async (id) => ({
      id,
      calendarId: 'work',
      ...EXPECTED_NATIVE_FIELDS,
    })),
    getEventsAsync: jest.fn(async () => [
      { id: '7', calendarId: 'work', ...EXPECTED_NATIVE_FIELDS },
    ]),
    getSourcesAsync: Platform.select({
      ios: jest.fn(async () => [
        { id: 'other', type: 'birthdays' },
        { id: 'device', type: 'local' },
      ]),
    }),
    requestCalendarPermissionsAsync: jest.fn(),
    saveCalendarAsync: jest.fn(async () => 'created'),
    saveEventAsync: jest.fn(async () => '7'),
  });
});

it.each([true, false])('reports a permission response with granted %s', async (granted) => {
  nativeModule.requestCalendarPermissionsAsync.mockResolvedValue({ granted });

  expect(await calendar.requestPermission()).toBe(granted);
});

it('lists only event calendars, which needs no Reminders permission', async () => {
  await calendar.listCalendars();

  expect(nativeModule.getCalendarsAsync).toHaveBeenCalledWith('event');
});

describe('resolveDefaultCalendarId', () => {
  it('prefers the default calendar on iOS and the primary calendar on Android', async () => {
    const home = {
      id: 'home',
      allowsModifications: true,
      isPrimary: Platform.select({ android: true }),
    };
    nativeModule.getCalendarsAsync.mockResolvedValue([WRITABLE_CALENDAR, home]);
    nativeModule.getDefaultCalendarAsync?.mockResolvedValue(home);

    expect(await calendar.resolveDefaultCalendarId('Guide')).toBe('home');
  });

  it('otherwise takes the first calendar that is writable and not hidden', async () => {
    const hidden = { id: 'hidden', allowsModifications: true, isPrimary: true, isVisible: false };
    nativeModule.getCalendarsAsync.mockResolvedValue([
      READ_ONLY_CALENDAR,
      hidden,
      WRITABLE_CALENDAR,
    ]);

    expect(await calendar.resolveDefaultCalendarId('Guide')).toBe('work');
  });

  it('creates a local calendar when none is writable', async () => {
    nativeModule.getCalendarsAsync.mockResolvedValue([READ_ONLY_CALENDAR]);
    const expectedFields = Platform.select({
      ios: { entityType: 'event', sourceId: 'device' },
      android: {
        name: 'Guide',
        ownerAccount: 'Guide',
        source: { isLocalAccount: true, name: 'Guide' },
        accessLevel: 'owner',
        isVisible: true,
        isSynced: true,
      },
    });

    const calendarId = await calendar.resolveDefaultCalendarId('Guide');

    expect(calendarId).toBe('created');
    expect(nativeModule.saveCalendarAsync.mock.lastCall[0]).toMatchObject({
      title: 'Guide',
      color: expect.any(Number),
      ...expectedFields,
    });
  });
});

describe('getEvent', () => {
  it('returns the texts and parses the timestamps', async () => {
    expect(await calendar.getEvent('7')).toEqual({ id: '7', calendarId: 'work', ...EVENT_INPUT });
  });

  it('returns an empty string for a null or missing text', async () => {
    nativeModule.getEventByIdAsync.mockResolvedValue({ id: '7', location: null, notes: null });

    expect(await calendar.getEvent('7')).toMatchObject({ title: '', location: '', notes: '' });
  });

  it('returns null for a deleted event', async () => {
    const code = Platform.select({ ios: 'ERR_EVENT_NOT_FOUND', android: 'E_EVENT_NOT_FOUND' });
    nativeModule.getEventByIdAsync.mockRejectedValue(createCodedError(code));

    expect(await calendar.getEvent('7')).toBeNull();
  });

  it('rejects on any other error', async () => {
    nativeModule.getEventByIdAsync.mockRejectedValue(createCodedError('E_MISSING_PERMISSIONS'));

    await expect(calendar.getEvent('7')).rejects.toThrow('E_MISSING_PERMISSIONS');
  });
});

describe('listEvents', () => {
  it('returns the events in the writable calendars', async () => {
    const { startDate, endDate } = EXPECTED_NATIVE_FIELDS;

    const events = await calendar.listEvents(EVENT_INPUT.startDate, EVENT_INPUT.endDate);

    expect(events).toEqual([{ id: '7', calendarId: 'work', ...EVENT_INPUT }]);
    expect(nativeModule.getEventsAsync).toHaveBeenCalledWith(startDate, endDate, ['work']);
  });

  it('returns no events on a phone without calendars', async () => {
    nativeModule.getCalendarsAsync.mockResolvedValue([]);

    expect(await calendar.listEvents(EVENT_INPUT.startDate, EVENT_INPUT.endDate)).toEqual([]);
  });
});

describe('createEvent', () => {
  it('sends UTC timestamps with milliseconds, and Zurich as both time zones', async () => {
    const eventId = await calendar.createEvent('work', EVENT_INPUT);

    expect(eventId).toBe('7');
    expect(nativeModule.saveEventAsync.mock.lastCall[0]).toEqual({
      ...EXPECTED_NATIVE_FIELDS,
      calendarId: 'work',
    });
  });
});

describe('updateEvent', () => {
  it('sends every field, with the user’s alarms and availability', async () => {
    const userFields = {
      alarms: [{ relativeOffset: -30 }, { relativeOffset: -1440 }],
      availability: 'free',
    };
    nativeModule.getEventByIdAsync.mockResolvedValue({ id: '7', timeZone: 'GMT+9', ...userFields });

    await calendar.updateEvent('7', EVENT_INPUT);

    expect(nativeModule.saveEventAsync.mock.lastCall[0]).toEqual({
      id: '7',
      ...EXPECTED_NATIVE_FIELDS,
      ...userFields,
    });
  });

  it('rejects for a deleted event, which Android would report as updated', async () => {
    nativeModule.getEventByIdAsync.mockRejectedValue(createCodedError('E_EVENT_NOT_FOUND'));

    await expect(calendar.updateEvent('7', EVENT_INPUT)).rejects.toThrow('E_EVENT_NOT_FOUND');
  });
});

it('deletes an event by its id', async () => {
  await calendar.deleteEvent('7');

  expect(nativeModule.deleteEventAsync).toHaveBeenCalledWith({ id: '7' }, { futureEvents: false });
});
