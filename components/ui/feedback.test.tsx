import Delete02Icon from '@hugeicons/core-free-icons/Delete02Icon';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Platform } from 'react-native';

import { ActionSheet } from './ActionSheet';
import { DiscardDialog } from './DiscardDialog';
import { ProgressBar } from './ProgressBar';
import { SkeletonCards } from './Skeleton';
import { Text } from './Text';
import { showToast } from './Toast';
import { UiProvider } from './UiProvider';

function JobMenu({ onDelete }) {
  const [isVisible, setIsVisible] = useState(true);
  const actions = [{ label: 'Delete job', icon: Delete02Icon, onPress: onDelete }];
  return (
    <ActionSheet
      isVisible={isVisible}
      title="Job"
      actions={actions}
      onClose={() => setIsVisible(false)}
    />
  );
}

test('a menu closes and runs the chosen action once', () => {
  const onDelete = jest.fn();
  render(<JobMenu onDelete={onDelete} />, { wrapper: UiProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Delete job' }));

  expect(onDelete).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Delete job')).not.toBeOnTheScreen();
});

test('closing a menu runs no action', () => {
  const onDelete = jest.fn();
  render(<JobMenu onDelete={onDelete} />, { wrapper: UiProvider });

  fireEvent.press(screen.getByRole('button', { name: 'Close' }));

  expect(onDelete).not.toHaveBeenCalled();
});

test('on iOS, Discard takes effect only after its dialog is dismissed', () => {
  const onConfirm = jest.fn();
  render(<DiscardDialog isVisible onConfirm={onConfirm} onCancel={jest.fn()} />, {
    wrapper: UiProvider,
  });

  fireEvent.press(screen.getByRole('button', { name: 'Discard' }));

  expect(onConfirm).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 0 : 1);
});

test('Undo on a toast can be used only once', () => {
  const onUndo = jest.fn();
  render(<UiProvider />);
  act(() => showToast({ title: 'Item removed', onUndo }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Undo')).not.toBeOnTheScreen();
});

test('a toast can be hidden before its timeout', () => {
  render(<UiProvider />);
  act(() => showToast({ title: 'Couldn’t save', variant: 'error' }));

  fireEvent.press(screen.getByRole('button', { name: 'Hide message' }));

  expect(screen.queryByText('Couldn’t save')).not.toBeOnTheScreen();
});

test('a progress bar exposes its percentage', () => {
  render(<ProgressBar label="Uploading" progress={0.416} />);

  expect(screen.getByRole('progressbar', { name: 'Uploading' })).toHaveAccessibilityValue({
    now: 42,
  });
});

test('a skeleton is one loading indicator', () => {
  render(<SkeletonCards label="Loading jobs" />);

  expect(screen.getByRole('progressbar', { name: 'Loading jobs' })).toBeOnTheScreen();
});

test('Try again remounts a screen that threw', () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  const getTitle = jest.fn((): string => {
    throw new Error('Render failed');
  });
  const Jobs = () => <Text>{getTitle()}</Text>;
  render(<Jobs />, { wrapper: UiProvider });
  consoleError.mockRestore();
  getTitle.mockReturnValue('Jobs');

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('Jobs')).toBeOnTheScreen();
});
