import type { Machine } from '@scent/core';
import type { ReactNode } from 'react';
import type { Status } from '@/features/control/machine-status';
import type { MachineEntry } from '@/stores/machines/machine-entry';
import { isOilLow } from '@scent/core';
import { dequal } from 'dequal';
import { memo, useMemo } from 'react';
import { View } from 'react-native';
import { DiffuserPicture } from '@/components/base/diffuser-picture';
import { useColors } from '@/components/ui/colors';
import { Gradient } from '@/components/ui/gradient';
import { Icon } from '@/components/ui/icon';
import { Fade } from '@/components/ui/motion';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MachineName } from '@/features/control/components/machine-name';
import { STRIP_HEIGHT } from '@/features/control/components/mark-strip';
import { hasMark, MissedMark } from '@/features/control/components/missed-mark';
import { OilBar } from '@/features/control/components/oil-bar';
import { PowerButton } from '@/features/control/components/power-button';
import { StatusLine } from '@/features/control/components/status-line';
import { useStatus } from '@/features/control/hooks/use-status';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { useMachines } from '@/stores/machines/use-machines';

/** A column of this width, counted at the user's text size, holds "Starts today 10:00 AM". */
const FULL_STATUS_FROM = 195;
/** And one of this width holds "Low oil 15 %" beside "Level 10". */
const FULL_OIL_FROM = 175;

const FRAMES = {
  selected: 'border-ink bg-card',
  offline: 'border-dashed border-edge',
  plain: 'border-card bg-card shadow-card',
};

const Lime = memo(() => {
  const { accent } = useColors();
  return <Gradient from={`${accent}38`} to={`${accent}00`} style={{ flex: 1, borderRadius: 11 }} />;
});

const Wash = memo(({ on }: { on: boolean }) => <Fade shown={on}><Lime /></Fade>);

const Note = memo(({ text }: { text: string }) => <Text variant="small" tone="muted" numberOfLines={1}>{text}</Text>);

/** The bar lies under the oil's words alone, so that it isn't taken for the level. */
const Meters = memo(({ level, oil, oilPercent }: { level: string; oil: string; oilPercent: number }) => (
  <View className="flex-row justify-between gap-1 pb-1.5">
    <Note text={level} />
    <View className="gap-0.5">
      <Text variant="small" tone={isOilLow(oilPercent) ? 'warn' : 'muted'} numberOfLines={1}>{oil}</Text>
      <OilBar thin percent={oilPercent} />
    </View>
  </View>
));

/** An empty bottle is told by the status. */
function oilText(percent: number, room: number): string {
  if (percent === 0 || !isOilLow(percent))
    return t('machine.oil', { percent });
  return t(room < FULL_OIL_FROM ? 'list.lowOilBrief' : 'list.lowOil', { percent });
}

const MARK = 'pointer-events-none absolute top-3.5 right-3.5 size-7 items-center justify-center rounded-full border-2';

function SelectedMark({ selected }: { selected: boolean }) {
  const look = selected ? 'border-ink bg-ink' : 'border-edge';
  return (
    <View className={`${MARK} ${look}`}>
      {selected && <Icon name="check" size={16} tone="on-ink" />}
    </View>
  );
}

type MachineCardProps = {
  id: string;
  /** Undefined while the list is not selecting. */
  selected: boolean | undefined;
  /** Whether a guest's card says when their access ends, because no heading does. */
  saysUntil: boolean;
  /** The width of its column, counted at the user's text size. */
  room: number;
  onOpen: (id: string) => void;
  onSelect: (id: string) => void;
};

/** Reversed, so that the name is read first. */
function Head({ name, children }: { name: string; children: ReactNode }) {
  return (
    <View className="flex-col-reverse">
      <MachineName name={name} />
      <View className="h-13 justify-center pr-9">{children}</View>
    </View>
  );
}

const PictureHead = memo(({ name, ...picture }: { name: string; on: boolean; faded: boolean }) => (
  <Head name={name}><DiffuserPicture size={48} className="-ml-2" {...picture} /></Head>
));

type BodyProps = Omit<MachineCardProps, 'saysUntil'> & Pick<Machine, 'name' | 'oilPercent' | 'connected'> & {
  place: string;
  status: Status;
  until: string | undefined;
  marked: boolean;
};

/**
 * A mark takes the room of the place and the status, and they take that of the picture: the height stays.
 * Its props are compared by value, as much of a machine's news changes nothing that its card says.
 */
const Body = memo((props: BodyProps) => {
  const { id, selected, room, onOpen, onSelect, name, oilPercent, connected, place, status, until, marked } = props;
  const selecting = selected !== undefined;
  const { level, oil, online } = useMemo(() => ({
    level: t('machine.level', { level: status.level }),
    oil: oilText(oilPercent, room),
    online: connected && t('machine.reach.online'),
  }), [status.level, oilPercent, room, connected]);
  const label = [name, place, status.text, until, level, oil, online, status.full !== status.text && status.full];
  return (
    <Touchable
      role={selecting ? 'checkbox' : 'button'}
      aria-checked={selected}
      aria-label={label.filter(Boolean).join(', ')}
      onPress={() => (selecting ? onSelect : onOpen)(id)}
      onLongPress={() => onSelect(id)}
      className="px-3"
    >
      {marked
        ? (
            <Head name={name}>
              <Note text={place} />
              <StatusLine status={status} lines={2} />
            </Head>
          )
        : (
            <>
              <PictureHead name={name} on={status.diffusing} faded={status.condition === 'offline'} />
              <View className={`-mt-1 mb-1 justify-center gap-0.5 ${STRIP_HEIGHT}`}>
                <Note text={place} />
                <StatusLine status={status} lines={1} />
              </View>
            </>
          )}
      {until && <Note text={until} />}
      <Meters level={level} oil={oil} oilPercent={oilPercent} />
    </Touchable>
  );
}, dequal);

function CardFace({ entry, saysUntil, ...props }: MachineCardProps & { entry: MachineEntry }) {
  const { id, selected, room } = props;
  const { name, place, oilPercent, grant, connected } = entry.shown;
  const status = useStatus(entry);
  const marked = selected === undefined && hasMark(entry);
  const frame = FRAMES[selected ? 'selected' : status.condition === 'offline' ? 'offline' : 'plain'];
  return (
    <View testID="machine-card" className={`m-1.5 rounded-xl border ${frame}`}>
      {/* The key keeps a recycled card from fading out of another machine's state. */}
      <Wash key={id} on={status.active && status.condition === 'online'} />
      <Body
        {...props}
        {...{ name, oilPercent, connected, marked }}
        place={place || t('list.noPlace')}
        status={room < FULL_STATUS_FROM && status.brief ? { ...status, text: status.brief } : status}
        until={saysUntil && grant ? t('list.until', { when: formatDateTime(grant.endsAt) }) : undefined}
      />
      {selected === undefined ? <PowerButton entry={entry} size="card" /> : <SelectedMark selected={selected} />}
      {marked && <MissedMark entry={entry} />}
    </View>
  );
}

/** Subscribes to its own machine alone, so a change to one draws one card. */
export const MachineCard = memo((props: MachineCardProps) => {
  const entry = useMachines(state => state.entries.get(props.id));
  return entry ? <CardFace entry={entry} {...props} /> : null;
});
