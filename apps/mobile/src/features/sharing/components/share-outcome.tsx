import type { Shared } from '../hooks/use-access-forms';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { View } from 'react-native';
import { Banner } from '@/components/ui/banner';
import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/field';
import { Card } from '@/components/ui/rows';
import { Text } from '@/components/ui/text';
import { announce } from '@/lib/announce';
import { t } from '@/lib/i18n';
import { sendText } from '@/lib/send-text';
import { useSession } from '@/stores/session/session-store';
import { skippedLines, windowText, zoneText } from '../wording';

/** How sharing went, and what the guest needs to know: the server tells them nothing by itself. */
export function ShareOutcome({ shared, onDone }: { shared: Shared; onDone: () => void }) {
  const server = useSession(state => state.server);
  const count = shared.results.filter(({ ok }) => ok).length;
  const email = shared.guestEmail;
  const headline = t('sharing.shared', { count, email });
  const when = { window: windowText(shared), zone: zoneText() };
  const invitation = t('sharing.invitation', { count, email, server, ...when });
  const send = useMutation({ mutationFn: () => sendText(invitation) });
  useEffect(() => announce([headline, ...skippedLines(shared)].join('. ')), [headline, shared]);
  return (
    <>
      <View testID="share-outcome" className="gap-2">
        <Text variant="name">{headline}</Text>
        {skippedLines(shared).map(line => <Banner key={line} kind="warn" text={line} />)}
      </View>
      <Text tone="muted">{t('sharing.invitationHelp')}</Text>
      <Card className="p-4"><Text variant="note" selectable>{invitation}</Text></Card>
      {send.data === 'copied' && <Text role="status" variant="note" tone="good">{t('sharing.copied')}</Text>}
      <ErrorText>{send.isError ? t('sharing.sendFailed') : undefined}</ErrorText>
      <Button icon="share" label={t('sharing.sendInvitation')} onPress={() => send.mutate()} />
      <Button variant="secondary" label={t('common.done')} onPress={onDone} />
    </>
  );
}
