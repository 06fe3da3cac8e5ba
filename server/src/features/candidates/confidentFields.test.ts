import { expect, test } from 'vitest';
import { getConfidentFields } from './confidentFields';

function createResume(title, titleConfidence) {
  return {
    firstName: 'Rosa',
    title,
    fields: {
      firstName: { confidence: 1 },
      title: { confidence: titleConfidence },
    },
  };
}

test('omits a field with low confidence', () => {
  expect(getConfidentFields(createResume('Nurse', 0.3))).toMatchObject({
    firstName: 'Rosa',
    title: null,
  });
});

test('omits a confident field that fails validation', () => {
  expect(getConfidentFields(createResume('x'.repeat(5_000), 1))).toMatchObject({
    firstName: 'Rosa',
    title: null,
  });
});
