import { render, screen } from '@testing-library/react-native';
import { EmptyState } from './EmptyState';

it('shows secondaryAction without a primary action', () => {
  const secondaryAction = { label: 'Try again', onPress: jest.fn() };

  render(<EmptyState title="Offline" secondaryAction={secondaryAction} />);

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
