import {createTurns} from '@ongi/rules/turns';
import {nanoid} from '@reduxjs/toolkit';
import {useEffect, useRef, useState} from 'react';
import {useDevice} from '../device/context.js';
import {serverData} from './serverData.js';

const {useUploadPhotoMutation} = serverData.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation({
      query: upload => api => api.photos.upload(upload),
    }),
  }),
});

const uploaded = urls => urls.map(url => ({key: url, url}));
const urlsOf = photos => photos.map(({url}) => url).filter(Boolean);
const differ = (urls, otherUrls) => urls.join() !== otherUrls.join();

/** State that work under way can read as it is now, through `latest`. */
function usePhotoList(initialUrls, onChange) {
  const [photos, setPhotos] = useState(() => uploaded(initialUrls));
  const latest = useRef(photos);
  const listener = useRef(null);
  useEffect(() => {
    listener.current = onChange;
    return () => (listener.current = null);
  }, [onChange]);

  function update(change) {
    const before = urlsOf(latest.current);
    latest.current = change(latest.current);
    setPhotos(latest.current);
    if (differ(before, urlsOf(latest.current))) {
      listener.current?.(urlsOf(latest.current));
    }
  }
  return {photos, latest, update};
}

/**
 * The photos of a form, for a `PhotoTray`. Each is `{key, url}` once uploaded,
 * and has a `progress` or a `problem` until then. `onChange` gets the new `urls`.
 */
export function usePhotoUploads({initialUrls = [], limit, onChange}) {
  const device = useDevice();
  const [upload] = useUploadPhotoMutation();
  const {photos, latest, update} = usePhotoList(initialUrls, onChange);
  const [pickerNotice, setPickerNotice] = useState(null);
  // One at a time, so that each has the whole connection within its timeout.
  const [inTurn] = useState(createTurns);

  function send({key, picked}) {
    const patch = fields =>
      update(all =>
        all.map(each => (each.key === key ? {...each, ...fields} : each)),
      );
    patch({progress: 0, problem: null});
    inTurn(async () => {
      if (latest.current.some(photo => photo.key === key)) {
        const file = await device.photos.compress(picked);
        const onProgress = progress => patch({progress});
        patch(await upload({file, onProgress}).unwrap());
      }
    }).catch(problem => patch({problem}));
  }

  async function pick() {
    const room = () => limit - latest.current.length;
    const {denied, photos: chosen} = await device.photos.pick({limit: room()});
    if (denied) {
      return 'denied';
    }
    const added = chosen
      .slice(0, room())
      .map(picked => ({key: nanoid(), picked}));
    update(all => [...all, ...added]);
    added.forEach(send);
    return added.length < chosen.length ? 'overLimit' : null;
  }

  const urls = urlsOf(photos);
  return {
    photos,
    limit,
    urls,
    pickerNotice,
    busy: photos.some(({url, problem}) => !url && !problem),
    failed: photos.some(({problem}) => problem),
    changed: photos.length > urls.length || differ(urls, initialUrls),
    add: () => pick().then(setPickerNotice, () => setPickerNotice('broken')),
    retry: send,
    remove({key}) {
      setPickerNotice(null);
      update(all => all.filter(each => each.key !== key));
    },
    moveEarlier: index =>
      update(all => [
        ...all.slice(0, index - 1),
        all[index],
        all[index - 1],
        ...all.slice(index + 1),
      ]),
    reset: newUrls => update(() => uploaded(newUrls)),
  };
}
