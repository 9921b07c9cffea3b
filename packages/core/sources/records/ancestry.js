import { LIMITS } from '../limits.js';

/** The process and its ancestors, oldest first. Reused pids and bad links can form loops. */
export function lineOf(process, parentOf) {
  const line = [];
  let next = process;
  while (next && !line.includes(next) && line.length < LIMITS.processes) {
    line.unshift(next);
    next = parentOf(next);
  }
  return line;
}

/** Of several processes in one alert, the line that tells the most: the longest, else the first. */
export function longestLine(processes, parentOf) {
  return processes
    .map((process) => lineOf(process, parentOf))
    .reduce((longest, line) => (line.length > longest.length ? line : longest), []);
}
