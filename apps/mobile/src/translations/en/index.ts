import account from './account.json';
import activity from './activity.json';
import add from './add.json';
import alerts from './alerts.json';
import auth from './auth.json';
import common from './common.json';
import control from './control.json';
import detail from './detail.json';
import group from './group.json';
import list from './list.json';
import machine from './machine.json';
import oil from './oil.json';
import schedule from './schedule.json';
import server from './server.json';
import settings from './settings.json';
import sharing from './sharing.json';
import timer from './timer.json';

export const en = {
  account,
  activity,
  add,
  alerts,
  auth,
  common,
  control,
  detail,
  group,
  list,
  machine,
  oil,
  schedule,
  server,
  settings,
  sharing,
  timer,
};
