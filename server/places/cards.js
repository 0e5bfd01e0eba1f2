import {cardOf} from '@ongi/rules/places/cards';
import {koreaDate} from '@ongi/rules/time';
import {sql, when} from '../database/sql.js';
import {withHolidayDates} from './records.js';

/** The cards of the published places among `ids`, or of all of them. */
async function loadCards({db, clock}, ids) {
  const [places, programs] = await Promise.all([
    db.many(sql`
      select id, name, name_ko, category, area, nearest_station, lat, lng,
        photos[1:1], rating_avg, rating_count,
        hours, closed_dates, closed_weeks, closed_holidays
      from places where published ${when(ids, sql`and id = any(${ids})`)}`),
    db.many(sql`
      select place_id, json_agg(json_build_object(
        'title', title, 'priceKrw', price_krw, 'concerns', concerns) order by seq) as offered
      from programs where active ${when(ids, sql`and place_id = any(${ids})`)}
      group by place_id`),
  ]);
  const offeredAt = new Map(programs.map(row => [row.placeId, row.offered]));
  const now = clock.now();
  const today = koreaDate(now);
  return places.map(place =>
    cardOf(withHolidayDates(place, now), offeredAt.get(place.id) ?? [], today),
  );
}

/** Holds the cards of all published places, and reads again only those that changed. */
export function createCardShelf({db, bus, clock}) {
  const changedIds = new Set();
  let shelved = null;

  async function reload(before, ids) {
    const [kept, fresh] = await Promise.all([
      before,
      loadCards({db, clock}, [...ids]),
    ]);
    return kept.filter(card => !ids.has(card.id)).concat(fresh);
  }

  function forget(placeId) {
    if (placeId && shelved) {
      changedIds.add(placeId);
    } else {
      shelved = null;
    }
  }

  function cards() {
    if (!bus.listening) {
      return loadCards({db, clock});
    }
    if (!shelved || changedIds.size > 0) {
      shelved = shelved
        ? reload(shelved, new Set(changedIds))
        : loadCards({db, clock});
      shelved.catch(() => forget());
      changedIds.clear();
    }
    return shelved;
  }

  return {cards, forget};
}
