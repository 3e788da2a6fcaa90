import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { memoWithStableHandlers } from './memoWithStableHandlers';

const LinkView = jest.fn(({ label, onPress }) => <Text onPress={onPress}>{label}</Text>);
const Link = memoWithStableHandlers(LinkView);

beforeEach(() => {
  render(<Link label="Save" onPress={jest.fn()} />);
  LinkView.mockClear();
});

test('skips the render when only a handler changes', () => {
  screen.rerender(<Link label="Save" onPress={jest.fn()} />);

  expect(LinkView).not.toHaveBeenCalled();
});

test('skips the render for an equal style', () => {
  const createStyle = () => [{ flex: 1 }];
  screen.rerender(<Link label="Save" style={createStyle()} />);

  screen.rerender(<Link label="Save" style={createStyle()} />);

  expect(LinkView).toHaveBeenCalledTimes(1);
});

test('renders for a new element, whose handlers may have changed', () => {
  screen.rerender(<Link label={<Text>Save</Text>} />);

  screen.rerender(<Link label={<Text>Save</Text>} />);

  expect(LinkView).toHaveBeenCalledTimes(2);
});

test('calls the latest handler', () => {
  const latestHandler = jest.fn();
  screen.rerender(<Link label="Save" onPress={latestHandler} />);

  screen.getByText('Save').props.onPress('event');

  expect(latestHandler).toHaveBeenCalledWith('event');
});

test('renders when another prop changes', () => {
  screen.rerender(<Link label="Share" onPress={jest.fn()} />);

  expect(screen.getByText('Share')).toBeOnTheScreen();
});

test('passes a removed handler as undefined', () => {
  screen.rerender(<Link label="Save" onPress={undefined} />);

  expect(LinkView.mock.lastCall[0].onPress).toBeUndefined();
});
