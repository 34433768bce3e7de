import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Button } from './button';
import { Slider } from './slider';

const FRAME = { left: 0, right: 300, top: 0, bottom: 44 };

jest.useFakeTimers();
View.prototype.getBoundingClientRect = () => FRAME;

it('ignores the second half of a double tap on a button, and takes a later tap', () => {
  const onRelease = jest.fn();
  const touchAt = timestamp => ({ nativeEvent: { pageX: 290, pageY: 20, timestamp }, currentTarget: null });
  render(<Button label="Level" onPress={() => {}} />);
  fireEvent.press(screen.getByRole('button'), { ...touchAt(1000), currentTarget: View.prototype });

  render(<Slider label="Level" value={5} onRelease={onRelease} />);
  const slider = screen.getByRole('adjustable');
  fireEvent(slider, 'layout', { nativeEvent: { layout: { width: 300 } } });
  function tapSlider(timestamp) {
    const [, tap] = screen.UNSAFE_getByType(GestureDetector).props.gesture.toGestureArray();
    act(() => {
      slider.props.onStartShouldSetResponderCapture(touchAt(timestamp));
      tap.handlers.onEnd({ x: 290 }, true);
    });
  }
  tapSlider(1200);
  expect(onRelease).not.toHaveBeenCalled();
  tapSlider(1800);
  expect(onRelease).toHaveBeenCalledWith(10);
});

it('takes VoiceOver\'s double tap itself, so that no touch lands on whatever is at its centre', () => {
  const [onRelease, onPress, onDisabledPress] = [jest.fn(), jest.fn(), jest.fn()];
  render(
    <>
      <Slider label="Level" value={2} onRelease={onRelease} />
      <Button label="Open" onPress={onPress} />
      <Button label="Save" disabled onPress={onDisabledPress} />
    </>,
  );
  for (const control of [screen.getByRole('adjustable'), ...screen.getAllByRole('button')])
    control.props.onAccessibilityTap();
  expect([onRelease, onPress, onDisabledPress].map(handler => handler.mock.calls.length)).toEqual([0, 1, 0]);
});
