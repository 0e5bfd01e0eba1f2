import {date, z} from '@ongi/rules/fields';
import {fieldProblems} from '@ongi/rules/refusals';
import {
  availabilityOf,
  closingOf,
  setClosed,
  setPaused,
} from './availability.js';

const config = {access: 'staff'};
const dateParams = z.object({date});

export default async function availabilityRoutes(app) {
  app.get('/staff/availability', {
    config,
    schema: {summary: "My place's hours, closings and pause"},
    handler: ({user}) => availabilityOf(app, user.placeId),
  });

  app.put('/staff/availability', {
    config,
    schema: {
      summary: 'Pause or resume new requests',
      body: z.object({requestsPaused: z.boolean(fieldProblems.required)}),
    },
    handler: ({user, body}) =>
      setPaused(app, user.placeId, body.requestsPaused),
  });

  app.get('/staff/closings/:date', {
    config,
    schema: {
      summary: 'The live bookings that closing a date affects',
      params: dateParams,
    },
    handler: ({user, params}) => closingOf(app, user.placeId, params.date),
  });

  app.put('/staff/closings/:date', {
    config,
    schema: {
      summary: 'Close a date to new requests. Its bookings stay',
      params: dateParams,
    },
    handler: ({user, params}) =>
      setClosed(app, user.placeId, params.date, true),
  });

  app.delete('/staff/closings/:date', {
    config,
    schema: {summary: 'Reopen a date', params: dateParams},
    handler: ({user, params}) =>
      setClosed(app, user.placeId, params.date, false),
  });
}
