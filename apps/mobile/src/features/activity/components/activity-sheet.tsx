import type { ActivityDetail, ActivityEntry } from '@scent/core';
import { QueryStatus } from '@/components/base/query-status';
import { SomeRows } from '@/components/base/some-rows';
import { Row } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { pastReasonText } from '@/features/control/wording';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { compareNames } from '@/lib/places';
import { useMachines } from '@/stores/machines/use-machines';
import { askedText, authorText, isTrouble, outcomeText, resultText, subjectText } from '../activity-wording';
import { useActivityDetail } from '../hooks/use-activity';
import { PutBack } from './put-back';

type Member = ActivityDetail['machines'][number] & { name: string };

const ICONS = {
  done: 'check',
  waiting: 'loader',
  changed: 'shuffle',
  failed: 'alert-circle',
  unconfirmed: 'help-circle',
} as const;

function MemberRow({ entry: { type, canPutBack }, member }: { entry: ActivityEntry; member: Member }) {
  const { name, payload, result, reason, putBack } = member;
  const trouble = isTrouble(result);
  const earlier = canPutBack && typeof putBack === 'object' && askedText({ type, payload: putBack });
  return (
    <Row
      icon={ICONS[result]}
      tile={trouble ? 'amber' : 'grey'}
      title={name}
      details={[resultText({ type, payload }, result), trouble && pastReasonText({ reason })]}
      value={earlier ? t('activity.putBackTo', { value: earlier }) : undefined}
    />
  );
}

function Members({ detail: { entry, machines } }: { detail: ActivityDetail }) {
  const entries = useMachines(state => state.entries);
  const named = machines.flatMap((member) => {
    const name = entries.get(member.machineId)?.confirmed.name;
    return name === undefined ? [] : { ...member, name };
  });
  named.sort((left, right) => (
    Number(isTrouble(right.result)) - Number(isTrouble(left.result)) || compareNames(left.name, right.name)
  ));
  return <SomeRows items={named} row={member => <MemberRow key={member.machineId} entry={entry} member={member} />} />;
}

/** One entry, machine by machine. */
export function ActivitySheet({ entry: listed, onClose }: { entry: ActivityEntry; onClose: () => void }) {
  const query = useActivityDetail(listed.id);
  const detail = query.data;
  const entry = detail?.entry ?? listed;
  return (
    <Sheet title={subjectText(entry)} onClose={onClose}>
      <Text tone="muted">{`${outcomeText(entry)}\n${authorText(entry)} · ${formatDateTime(entry.at)}`}</Text>
      <QueryStatus query={query} />
      {detail && entry.canPutBack && <PutBack detail={detail} onDone={onClose} />}
      {detail && <Members detail={detail} />}
    </Sheet>
  );
}
