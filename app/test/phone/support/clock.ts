export function setClockAhead(milliseconds) {
  const { now } = Date;
  jest.spyOn(Date, 'now').mockImplementation(() => now() + milliseconds);
}

afterEach(() => Date.now.mockRestore?.());
