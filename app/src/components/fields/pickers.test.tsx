import { render, screen, userEvent } from '@testing-library/react-native';
import { DateRangeSheet, SelectField } from '..';
import { formatFullDate } from '../../format';

jest.useFakeTimers();

it('finds an option without its accents, and closes on the choice', async () => {
  const choose = jest.fn();
  const options = [
    { value: 'a', label: 'Northwind' },
    { value: 'b', label: 'Café Lumière' },
  ];
  render(
    <SelectField
      searchable
      label="Client"
      options={options}
      onChange={choose}
    />,
  );

  await userEvent.press(screen.getByRole('button', { name: 'Client' }));
  await userEvent.type(screen.getByLabelText('Search'), 'lumiere');
  await userEvent.press(screen.getByRole('radio'));

  expect(choose).toHaveBeenCalledWith('b');
  expect(screen.queryByRole('radio')).toBeNull();
});

it('orders a range of days whichever end is tapped first', async () => {
  const choose = jest.fn();
  const value = { from: '2027-03-01', to: '2027-03-02' };
  render(
    <DateRangeSheet
      visible
      title="Dates"
      value={value}
      onChange={choose}
      onClose={() => {}}
    />,
  );

  for (const name of [
    formatFullDate('2027-03-20'),
    formatFullDate('2027-03-11'),
    'Use these dates',
  ]) {
    await userEvent.press(await screen.findByLabelText(name));
  }
  expect(choose).toHaveBeenCalledWith({ from: '2027-03-11', to: '2027-03-20' });
});
