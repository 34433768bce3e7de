import type { AlertKind } from '@scent/core';
import type { Mail } from '../mail/mailer';

export type Trouble = { kind: AlertKind; machine: { id: string; name: string; place: string } };

/** The most urgent first. */
const HEADINGS: Record<AlertKind, string> = {
  missed: 'Didn\'t switch off',
  pump: 'Pump fault',
  fan: 'Fan fault',
  oil_empty: 'Out of oil',
  offline: 'Offline',
  oil_low: 'Low on oil',
};

const MAX_NAMES_PER_KIND = 200;

const FOOT = 'Open Scent Control to see how they are now.\nTo stop these mails, switch Notifications off in Account.\n';

const { compare } = new Intl.Collator('en', { numeric: true });

/** The place comes first, so that sorted lines keep a place's machines together. */
const labelOf = ({ machine: { name, place } }: Trouble): string => (place ? `${place}: ${name}` : name);

function section(heading: string, troubles: Trouble[]): string[] {
  const labels = troubles.map(labelOf).sort(compare);
  const more = labels.length - MAX_NAMES_PER_KIND;
  const lines = [...labels.slice(0, MAX_NAMES_PER_KIND), ...(more > 0 ? [`and ${more} more`] : [])];
  return lines.length > 0 ? [heading, ...lines.map(line => `- ${line}`), ''] : [];
}

/** Plain text, and no name in the subject, so that whatever a machine is called stays a name. */
export function alertMailText(troubles: Trouble[]): Omit<Mail, 'to'> {
  const count = new Set(troubles.map(({ machine }) => machine.id)).size;
  const sections = Object.entries(HEADINGS)
    .flatMap(([kind, heading]) => section(heading, troubles.filter(trouble => trouble.kind === kind)));
  return {
    subject: count === 1 ? 'A diffuser needs attention' : `${count} diffusers need attention`,
    text: [...sections, FOOT].join('\n'),
  };
}
