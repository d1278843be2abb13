/** In the middle of a month in every time zone. */
const START_TIME_MS = Date.parse('2027-03-16T12:00:00Z');

// Timers fire only while a test awaits them, so no result depends on the date or the machine's load.
// This follows the imports, because React's scheduler keeps the timer functions that it first sees.
beforeAll(() => void jest.useFakeTimers({ now: START_TIME_MS }));
