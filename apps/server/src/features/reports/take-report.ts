import type { Report } from '@scent/core';
import type { MachineSession } from '../../fleet/admission';
import type { Context } from '../../fleet/context';
import type { MachineRecord } from '../machines/machine-record';
import type { Turn } from '../machines/turn';
import { reportSchema, sameSlots } from '@scent/core';
import { z } from 'zod';
import { messageOf } from '../../base/startup-error';
import { raiseAlerts } from '../alerts/incidents';
import { takeAck } from '../commands/open-commands';
import { dutyDone, owe, switchOffIfEmpty } from '../commands/own-commands';
import { refreshOffset } from '../local-time/machine-time';
import { countWork } from '../oil/oil-ledger';

const compiledReportSchema = z.compile(reportSchema);

function isNewer(report: Report, record: MachineRecord): boolean {
  return report.boot > record.boot || (report.boot === record.boot && report.rev > record.rev);
}

function takeState(record: MachineRecord, report: Report, now: number): void {
  record.oil = countWork(record, report, now);
  record.boot = report.boot;
  record.rev = report.rev;
  record.uptimeMs = report.uptimeMs;
  record.lastSeen = now;
  record.online = true;
  record.quietUntil = 0;
  record.seq = Math.max(record.seq, report.seq);
  record.firmware = report.firmware ?? record.firmware;
  record.power = report.power ?? record.power;
  record.intensity = report.intensity ?? record.intensity;
  record.fault = report.fault ?? record.fault;
  if (report.slots && !sameSlots(report.slots, record.slots))
    record.slots = report.slots;
}

function takeLink(record: MachineRecord, link: string, now: number): void {
  record.link = link;
  for (const command of record.open)
    command.sendAt = now;
  if (record.ownerId !== null) {
    refreshOffset(record, now);
    owe(record, 'time');
  }
}

function applyReport(turn: Turn, session: MachineSession, report: Report): boolean {
  const record = turn.machines.get(session.machineId);
  if (record?.claim.hash !== session.claimHash)
    return false;

  const newer = isNewer(report, record);
  if (newer) {
    takeState(record, report, turn.now);
    if (record.link !== session.link)
      takeLink(record, session.link, turn.now);
  }
  // An overtaken report changes no state, but its acknowledgement is still the machine's word.
  const settled = report.ack && takeAck(turn, record, report.ack);
  if (settled?.what.type === 'reset') {
    turn.machines.delete(record.id);
    return false;
  }
  if (settled)
    dutyDone(record, settled);
  if (newer)
    switchOffIfEmpty(turn, record);
  raiseAlerts(turn, record);
  return true;
}

function parseReport(json: string): Report | string {
  try {
    const { data, error } = compiledReportSchema.safeParse(JSON.parse(json));
    return data ?? error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; ');
  }
  catch (error) {
    return messageOf(error);
  }
}

/** The only way in for a machine's state. Resolves false if the session no longer speaks for a machine. */
export async function takeReport({ fleet, log }: Context, session: MachineSession, json: string): Promise<boolean> {
  const report = parseReport(json);
  if (typeof report === 'string') {
    log.warn({ serial: session.serial, problem: report }, 'Ignored a malformed report');
    return true;
  }
  return fleet.change([session.machineId], turn => applyReport(turn, session, report));
}
