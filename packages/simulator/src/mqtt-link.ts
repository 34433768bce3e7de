import type { Claim, Report } from '@scent/core';
import type { Socket } from 'node:net';
import { commandsTopic, KEEP_ALIVE_SEC, reportsTopic, SECOND } from '@scent/core';
import mqtt from 'mqtt';

export type LinkEvents = {
  onUp: (send: (report: Report) => void) => void;
  onDown: () => void;
  onCommand: (command: unknown) => void;
};

export type LinkOptions = {
  /** The certificate to trust, if the system doesn't. */
  ca?: Buffer;
  /** The contract's is 0. The benchmark also runs a peer at 1. */
  qos?: 0 | 1;
};

type LinkTarget = Claim & LinkOptions & { serial: string };

export type Link = { close: () => void };

function parsed(payload: Buffer): unknown {
  try {
    return JSON.parse(payload.toString());
  }
  catch {
    return undefined;
  }
}

/** A machine's own MQTT connection. It keeps trying until it is closed. */
export function openLink(target: LinkTarget, { onUp, onDown, onCommand }: LinkEvents): Link {
  const { serial, broker, claim, ca, qos = 0 } = target;
  const client = mqtt.connect(broker, {
    protocolVersion: 4,
    clean: true,
    clientId: serial,
    username: serial,
    password: claim,
    keepalive: KEEP_ALIVE_SEC,
    // Spread out, so that a whole hotel doesn't knock at once.
    reconnectPeriod: (0.25 + Math.random() * 0.5) * SECOND,
    reconnectOnConnackError: true,
    resubscribe: false,
    // A report that waited for the link would carry a stale reading of the clock.
    queueQoSZero: false,
    ca,
  });
  const send = (report: Report) => void client.publish(reportsTopic(serial), JSON.stringify(report), { qos });

  client.on('connect', () => {
    (client.stream as Socket).setNoDelay(true);
    client.subscribe(commandsTopic(serial), { qos }, error => error ?? onUp(send));
  });
  client.on('message', (_topic, payload) => onCommand(parsed(payload)));
  client.on('close', onDown);
  // Each failure ends in `close`, and then in another try.
  client.on('error', () => {});

  return {
    close() {
      client.off('close', onDown).end(true);
      onDown();
    },
  };
}
