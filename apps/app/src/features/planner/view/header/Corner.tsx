import { Trans, useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import Calendar from 'lucide-react-native/icons/calendar';
import Lock from 'lucide-react-native/icons/lock';
import { memo } from 'react';
import { View } from 'react-native';
import { Text } from '@/ui/Text';
import { makeStyles, useLayout, useTheme } from '@/ui/theme';
import { Touchable } from '@/ui/Touchable';
import { useChart, type Chart } from '../../chart';
import { hasCriteria } from '../../find/criteria';
import { SearchField } from '../../find/SearchField';
import { onRequest } from '../../on-request';
import { HEADER_HEIGHT, LANE_HEIGHT, STRIP_HEIGHT } from '../../viewport/metrics';

const FindStatus = onRequest('FindStatus');

/** Above the name column: the search field, and the lane's name, which leads to the choice of calendars. */
export const Corner = memo(function Corner({ chart, width }: { chart: Chart; width: number }) {
  const { t } = useLingui();
  const styles = useStyles();
  const { color } = useTheme();
  // A tablet's toolbar has no room for it.
  const tablet = useLayout() === 'tablet';
  const showsStatus = useChart(chart, (state) => tablet && hasCriteria(state.criteria));
  return (
    <View style={[styles.corner, { width }]}>
      <View style={[styles.line, { height: STRIP_HEIGHT }]}>
        <SearchField chart={chart} />
      </View>
      {showsStatus ? (
        <View style={[styles.line, styles.calendar]}>
          <FindStatus chart={chart} narrow />
        </View>
      ) : (
        <Touchable
          aria-label={t`My calendar`}
          onPress={() => router.push('/calendar-access')}
          style={[styles.line, styles.calendar]}
        >
          <Calendar size={16} color={color.muted} />
          <Text variant="label" tone="muted" numberOfLines={1} style={styles.name}>
            <Trans>My calendar</Trans>
          </Text>
          <Lock size={12} color={color.muted} />
          {width >= 240 && (
            <Text variant="tiny" tone="muted">
              <Trans>Only you</Trans>
            </Text>
          )}
        </Touchable>
      )}
    </View>
  );
});

const useStyles = makeStyles(({ color }) => ({
  corner: {
    position: 'absolute',
    top: 0,
    start: 0,
    height: HEADER_HEIGHT,
    borderEndWidth: 1,
    borderColor: color.line,
    backgroundColor: color.surface,
  },
  line: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 12,
    borderBottomWidth: 1,
    borderColor: color.line,
  },
  calendar: { height: LANE_HEIGHT, outlineOffset: -2 },
  name: { flex: 1, paddingStart: 4 },
}));
