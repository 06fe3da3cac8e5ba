import {
  fireEvent,
  render,
  screen,
  userEvent,
} from '@testing-library/react-native';
import { useState } from 'react';
import { TagField } from './TagField';

function renderSkills(initial = []) {
  const form = {};
  const Form = () => {
    const [skills, setSkills] = useState(initial);
    form.skills = skills;
    return (
      <TagField
        label="Skills"
        value={skills}
        onChange={setSkills}
        suggestions={['Kotlin', 'Kafka']}
      />
    );
  };
  render(<Form />);
  return { form, input: screen.getByLabelText('Skills') };
}

it('adds a tag on a comma and on Return, once whatever its case', async () => {
  const { form, input } = renderSkills();
  await userEvent.type(input, 'Java, java,, JavaScript', {
    submitEditing: true,
    skipBlur: true,
  });
  expect(form.skills).toEqual(['Java', 'JavaScript']);
  expect(input).toHaveDisplayValue('');
});

it('gives the form unfinished text at once, and makes it a tag on blur', async () => {
  const { form, input } = renderSkills(['Go']);
  await userEvent.type(input, 'Rust', { skipBlur: true });
  expect(form.skills).toEqual(['Go', 'Rust']);
  expect(screen.queryByRole('button', { name: 'Remove Rust' })).toBeNull();

  fireEvent(input, 'blur');
  expect(screen.getByRole('button', { name: 'Remove Rust' })).toBeOnTheScreen();
});

it('replaces the typed text with a tapped suggestion', async () => {
  const { form, input } = renderSkills();
  await userEvent.type(input, 'kot', { skipBlur: true });
  await userEvent.press(screen.getByRole('button', { name: 'Add Kotlin' }));
  expect(form.skills).toEqual(['Kotlin']);
});

it('removes a tag without losing what is being typed', async () => {
  const { form, input } = renderSkills(['Go', 'SQL']);
  await userEvent.type(input, 'Rust', { skipBlur: true });
  await userEvent.press(screen.getByRole('button', { name: 'Remove Go' }));
  expect(form.skills).toEqual(['SQL', 'Rust']);
});
