/** Returns a constant time until a test sets another time. */
export function createFakeClock(initialTime = '2027-01-07T10:00:00Z') {
  let currentTime = new Date(initialTime);
  return {
    getCurrentTime: () => currentTime,
    setCurrentTime(time: string) {
      currentTime = new Date(time);
    },
  };
}
