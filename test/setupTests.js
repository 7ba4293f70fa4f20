// Every test starts on Monday 11 January 2027 at 06:30 local time.
beforeEach(() => {
  jest.useFakeTimers({ now: new Date('2027-01-11T06:30') });
});

afterEach(() => {
  console.warn.mockRestore?.();
});
