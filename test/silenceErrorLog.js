/** For a test that provokes a handled failure, which the app logs with console.warn. */
export function silenceErrorLog() {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
}
