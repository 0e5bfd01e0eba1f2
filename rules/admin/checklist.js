import {hasHours} from '../places/hours.js';

/** What a place should have before travelers see it. It warns and never blocks. */
export const checklistOf = place => ({
  hours: hasHours(place),
  photo: place.photos.length > 0,
  program: place.activeProgramCount > 0,
  staff: place.staffCount > 0,
});

export const gapsOf = place =>
  Object.entries(checklistOf(place))
    .filter(([, isDone]) => !isDone)
    .map(([item]) => item);
