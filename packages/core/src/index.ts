// Values are listed by name, so that Metro runs a module only once one of them is used. `export *` would run them all.
export type * from './clock';
export { DAY, HOUR, isoTime, MINUTE, SECOND, sleep } from './clock';
export type * from './contracts/account';
export {
  accountDeletionSchema,
  emailChangeSchema,
  emailConfirmationSchema,
  mailStateSchema,
  passwordChangeSchema,
  profileSchema,
  registerSchema,
  resetCompletionSchema,
  resetRequestSchema,
  sessionSchema,
  signInSchema,
  userSchema,
} from './contracts/account';
export type * from './contracts/account-extras';
export { accountExtrasSchema, MAX_UPCOMING, upcomingAccessSchema } from './contracts/account-extras';
export type * from './contracts/actions';
export {
  actionAnswerSchema,
  actionRequestSchema,
  actionStandingSchema,
  putBackRequestSchema,
} from './contracts/actions';
export type * from './contracts/activity';
export { activityDetailSchema, activityPageSchema } from './contracts/activity';
export type * from './contracts/alerts';
export { alertPageSchema, alertRangeSchema } from './contracts/alerts';
export type * from './contracts/commands';
export {
  batchAnswerSchema,
  batchRequestSchema,
  commandAnswerSchema,
  commandRequestSchema,
  commandStateSchema,
  isSettled,
  machineListSchema,
  MAX_BATCH,
  scheduleRequestSchema,
  tapFields,
} from './contracts/commands';
export { accountEmailSchema, emailSchema, readableEmail } from './contracts/email';
export type * from './contracts/errors';
export type * from './contracts/grants';
export {
  grantRequestSchema,
  grantSchema,
  guestChoiceSchema,
  guestExtensionSchema,
  guestSchema,
  manyGrantsRequestSchema,
  ownerChoiceSchema,
  ownerSchema,
} from './contracts/grants';
export type * from './contracts/machine';
export {
  claimRequestSchema,
  claimSchema,
  machineChangesSchema,
  machineLabelSchema,
  machinePatchSchema,
  machineRegistrationSchema,
  machineSchema,
  serialSchema,
  zoneOffsetSchema,
} from './contracts/machine';
export type * from './contracts/machine-link';
export {
  commandsTopic,
  FACTORY_SETTINGS,
  MAX_MQTT_MESSAGE_BYTES,
  reportSchema,
  reportsTopic,
} from './contracts/machine-link';
export type * from './contracts/many';
export {
  firstRepeat,
  machineIdsSchema,
  manyResultsSchema,
  MAX_MACHINES_PER_REQUEST,
  sizedList,
} from './contracts/many';
export type * from './contracts/oil';
export { oilChangesSchema, oilStateSchema } from './contracts/oil';
export type * from './contracts/setting';
export {
  beforeSchema,
  latestSchema,
  missSchema,
  payloadSchema,
  powerSchema,
  settingSchema,
  settingTypeSchema,
} from './contracts/setting';
export { slotSchema, slotShapeSchema, slotsSchema, storedSlotSchema, TIME_OF_DAY } from './contracts/slots';
export { idSchema, instantSchema, tidyText, typedLine, uuidSchema, wholeNumber } from './contracts/text';
export { timeZoneSchema } from './contracts/time-zone';
export { intensitySchema, timerSchema } from './contracts/timer';
export type * from './control/put-back';
export { isChangedSince, whatToPutBack } from './control/put-back';
export type * from './control/settings';
export {
  asOf,
  asSetting,
  currentSetting,
  endOf,
  guestMayAsk,
  hasSetting,
  isSettingType,
  needsOil,
  powerOf,
  sameSetting,
  SETTING_TYPES,
  SETTINGS,
  supports,
  withSetting,
} from './control/settings';
export { addTo } from './lists';
export type * from './rules/deadlines';
export {
  ACK_MARGIN_MS,
  COMMAND_LIFETIME_MS,
  HEARTBEAT_MS,
  KEEP_ALIVE_SEC,
  OFFLINE_AFTER_MS,
  onReceiverClock,
  REPEAT_EVERY_MS,
  RETRY_EXPIRED_MS,
} from './rules/deadlines';
export type * from './rules/grants';
export { GRANT_STATES, grantEndProblem, grantState } from './rules/grants';
export { serialEnding, serialOf } from './rules/identity';
export type * from './rules/oil';
export {
  addUse,
  daysLeft,
  DEFAULT_CAPACITY_ML,
  isOilLow,
  OIL_LOW_FRACTION,
  oilPercent,
  oilUsed,
  remainingMl,
} from './rules/oil';
export type * from './rules/outcome';
export { asReason, isPutBackSkip, LATEST_STATES, PUT_BACK_SKIPS, resultOfLatest, RESULTS } from './rules/outcome';
export type * from './rules/run-status';
export {
  followingRun,
  givesScent,
  isPausedAt,
  levelAt,
  powerAt,
  runStatus,
  timerEdges,
  wallTime,
} from './rules/run-status';
export type * from './rules/schedule';
export {
  ALL_DAY_RHYTHM,
  findOverlaps,
  firstTimeInSlot,
  MAX_SLOTS,
  MAX_WORK_SEC,
  normaliseTimeOfDay,
  plainDigits,
  sameSlots,
  sinceMidnight,
  slotAt,
  WEEKDAY_NAMES,
} from './rules/schedule';
export type * from './rules/timer';
export { sameTimer, timerAt, timerEnd, timerTooLong } from './rules/timer';
