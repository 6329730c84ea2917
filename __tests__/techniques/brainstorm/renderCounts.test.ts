import { fireEventAsync, screen } from '@testing-library/react-native';
import { createNumberedBrainstorm } from '../../../dev/seeds/sampleFiles';
import * as starRating from '../../../src/techniques/brainstorm/StarRating';
import {
  renderEditor,
  toggleCheckbox,
  typeText,
} from '../../support/editorSteps';
import { getStar } from './ideaQueries';

// Each render of a row renders its StarRating exactly once.
const ratingSpy = jest.spyOn(starRating, 'StarRating');

function listRenderedRows() {
  return ratingSpy.mock.calls.map(([{ label }]) => label);
}

beforeEach(async () => {
  await renderEditor(createNumberedBrainstorm(100));
  ratingSpy.mockClear();
});

test('with 100 ideas, scoring one renders one row', async () => {
  await fireEventAsync.press(getStar('Idea 3', '5 stars'));

  expect(listRenderedRows()).toEqual(['Score for Idea 3']);
});

test('with 100 ideas, selecting one renders one row', async () => {
  await toggleCheckbox('Select Idea 3');

  expect(listRenderedRows()).toEqual(['Score for Idea 3']);
});

test('with 100 ideas, typing in the composer renders no row', async () => {
  await typeText('Add an idea', 'Signal Box');

  expect(screen.getByLabelText('Add an idea')).toHaveDisplayValue('Signal Box');
  expect(listRenderedRows()).toEqual([]);
});
