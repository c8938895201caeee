import { createBufferedEvent } from './createBufferedEvent';

describe('createBufferedEvent', () => {
  it('reports a value to the current listener', () => {
    const event = createBufferedEvent();
    const listener = jest.fn();
    event.subscribe(listener);

    event.emit('first');

    expect(listener.mock.calls).toEqual([['first']]);
  });

  it('reports on subscription the last value that found no listener', () => {
    const event = createBufferedEvent();
    const listener = jest.fn();
    event.emit('first');
    event.emit('second');

    event.subscribe(listener);

    expect(listener.mock.calls).toEqual([['second']]);
  });

  it('does not repeat a buffered value for a second subscriber', () => {
    const event = createBufferedEvent();
    const listener = jest.fn();
    event.emit('first');
    event.subscribe(jest.fn());

    event.subscribe(listener);

    expect(listener).not.toHaveBeenCalled();
  });

  it('reports nothing after unsubscribe', () => {
    const event = createBufferedEvent();
    const listener = jest.fn();
    const unsubscribe = event.subscribe(listener);
    unsubscribe();

    event.emit('first');

    expect(listener).not.toHaveBeenCalled();
  });
});
