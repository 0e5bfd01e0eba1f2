import sharp from 'sharp';

/** A plain picture, as a sharp pipeline that still needs its format. */
export const picture = ({width = 64, height = 48, background = 'teal'} = {}) =>
  sharp({create: {width, height, background, channels: 4}});

export function photoForm(bytes, field = 'file') {
  const form = new FormData();
  form.append(field, new Blob([bytes], {type: 'image/jpeg'}), 'photo.jpg');
  return form;
}

/** Makers of photos and reviews on a test server. */
export function reviewFixtures(server) {
  async function addPhoto(user) {
    const body = photoForm(await picture().jpeg().toBuffer());
    return (await server.succeed('POST', '/photos', {as: user, body})).url;
  }

  const sendReview = (author, bookingId, fields) =>
    server.call('POST', '/reviews', {
      as: author,
      body: {
        bookingId,
        rating: 5,
        text: 'Calm rooms and warm hands.',
        ...fields,
      },
    });

  /** Completes a visit for the scene's traveler, and reviews it. */
  async function addReview(scene, fields) {
    const booking = await server.addCompletedBooking(scene);
    return (await sendReview(scene.traveler, booking.id, fields)).body;
  }

  const report = (reader, review, reason = 'spam') =>
    server.call('POST', `/reviews/${review.id}/report`, {
      as: reader,
      body: {reason},
    });

  return {
    addPhoto,
    sendReview,
    addReview,
    report,
    /** The same scene with another traveler. */
    withGuest: async (scene, profile) => ({
      ...scene,
      traveler: await server.addUser(profile),
    }),
    publicPlace: ({place}) => server.succeed('GET', `/places/${place.id}`),
  };
}
