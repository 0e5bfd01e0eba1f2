import {MAX_PLACE_PHOTOS} from '@ongi/rules/places/schemas';
import {useEffect, useEffectEvent} from 'react';
import {useController} from 'react-hook-form';
import {usePhotoUploads} from '../../store/usePhotoUploads.js';

/** Uploads that fill the form's `photos`, and follow them when a merge brings others. */
export function usePlacePhotos(form) {
  const {field} = useController({control: form.control, name: 'photos'});
  const uploads = usePhotoUploads({
    initialUrls: field.value,
    limit: MAX_PLACE_PHOTOS,
    onChange: field.onChange,
  });
  const follow = useEffectEvent(urls => {
    if (urls.join() !== uploads.urls.join()) {
      uploads.reset(urls);
    }
  });
  useEffect(() => follow(field.value), [field.value]);
  return uploads;
}
