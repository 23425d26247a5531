import { act, renderHook } from '@testing-library/react-native';
import { useThrottledState } from './useThrottledState';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('renders only the last value of each interval', async () => {
  const renderedValues = [];
  const { result } = await renderHook(() => {
    const [value, setValue] = useThrottledState(0);
    renderedValues.push(value);
    return setValue;
  });

  for (const value of [1, 2, 3, 4]) {
    await act(() => {
      result.current(value);
      jest.advanceTimersByTime(50);
    });
  }

  expect(renderedValues).toEqual([0, 2, 4]);
});
