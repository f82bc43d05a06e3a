import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { CaptureSurface } from '@/src/services/photos/CaptureSurface';

const HIDDEN = { includeHiddenElements: true };

const getPhoto = () => screen.getByTestId('capture-photo', HIDDEN);
const emitLayout = () => fireEvent(screen.getByTestId('capture-surface', HIDDEN), 'layout');
const advanceFrames = () => act(() => jest.advanceTimersByTime(100));

function renderSurface(photoUri) {
  const callbacks = { onReady: jest.fn(), onError: jest.fn() };
  render(
    <CaptureSurface size={{ width: 1008, height: 1344 }} photoUri={photoUri} {...callbacks} />,
  );
  return callbacks;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('is not ready before its photo has loaded', () => {
  const { onReady } = renderSurface('file:///crop.jpg');
  emitLayout();
  advanceFrames();

  expect(onReady).not.toHaveBeenCalled();
});

test('is ready after layout and loading', () => {
  const { onReady } = renderSurface('file:///crop.jpg');
  emitLayout();
  fireEvent(getPhoto(), 'load');
  advanceFrames();

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('is ready after layout when it has no photo', () => {
  const { onReady } = renderSurface(null);
  emitLayout();
  advanceFrames();

  expect(onReady).toHaveBeenCalledTimes(1);
});

test('reports a photo that fails to load', () => {
  const { onError } = renderSurface('file:///crop.jpg');
  fireEvent(getPhoto(), 'error');

  expect(onError).toHaveBeenCalledWith(expect.any(Error));
});

test('turns off the downsampling and fade-in of Android', () => {
  renderSurface('file:///crop.jpg');

  expect(getPhoto().props).toMatchObject({ resizeMethod: 'none', fadeDuration: 0 });
});
