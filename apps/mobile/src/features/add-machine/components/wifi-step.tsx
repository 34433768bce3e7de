import type { Wifi } from '@scent/core/provisioning';
import type { NearbyMachine } from '@/lib/radio/types';
import { wifiSchema } from '@scent/core/provisioning';
import { useStore } from '@tanstack/react-form';
import { useEffect } from 'react';
import { Banner } from '@/components/ui/banner';
import { FormInput, FormSubmit } from '@/components/ui/form';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { t } from '@/lib/i18n';
import { StepTitle } from './step-title';

type WifiStepProps = {
  target: NearbyMachine;
  wifi: Wifi;
  /** Gets each edit, so that a step back loses no typing. */
  onChange: (wifi: Wifi) => void;
  onSubmit: (wifi: Wifi) => void;
};

/** Keyboards and pasting add such a space, but it can also be meant, so it stays. */
function spaceHint(typed: string): string | undefined {
  if (typed === typed.trim())
    return undefined;
  return t(typed === typed.trimEnd() ? 'add.startsWithSpace' : 'add.endsWithSpace');
}

export function WifiStep({ target, wifi, onChange, onSubmit }: WifiStepProps) {
  const form = useSchemaForm({ schema: wifiSchema, defaults: wifi, onSubmit });
  const typed = useStore(form.api.store, state => state.values as Wifi);
  useEffect(() => onChange(typed), [typed, onChange]);
  return (
    <>
      <StepTitle title={t('add.wifiTitle')} help={t('add.wifiHelp')} />
      {target.simulatedWifi && <Banner kind="info" text={t('add.simulatedWifi', target.simulatedWifi)} />}
      <FormInput
        form={form}
        name="ssid"
        label={t('add.wifiName')}
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        hint={spaceHint(typed.ssid)}
      />
      <FormInput
        form={form}
        name="password"
        label={t('add.wifiPassword')}
        secret
        autoComplete="off"
        hint={spaceHint(typed.password)}
      />
      <FormSubmit form={form} label={t('add.connect')} />
    </>
  );
}
