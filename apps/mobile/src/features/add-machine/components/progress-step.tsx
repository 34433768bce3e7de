import type { PairingFailure, Stage } from '../pair-machine';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { useColors } from '@/components/ui/colors';
import { Icon } from '@/components/ui/icon';
import { Card } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { t } from '@/lib/i18n';
import { STAGES } from '../pair-machine';
import { StepTitle } from './step-title';

const MARKS = { done: 'bg-accent', now: 'bg-accent-soft', failed: 'bg-danger-soft', later: 'bg-fill' };

function StageRow({ stage, state }: { stage: Stage; state: keyof typeof MARKS }) {
  const colors = useColors();
  const name = t(`add.stage.${stage}`);
  const label = `${name}, ${t(`add.stageState.${state}`)}`;
  return (
    <View accessible role="listitem" aria-label={label} className="flex-row items-center gap-3">
      <View className={`size-9 items-center justify-center rounded-full ${MARKS[state]}`}>
        {state === 'done' && <Icon name="check" size={18} tone="on-accent" />}
        {state === 'failed' && <Icon name="x" size={18} tone="danger" />}
        {state === 'now' && <ActivityIndicator aria-hidden color={colors['accent-ink']} />}
      </View>
      <Text variant="label" tone={state === 'later' ? 'muted' : 'ink'} className="flex-1">{name}</Text>
    </View>
  );
}

function failureHelp({ reason, message }: PairingFailure): string {
  return reason === 'server' ? message : t(`add.failedHelp.${reason}`, { ssid: message });
}

type ProgressStepProps = { stage: Stage; failure?: PairingFailure; onRetry: () => void; onEditWifi: () => void };

export function ProgressStep({ stage, failure, onRetry, onEditWifi }: ProgressStepProps) {
  const reached = STAGES.indexOf(stage);
  const current = failure ? 'failed' : 'now';
  const stateAt = (index: number) => (index < reached ? 'done' : index === reached ? current : 'later');
  // The details are the likely cause, so Retry shows them first.
  const needsOtherWifi = failure?.reason === 'wrong_password' || failure?.reason === 'network_not_found';
  return (
    <>
      {failure
        ? <StepTitle title={t(`add.failed.${failure.reason}`)} help={failureHelp(failure)} />
        : <StepTitle title={t('add.progressTitle')} help={t('add.progressHelp')} />}
      <Card>
        <View role="list" className="gap-4 p-4">
          {STAGES.map((each, index) => <StageRow key={each} stage={each} state={stateAt(index)} />)}
        </View>
      </Card>
      {failure && <Button label={t('common.retry')} onPress={needsOtherWifi ? onEditWifi : onRetry} />}
      {failure?.reason === 'timeout' && <Button variant="secondary" label={t('add.editWifi')} onPress={onEditWifi} />}
    </>
  );
}
