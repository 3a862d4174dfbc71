import { Trans } from '@lingui/react/macro';
import { Text } from 'react-native';

export default function PlannerRoute() {
  return (
    <Text>
      <Trans>Planner</Trans>
    </Text>
  );
}
