// Loaded into a server's process. Its wall clock is off by what the file in WALL_CLOCK_FILE says, in ms.
import { readFileSync } from 'node:fs';

const trueNow = Date.now;
Date.now = () => trueNow() + Number(readFileSync(process.env.WALL_CLOCK_FILE, 'utf8'));
