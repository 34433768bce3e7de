/** "37 off · 3 didn't respond". A line never breaks between a number and its word. */
export function joinCounts(counts: string[]): string {
  return counts.map(count => count.replace(' ', '\u00A0')).join(' · ');
}
