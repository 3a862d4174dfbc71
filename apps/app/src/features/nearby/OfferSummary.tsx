import { useLingui } from '@lingui/react/macro';
import { titleOf, type Offer } from '@team-gantt/core/nearby/offer';
import { View } from 'react-native';
import { originOf } from '@/data/app-links';
import { formatPercent } from '@/i18n/digits';
import { joinFacts } from '@/i18n/facts';
import { spanLabel } from '@/i18n/span';
import { Text } from '@/ui/Text';
import { makeStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

/** What an offer holds, as sender and receiver both see it. */
export function OfferSummary({ offer, descriptionLines }: { offer: Offer; descriptionLines: number }) {
  const { t } = useLingui();
  const styles = useStyles();

  function describe(): string {
    if ('invite' in offer) {
      const server = originOf(offer.invite.url) ?? '';
      return t`An invite to a project on ${server}`;
    }
    const { progress } = offer.task;
    const dates = spanLabel(offer.task);
    return joinFacts([dates, progress > 0 && formatPercent(progress)]);
  }

  return (
    <View style={styles.summary}>
      <Text variant="strong" numberOfLines={3}>
        {titleOf(offer)}
      </Text>
      <Text variant="caption" tone="muted">
        {describe()}
      </Text>
      {'task' in offer && offer.task.description !== '' && (
        <Text variant="caption" numberOfLines={descriptionLines} style={styles.description}>
          {offer.task.description.slice(0, 1000)}
        </Text>
      )}
    </View>
  );
}

const useStyles = makeStyles(({ color }) => ({
  summary: { gap: 2, padding: 12, borderRadius: RADIUS.control, backgroundColor: color.hover },
  description: { marginTop: 4 },
}));
