import { DateTime } from 'luxon';

/**
 * The blocks of a weekly rota. Each shift ends at the instant the next begins, and handovers are
 * wall-clock times, so a clock change alters a shift's length and leaves no gap or overlap.
 */
export function expandRota({ timeZone, startsOn, weeks, handovers }) {
  const ordered = handovers.toSorted(
    (a, b) => a.weekday - b.weekday || a.time.localeCompare(b.time),
  );
  // Days are counted in UTC, where none is skipped or repeated.
  const monday = DateTime.fromISO(startsOn, { zone: 'utc' }).startOf('week');
  const instantOf = (week, { weekday, time }) => {
    const date = monday.plus({ weeks: week, days: weekday - 1 }).toISODate();
    return DateTime.fromISO(`${date}T${time}`, { zone: timeZone }).toMillis();
  };

  const blocks = [];
  let startsAt = instantOf(0, ordered[0]);
  for (let week = 0; week < weeks; week++) {
    for (const [index, { memberIds }] of ordered.entries()) {
      const next = ordered[index + 1];
      const endsAt = next ? instantOf(week, next) : instantOf(week + 1, ordered[0]);
      // A handover in the skipped hour moves forward, and can pass the one after it.
      if (endsAt <= startsAt) continue;
      if (memberIds.length > 0) {
        blocks.push({ memberId: memberIds[week % memberIds.length], startsAt, endsAt });
      }
      startsAt = endsAt;
    }
  }
  return blocks;
}
