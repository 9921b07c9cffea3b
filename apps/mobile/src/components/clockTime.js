import moment from 'moment';

/** A time in the device's zone, to the second, as an incident report would quote it. */
export function clockTime(at) {
  const time = moment(at);
  return time.format(time.isSame(moment(), 'year') ? 'D MMM, HH:mm:ss' : 'D MMM YYYY, HH:mm:ss');
}
