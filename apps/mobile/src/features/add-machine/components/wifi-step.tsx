import type { Wifi } from '@scent/core/provisioning';
import type { NearbyMachine } from '@/lib/radio/types';
import { wifiSchema } from '@scent/core/provisioning';
import { Banner } from '@/components/ui/banner';
import { FormInput, FormSubmit } from '@/components/ui/form';
import { useSchemaForm } from '@/components/ui/use-schema-form';
import { t } from '@/lib/i18n';
import { StepTitle } from './step-title';

export function WifiStep({ target, wifi, onSubmit }: { target: NearbyMachine; wifi: Wifi; onSubmit: (wifi: Wifi) => void }) {
  const form = useSchemaForm({ schema: wifiSchema, defaults: wifi, onSubmit });
  return (
    <>
      <StepTitle title={t('add.wifiTitle')} help={t('add.wifiHelp')} />
      {target.simulatedWifi && <Banner kind="info" text={t('add.simulatedWifi', target.simulatedWifi)} />}
      <FormInput form={form} name="ssid" label={t('add.wifiName')} autoCapitalize="none" autoComplete="off" spellCheck={false} />
      <FormInput form={form} name="password" label={t('add.wifiPassword')} secret autoComplete="off" />
      <FormSubmit form={form} label={t('add.connect')} />
    </>
  );
}
