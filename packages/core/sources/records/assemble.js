import { joinId } from '../../alerts/ids.js';
import { rateSeverity } from '../../alerts/severity.js';
import { LIMITS } from '../limits.js';
import { fieldsOf } from './fields.js';
import { readHash } from './indicators.js';
import { fitRaw } from './raw.js';
import { clip } from './text.js';
import { NO_TIME } from './time.js';

/** A record that cannot become an alert, because nothing identifies it. */
export class UnreadableRecord extends Error {
  name = 'UnreadableRecord';
}

/** The record's fields, and its id as `readId` finds it. `idName` is for the error message. */
export function openRecord(record, idName, readId = (fields) => fields.text(idName)) {
  const fields = fieldsOf(record);
  if (!fields.exists) throw new UnreadableRecord('the record is not a JSON object');
  const nativeId = readId(fields);
  if (!nativeId) throw new UnreadableRecord(`the record has no "${idName}"`);
  if (nativeId.length > LIMITS.idLength) {
    throw new UnreadableRecord(`"${idName}" is longer than ${LIMITS.idLength} characters`);
  }
  return { fields, nativeId };
}

const name = (text) => clip(text, LIMITS.nameLength);
const value = (text) => clip(text, LIMITS.valueLength);
const prose = (text) => clip(text, LIMITS.proseLength);

/**
 * Makes an Alert of what a normaliser found: fills what it left out, drops blanks and repeats,
 * and applies the limits. Lists may hold nulls, and `facts` are `[label, value]` pairs.
 */
export function assembleAlert(source, nativeId, record, found) {
  const { severity, severityScore, severityRated } = rateSeverity(found.score);
  const { raw, rawCut } = fitRaw(record);
  const hosts = mergeHosts(source, found.hosts ?? []);
  const detectedAt = found.detectedAt ?? found.updatedAt ?? NO_TIME;
  const hostName = hosts.length > 0 ? hosts[0].hostname : name(found.hostName);
  return {
    id: joinId(source, nativeId),
    source,
    nativeId,
    connectionId: null,
    title: clip(found.title ?? standInTitle(found, hostName), LIMITS.titleLength),
    description: prose(found.description),
    rule: name(found.rule),
    severity,
    severityScore,
    severityRated,
    vendorSeverity: name(found.vendorSeverity),
    status: found.status ?? 'new',
    vendorStatus: name(found.vendorStatus),
    acknowledgement: null,
    assignee: name(found.assignee),
    hostId: hosts[0]?.id ?? null,
    hostName,
    hosts,
    resourceId: value(found.resourceId),
    resourceName: name(found.resourceName),
    resourceType: name(found.resourceType),
    cloudInstanceIds: distinct(found.cloudInstanceIds, LIMITS.hosts),
    dnsNames: distinct(found.dnsNames, LIMITS.hosts),
    user: name(found.user),
    outcome: found.outcome ?? null,
    outcomeText: value(found.outcomeText),
    processChain: found.processChain.map(processStep).filter(Boolean).slice(-LIMITS.processes),
    tactics: distinct(found.tactics, LIMITS.techniques),
    techniques: mergeTechniques(found.techniques),
    indicators: found.indicators,
    remediation: linesOf(found.remediation ?? []),
    facts: factsOf(found.facts),
    occurrenceCount: countOf(found.occurrenceCount),
    vendorComments: commentsOf(found.comments ?? []),
    detectedAt,
    updatedAt: found.updatedAt ?? detectedAt,
    deepLink: found.deepLink ?? null,
    raw,
    rawCut,
  };
}

const STAND_IN_LENGTH = 140;

function standInTitle({ description, kind, resourceName, user }, hostName) {
  if (description) return clip(description.split(/(?:\.\s|[\r\n])/, 1)[0] || kind, STAND_IN_LENGTH);
  const place = hostName ?? resourceName;
  if (place) return `${kind} on ${place}`;
  return user ? `${kind} for ${user}` : kind;
}

function distinct(texts, limit) {
  const kept = [];
  for (const text of texts) {
    const short = name(text);
    if (short && kept.length < limit && !kept.includes(short)) kept.push(short);
  }
  return kept;
}

function mergeHosts(source, mentions) {
  const hosts = [];
  for (const { nativeId, hostname, os } of mentions) {
    // A shortened id could name another machine, so one that is too long is left out.
    if (!nativeId || nativeId.length > LIMITS.idLength) continue;
    const id = joinId(source, nativeId);
    const known = hosts.find((host) => host.id === id);
    if (known) {
      known.hostname ??= name(hostname);
      known.os ??= name(os);
    } else if (hosts.length < LIMITS.hosts) {
      hosts.push({ id, hostname: name(hostname), os: name(os) });
    }
  }
  return hosts;
}

function mergeTechniques(mentions) {
  const techniques = [];
  for (const mention of mentions) {
    const next = { id: name(mention.id), name: name(mention.name) };
    if (!next.id && !next.name) continue;
    const known = techniques.find((other) =>
      next.id ? other.id === next.id : other.name === next.name,
    );
    if (known) known.name ??= next.name;
    else if (techniques.length < LIMITS.techniques) techniques.push(next);
  }
  return techniques;
}

function processStep(step) {
  if (!step.name && !step.commandLine && !step.path && !step.pid) return null;
  return {
    name: name(step.name),
    commandLine: prose(step.commandLine),
    path: value(step.path),
    pid: name(step.pid),
    user: name(step.user),
    sha256: readHash(step.sha256),
  };
}

function linesOf(passages) {
  const lines = [];
  for (const passage of passages) {
    for (const line of passage?.split(/[\r\n]+/) ?? []) {
      if (lines.length === LIMITS.remediationLines) return lines;
      if (line.trim()) lines.push(value(line.trim().replace(/\t+/g, ' ')));
    }
  }
  return lines;
}

function factsOf(pairs) {
  const facts = [];
  for (const [label, text] of pairs) {
    if (!text || facts.length === LIMITS.facts) continue;
    const fact = { label: name(label), value: value(text) };
    if (!facts.some((other) => other.label === fact.label && other.value === fact.value)) {
      facts.push(fact);
    }
  }
  return facts;
}

const countOf = (count) => Math.min(Math.max(1, Math.floor(count ?? 1)), Number.MAX_SAFE_INTEGER);

function commentsOf(comments) {
  return comments
    .filter((comment) => comment.body)
    .slice(-LIMITS.comments)
    .map(({ author, body, at }) => ({
      author: name(author),
      body: clip(body, LIMITS.commentLength),
      at,
    }));
}

/** A Host. One whose state the vendor cannot give has a `containmentNote` that says why. */
export function assembleHost(source, nativeId, found) {
  return {
    id: joinId(source, nativeId),
    source,
    nativeId,
    connectionId: null,
    hostname: name(found.hostname ?? nativeId),
    os: name(found.os),
    role: name(found.role),
    containment: found.containment,
    containmentUncertain: Boolean(found.containmentNote),
    containmentNote: value(found.containmentNote),
    lastSeenAt: found.lastSeenAt,
  };
}
