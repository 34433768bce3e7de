import { useNavigation } from '@react-navigation/native';
import { Row } from '@/components/ui/rows';
import { formatDateTime } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { authorText, outcomeText } from '../activity-wording';
import { useActivity } from '../hooks/use-activity';

/** The row that leads to a machine's activity, with its latest entry. */
export function LatestActivity({ machineId }: { machineId: string }) {
  const navigation = useNavigation();
  const [latest] = useActivity(machineId, 1).entries;
  return (
    <Row
      icon="activity"
      tile="amber"
      title={t('activity.title')}
      details={latest && [outcomeText(latest), `${authorText(latest)} · ${formatDateTime(latest.at)}`]}
      onPress={() => navigation.navigate('MachineActivity', { machineId })}
    />
  );
}
