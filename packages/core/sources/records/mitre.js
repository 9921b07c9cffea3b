import { wordKey } from './text.js';

const TACTICS = new Map(
  [
    'Reconnaissance',
    'Resource Development',
    'Initial Access',
    'Execution',
    'Persistence',
    'Privilege Escalation',
    'Defense Evasion',
    'Credential Access',
    'Discovery',
    'Lateral Movement',
    'Collection',
    'Command and Control',
    'Exfiltration',
    'Impact',
  ].map((name) => [wordKey(name), name]),
)
  .set('recon', 'Reconnaissance')
  .set('probing', 'Reconnaissance')
  .set('preattack', 'Reconnaissance');

/** ATT&CK's own spelling of a tactic, or null if the word is not one. */
export const tacticNamed = (word) => TACTICS.get(wordKey(word)) ?? null;

/** From `T1059.001`, `PowerShell` or `T1059.001 - PowerShell`. */
export function techniqueFrom(text) {
  const match = /^(T\d{4}(?:\.\d{3})?)\b[\s:-]*(.*)$/is.exec(text);
  return match ? { id: match[1].toUpperCase(), name: match[2] || null } : { id: null, name: text };
}
