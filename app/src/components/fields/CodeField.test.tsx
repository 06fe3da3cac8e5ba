import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { CodeField } from './CodeField';

function renderCode({ initial = '', error } = {}) {
  const submit = jest.fn();
  const Form = () => {
    const [code, setCode] = useState(initial);
    return (
      <CodeField
        label="Code"
        value={code}
        onChange={setCode}
        onComplete={submit}
        error={error}
      />
    );
  };
  render(<Form />);
  return { submit, input: screen.getByLabelText('Code') };
}

it('submits once, on the sixth digit', async () => {
  const { submit, input } = renderCode();
  await userEvent.type(input, '12345');
  expect(submit).not.toHaveBeenCalled();
  await userEvent.type(input, '67');
  expect(submit.mock.calls).toEqual([['123456']]);
});

it('takes the digits out of pasted text', async () => {
  const { submit, input } = renderCode();
  await userEvent.paste(input, 'Code: 123 456');
  expect(submit).toHaveBeenCalledWith('123456');
});

it('starts afresh when typing follows a refused code', async () => {
  const { submit, input } = renderCode({
    initial: '111111',
    error: 'Wrong code',
  });
  expect(screen.getByRole('alert', { name: 'Wrong code' })).toBeOnTheScreen();
  await userEvent.type(input, '654321');
  expect(submit.mock.calls).toEqual([['654321']]);
});
