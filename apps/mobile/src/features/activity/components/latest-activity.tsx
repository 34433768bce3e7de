import { useNavigation } from '@react-navigation/native';
import { Row } from '@/components/ui/rows';
import { t } from '@/lib/i18n';
import { authorAndTime, followUpTexts, outcomeText } from '../activity-wording';
import { useActivity } from '../hooks/use-activity';

/** The row that leads to a machine's activity, with the last thing that changed it. */
export function LatestActivity({ machineId }: { machineId: string }) {
  const navigation = useNavigation();
  const [latest] = useActivity({ machineId, changesOnly: true, limit: 1 }).entries;
  return (
    <Row
      icon="list"
      tile="amber"
      title={t('activity.title')}
      details={latest && [outcomeText(latest), authorAndTime(latest), ...followUpTexts(latest.onMachine)]}
      onPress={() => navigation.navigate('MachineActivity', { machineId })}
    />
  );
}
