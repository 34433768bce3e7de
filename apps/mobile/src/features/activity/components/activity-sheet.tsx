import type { ActivityDetail, ActivityEntry } from '@scent/core';
import { QueryStatus } from '@/components/base/query-status';
import { SomeRows } from '@/components/base/some-rows';
import { Row } from '@/components/ui/rows';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { pastReasonText } from '@/features/control/wording';
import { nameOf } from '@/lib/machine-names';
import { compareNames } from '@/lib/places';
import { useMachines } from '@/stores/machines/use-machines';
import {
  authorAndTime,
  followUpTexts,
  isTrouble,
  outcomeText,
  resultText,
  subjectText,
  valueText,
} from '../activity-wording';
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

function MemberRow({ entry, member }: { entry: ActivityEntry; member: Member }) {
  const { name, payload, result, reason, before } = member;
  const trouble = isTrouble(result);
  return (
    <Row
      icon={ICONS[result]}
      tile={trouble ? 'amber' : 'grey'}
      title={name}
      details={[
        resultText({ ...entry, payload, cause: null }, member),
        trouble && pastReasonText({ reason }),
        ...followUpTexts(member),
      ]}
      value={entry.canPutBack && before ? valueText('was', { ...entry, payload: before }) : undefined}
    />
  );
}

function Members({ detail: { entry, machines } }: { detail: ActivityDetail }) {
  const entries = useMachines(state => state.entries);
  const named = machines.flatMap((member) => {
    const machine = entries.get(member.machineId)?.confirmed;
    return machine ? { ...member, name: nameOf(entries, machine) } : [];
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
  const title = useMachines(({ entries }) => subjectText(entry, entries));
  return (
    <Sheet title={title} onClose={onClose}>
      <Text tone="muted">{`${outcomeText(entry)}\n${authorAndTime(entry)}`}</Text>
      <QueryStatus query={query} />
      {detail && entry.canPutBack && <PutBack detail={detail} onDone={onClose} />}
      {detail && <Members detail={detail} />}
    </Sheet>
  );
}
