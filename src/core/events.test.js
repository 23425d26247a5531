import { createEventBus, EVENTS } from './events';

test('passes the payload of an event to its listener', () => {
  const events = createEventBus();
  const listener = jest.fn();
  events.on(EVENTS.sourceRemoved, listener);

  events.emit(EVENTS.sourceRemoved, { sourceId: 'a' });

  expect(listener).toHaveBeenCalledWith({ sourceId: 'a' });
});

test.each(['on', 'off', 'emit'])('%s throws for a misspelled event name', (methodName) => {
  expect(() => createEventBus()[methodName](EVENTS.sourceDeleted)).toThrow(RangeError);
});
