// The program of the broker's thread. The build puts it beside the command.
import type { Broker, BrokerHost } from '../broker/contract';
import { parentPort } from 'node:worker_threads';
import { createBirpc } from 'birpc';
import { createBroker } from '../broker/broker';
import { channel } from '../broker/thread';

const offered = {} as Broker;
Object.assign(offered, createBroker(createBirpc<BrokerHost, Broker>(offered, { ...channel(parentPort!), eventNames: ['hearChanges', 'warn'] })));
